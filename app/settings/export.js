import { Screen } from '../../src/components/common/screens/Screen.js';
import { CalendarExport } from '../../src/components/export/CalendarExport.js';
import { LeaveExport } from '../../src/components/export/LeaveExport.js';
import { useT } from '../../src/hooks/useT.js';

export default function ExportRoute() {
  const t = useT();
  return (
    <Screen title={t('exporting.title')}>
      <CalendarExport />
      <LeaveExport />
    </Screen>
  );
}
