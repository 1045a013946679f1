import { useApp, useSetting } from '../../hooks/useApp.js';
import { changeSetting } from '../../services/settings.js';
import { ReminderField } from './ReminderField.js';

export function ReminderSetting({ name, label }) {
  const app = useApp();
  return (
    <ReminderField
      label={label}
      value={useSetting(name)}
      onChange={(notify) => changeSetting(app, name, notify)}
    />
  );
}
