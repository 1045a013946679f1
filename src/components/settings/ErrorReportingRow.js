import { useSettingControl } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';

export function ErrorReportingRow() {
  const t = useT();
  return (
    <SwitchRow
      look={{ icon: 'bug' }}
      title={t('settings.reportErrors')}
      detail={t('settings.reportErrorsDetail')}
      {...useSettingControl('reportErrors')}
    />
  );
}
