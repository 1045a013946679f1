import { useApp, useSettingControl } from '../../hooks/useApp.js';
import { askOnceSaved } from '../../services/reminders/reminders.js';

// The props of a control for a reminder that is a setting, and so is saved as it is chosen.
export function useReminderSetting(name) {
  const app = useApp();
  const { value, onChange: save } = useSettingControl(name);
  return {
    value,
    onChange(notify) {
      save(notify);
      askOnceSaved(app, notify);
    },
  };
}
