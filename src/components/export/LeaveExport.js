import { useMemo, useState } from 'react';
import { KINDS } from '../../calendar/kinds/index.js';
import { fiscalYearName, fiscalYearOf, fiscalYearSpan } from '../../calendar/leave/fiscalYear.js';
import { tally } from '../../calendar/leave/leave.js';
import { lengthText } from '../../calendar/leave/leaveText.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { exportLeave, leaveByFiscalYear } from '../../services/exporting.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { ExportCard } from './ExportCard.js';

export function LeaveExport() {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const data = useData((all) => all);
  const { fiscalStartMonth } = data.settings;
  const years = useMemo(() => leaveByFiscalYear(data), [data]);
  const [wanted, setWanted] = useState(fiscalYearOf(today, fiscalStartMonth));

  const options = [...years].reverse().map(([year, leaveDays]) => ({
    value: year,
    label: fiscalYearName(year, t),
    detail: joinDetails(
      [fiscalYearSpan(year, fiscalStartMonth, t), lengthText(tally(leaveDays, today).total, t)],
      t,
    ),
  }));
  const chosen = options.find(({ value }) => value === wanted) ?? options[0];

  return (
    <ExportCard
      heading={{
        look: KINDS.leave.look,
        title: t('exporting.leave.title'),
        detail: t('exporting.leave.about'),
      }}
      emptyMessage={!chosen && t('exporting.leave.empty')}
      actionLabel={t('exporting.leave.action')}
      onExport={() => exportLeave(app, chosen.value)}
    >
      <ChoiceRow
        title={t('exporting.leave.year')}
        options={options}
        value={chosen?.value}
        onChange={setWanted}
      />
    </ExportCard>
  );
}
