// Expo's libraries for these would bring ciphers and whole locales into the start.
export const basics = {
  newId: () => window.crypto.randomUUID(),
  language: () => navigator.language.split('-')[0],
  // A browser picks its Japanese face and its reading voice by this.
  setPageLanguage: (language) => document.documentElement.setAttribute('lang', language),
};
