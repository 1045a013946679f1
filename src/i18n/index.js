import { createInstance } from 'i18next';
import { remembering } from '../utils/remembering.js';
import { textsIn } from './locales/index.js';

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
  resources: { en: { translation: textsIn('en') }, ja: { translation: textsIn('ja') } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escape: mask },
  postProcess: unmask.name,
});

const TEXTS_KEPT = 2000;

// A month asks for the same few words hundreds of times, and i18next looks each up afresh.
const translator = (lng) =>
  Object.assign(
    remembering(i18n.getFixedT(lng), TEXTS_KEPT, (key, values) =>
      values ? key + JSON.stringify(values) : key,
    ),
    { lng },
  );

const ENGLISH = translator('en');
const JAPANESE = translator('ja');

// `t.lng` names the language of the function that this returns.
export const translatorFor = (language) => (language === 'ja' ? JAPANESE : ENGLISH);
