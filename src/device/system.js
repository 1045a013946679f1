import { reloadAppAsync } from 'expo';
import { selectionAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { basics } from './basics';

const onAppState = (matches) => (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (matches(state)) listener();
  });
  return () => subscription.remove();
};

export const system = {
  ...basics,
  reload: () => reloadAppAsync(),
  lifecycle: {
    onForeground: onAppState((state) => state === 'active'),
    // iOS can end an app from the switcher while it is only 'inactive'.
    onBackground: onAppState((state) => state !== 'active'),
  },
  // Feedback that fails is not worth an error.
  hapticTick: () => selectionAsync().catch(() => {}),
  // A browser has no settings page to open.
  openSystemSettings: Linking.openSettings ? () => Linking.openSettings() : null,
};
