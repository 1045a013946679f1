// What a home-screen widget shows from each midnight on. Its layouts can reach nothing else, so an
// entry holds finished words and colours. iOS stores entries where no value may be null.
//
//   at        When it takes over, in milliseconds
//   days      `{ heading, colour, link, names }` for that day and the next ones.
//             Each of `names` is `{ text, colour }`
//   palettes  `{ light, dark }`, which say what those colours' names stand for

import { formatDate } from '../i18n/formatDate.js';
import { clipped, joinDetails } from '../i18n/sentences.js';
import { COLOURS } from '../theme/colours.js';
import { range } from '../utils/collections.js';
import { addDays, localInstant } from '../utils/dates.js';
import { agenda, agendaSources } from './agenda.js';
import { holidayNames } from './holidays/holidayText.js';
import { itemLook, kindOf } from './items.js';
import { kindsWith } from './kinds/index.js';
import { dayColour } from './month/monthGrid.js';

export const APP_LINK = 'tsukimekuri:///';
const ENTRIES = 30;
const DAYS_AN_ENTRY = 8;
const NAMES_A_DAY = 3;
const LONGEST_NAME = 24;

const PLANS = kindsWith('widgetName');

export const timelineSources = (data) => [...agendaSources(data, PLANS), data.settings.theme];

function namesOf({ items }, t) {
  if (items.length === 0) return [{ text: t('widget.nothing'), colour: 'secondary' }];
  const names = items.slice(0, NAMES_A_DAY).map((item) => ({
    text: clipped(kindOf(item).widgetName(item, t), LONGEST_NAME),
    colour: itemLook(item).colour,
  }));
  const hidden = items.length - names.length;
  return hidden > 0 ? [...names, { text: `+${hidden}`, colour: 'secondary' }] : names;
}

const entryFrom = (date, days, theme) => ({
  at: localInstant(date, '00:00').getTime(),
  days,
  palettes: { light: COLOURS[theme] ?? COLOURS.light, dark: COLOURS[theme] ?? COLOURS.dark },
});

// It names no day, so it can stand for as long as it must.
export function openTheApp(date, t, theme) {
  const names = [{ text: t('widget.openApp'), colour: 'ink' }];
  return entryFrom(
    date,
    [{ heading: t('common.appName'), colour: 'ink', link: APP_LINK, names }],
    theme,
  );
}

export function widgetTimeline(data, today, t, count = ENTRIES) {
  const { theme } = data.settings;
  const days = agenda(data, today, addDays(today, count + DAYS_AN_ENTRY - 2), PLANS).map((day) => ({
    heading: joinDetails([formatDate(day.date, 'shortWithWeekday', t), ...holidayNames(day, t)], t),
    colour: dayColour(day) ?? 'secondary',
    link: `${APP_LINK}day/${day.date}`,
    names: namesOf(day, t),
  }));
  // Android redraws some time after midnight, so these words never stand without their date.
  const nearness = [t('dates.today'), t('dates.tomorrow')];
  const seenFrom = (first) =>
    days
      .slice(first, first + DAYS_AN_ENTRY)
      .map((day, at) => ({ ...day, heading: joinDetails([nearness[at], day.heading], t) }));

  return [
    ...range(0, count - 1).map((first) => entryFrom(addDays(today, first), seenFrom(first), theme)),
    openTheApp(addDays(today, count), t, theme),
  ];
}
