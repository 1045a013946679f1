import { changeSetting } from '../services/settings.js';
import { useApp, useSetting } from './useApp.js';

// The `value` and `onChange` of a control that changes one setting.
export function useSettingControl(name) {
  const app = useApp();
  return { value: useSetting(name), onChange: (value) => changeSetting(app, name, value) };
}
