import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

export const basics = {
  newId: () => randomUUID(),
  language: () => getLocales()[0].languageCode,
  setPageLanguage: () => {},
};
