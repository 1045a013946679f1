import { useSettingControl } from '../../hooks/useSettingControl.js';
import { ReminderField } from './ReminderField.js';

export function ReminderSetting({ name, label }) {
  return <ReminderField label={label} {...useSettingControl(name)} />;
}
