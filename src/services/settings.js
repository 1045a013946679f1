import { translatorFor } from '../i18n/index.js';
import { setting } from '../store/changes.js';

export const changeSetting = (app, name, value) => ({
  undo: app.store.commit([setting(name, value)]),
});

// The `t` function for the language in force.
export function translatorOf({ data, deviceLanguage }) {
  const { language } = data.settings;
  return translatorFor(language === 'system' ? deviceLanguage : language);
}
