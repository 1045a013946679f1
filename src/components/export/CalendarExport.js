import { useMemo, useState } from 'react';
import { YEARS_AHEAD } from '../../formats/export/scheduleSeries.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { exportableKinds, exportCalendar } from '../../services/exporting.js';
import { toggled } from '../../utils/collections.js';
import { yearOf } from '../../utils/dates.js';
import { ExportCard } from './ExportCard.js';
import { IncludedKindsRow } from './IncludedKindsRow.js';

export function CalendarExport() {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const data = useData((all) => all);
  const kinds = useMemo(() => exportableKinds(data), [data]);
  const [leftOut, setLeftOut] = useState([]);
  const included = kinds.filter((kind) => !leftOut.includes(kind));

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
      onExport={(watcher) => exportCalendar(app, included, watcher)}
    >
      <IncludedKindsRow
        kinds={kinds}
        included={included}
        onToggle={(kind) => setLeftOut(toggled(leftOut, kind))}
      />
    </ExportCard>
  );
}
