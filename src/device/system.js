import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

const onAppState = (matches) => (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (matches(state)) listener();
  });
  return () => subscription.remove();
};

export const system = {
  newId: () => randomUUID(),
  language: () => getLocales()[0].languageCode,
  // A browser picks its Japanese face and its reading voice by this.
  setPageLanguage: (language) =>
    globalThis.document?.documentElement.setAttribute('lang', language),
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
