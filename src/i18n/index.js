import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as en from './locales/en/index.js';
import * as ja from './locales/ja/index.js';

// i18next would read {{braces}} and $t() in a user's text as its own. Each value goes in
// with those signs masked, and the finished sentence is unmasked.
const MASK = '\uE000';
const MASKED = ['{', '$', MASK];
const mask = (value) => String(value).replace(/[{$\uE000]/g, (sign) => MASK + MASKED.indexOf(sign));
const unmask = {
  type: 'postProcessor',
  name: 'unmask',
  process: (text) => text.replace(/\uE000(\d)/g, (_, index) => MASKED[index]),
};

const i18n = createInstance().use(unmask);
i18n.init({
  resources: { en: { translation: { ...en } }, ja: { translation: { ...ja } } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escape: mask },
  postProcess: unmask.name,
});

const ENGLISH = i18n.getFixedT('en');
const JAPANESE = i18n.getFixedT('ja');

// `t.lng` names the language of the function that this returns.
export const translatorFor = (language) => (language === 'ja' ? JAPANESE : ENGLISH);
