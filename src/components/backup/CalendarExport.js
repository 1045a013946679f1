import { useMemo, useState } from 'react';
import { YEARS_AHEAD } from '../../formats/export/scheduleSeries.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { exportableKinds, exportCalendar } from '../../services/exporting.js';
import { yearOf } from '../../utils/dates.js';
import { ChipGroup } from '../common/ChipGroup.js';
import { Section } from '../common/Section.js';
import { ExportCard } from './ExportCard.js';

export function CalendarExport() {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const data = useData((all) => all);
  const kinds = useMemo(() => exportableKinds(data), [data]);
  const [leftOut, setLeftOut] = useState([]);
  const allBut = (some) => kinds.filter((kind) => !some.includes(kind));
  const included = allBut(leftOut);

  return (
    <ExportCard
      heading={{
        look: { icon: 'calendar' },
        title: t('exporting.calendar.title'),
        detail: t('exporting.calendar.about'),
      }}
      hint={t('exporting.calendar.hint', { year: yearOf(today) + YEARS_AHEAD })}
      emptyMessage={kinds.length === 0 && t('exporting.calendar.empty')}
      actionLabel={t('exporting.calendar.action')}
      onExport={() => exportCalendar(app, included)}
    >
      <Section label={t('exporting.calendar.include')}>
        <ChipGroup
          label={t('exporting.calendar.include')}
          options={kinds.map((kind) => ({
            value: kind,
            label: t(`exporting.kinds.${kind}`),
            icon: included.includes(kind) ? 'checkmark' : 'add',
          }))}
          value={included}
          onChange={(chosen) => setLeftOut(allBut(chosen))}
        />
      </Section>
    </ExportCard>
  );
}
