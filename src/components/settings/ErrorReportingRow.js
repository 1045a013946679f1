import { useSettingControl } from '../../hooks/useSettingControl.js';
import { useT } from '../../hooks/useT.js';
import { SwitchRow } from '../common/SwitchRow.js';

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
