import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { changeSetting } from '../services/settings.js';

export const AppContext = createContext(null);

export const useApp = () => use(AppContext);

// A selector returns something that the store holds. Derive the rest with useMemo.
export const useAppState = (selector) => useStore(useApp().store, selector);

export const useData = (selector) => useAppState((state) => selector(state.data));

export const useSetting = (name) => useData((data) => data.settings[name]);

export const useToday = () => useAppState((state) => state.today);

// The `value` and `onChange` of a control that changes one setting.
export function useSettingControl(name) {
  const app = useApp();
  return { value: useSetting(name), onChange: (value) => changeSetting(app, name, value) };
}

export const useNotificationPermission = () => useAppState((state) => state.notificationPermission);
