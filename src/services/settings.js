import { translatorFor } from '../i18n/index.js';
import { setting } from '../store/changes.js';
import { yearEndBreakChanges } from './yearEndBreak.js';

export function changeSetting({ store }, name, value) {
  const changes =
    name === 'yearEndBreak' ? yearEndBreakChanges(store.getState(), value) : [setting(name, value)];
  return { undo: store.commit(changes) };
}

// The `t` function for the language in force.
export function translatorOf({ data, deviceLanguage }) {
  const { language } = data.settings;
  return translatorFor(language === 'system' ? deviceLanguage : language);
}
