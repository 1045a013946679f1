import { translatorFor } from '../i18n/index.js';
import { setting } from '../store/changes.js';
import { keepingTurns } from './rota/closedDays.js';

export function changeSetting({ store }, name, value) {
  return { undo: store.commit(keepingTurns(store.getState(), [setting(name, value)])) };
}

// The `t` function for the language in force.
export function translatorOf({ data, deviceLanguage }) {
  const { language } = data.settings;
  return translatorFor(language === 'system' ? deviceLanguage : language);
}
