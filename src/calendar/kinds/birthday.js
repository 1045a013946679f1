import { relativeDay } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { monthNumberOf, yearOf } from '../../utils/dates.js';
import { searchable } from '../../utils/searchText.js';
import { birthdayIn, nextBirthdays, OCCASIONS } from '../birthdays/birthdays.js';
import { aboutParts, comingParts, reminderName, yearsText } from '../birthdays/birthdayText.js';
import { LAST } from '../schedule/patterns.js';
import { linkToRecord } from './parts.js';
import { foldedOnce, searchEntry } from './searchParts.js';

const nameOf = foldedOnce((record) => record.name);

// What its row in the list says, and always the occasion, which people search by.
function noteOf(coming, today, t) {
  const { occasion, memo } = coming.record;
  const parts = new Set([t(`birthday.occasions.${occasion}`), ...comingParts(coming, today, t)]);
  return searchable(joinDetails([...parts, memo], t));
}

const itemsIn = ({ birthdays }, { months }) =>
  months.flatMap((month) =>
    birthdays.group(monthNumberOf(month)).flatMap((record) => {
      const thatYear = birthdayIn(record, yearOf(month));
      return thatYear ? { kind: 'birthday', record, ...thatYear } : [];
    }),
  );

const entries = ({ birthdays }, today, t) =>
  nextBirthdays(birthdays.all(), today).map((coming) =>
    searchEntry({
      kind: 'birthday',
      ...coming,
      title: nameOf(coming.record),
      note: noteOf(coming, today, t),
    }),
  );

// A plain yearly rule would give 29 February in leap years only.
const yearlyRule = ({ month, day }) => ({
  freq: 'YEARLY',
  ...(month === 2 && day === 29 && { bymonth: [2], bymonthday: [LAST] }),
});

const exportedEntry = ({ record }, { today, t }) => ({
  title: t(`birthday.exported.${record.occasion}`, { name: record.name }),
  detail: record.relation,
  start: birthdayIn(record, record.year ?? yearOf(today) - 1).date,
  rule: yearlyRule(record),
});

function caption({ birthdays }, { today, t }) {
  const [next] = nextBirthdays(birthdays.all(), today);
  if (!next) return [t('birthday.caption.none')];
  const when = relativeDay(next.date, today, t).toLowerCase();
  const { occasion, name } = next.record;
  // Under "Birthdays", a bare name would read as one.
  const said = occasion === 'memorial' ? t('birthday.named.memorial', { name }) : name;
  return [t('birthday.caption.next', { name: said, when })];
}

export const birthday = {
  label: 'birthday.title',
  look: { icon: 'gift', colour: 'plum' },
  reads: { tables: ['birthdays'], settings: [] },
  itemsIn,
  lookOf: ({ record }) => OCCASIONS[record.occasion],
  marker: ({ record }) => ({ ...OCCASIONS[record.occasion], words: record.name, style: 'tinted' }),
  title: ({ record }) => record.name,
  details: (item, t) => [...aboutParts(item.record, t), yearsText(item, t)],
  link: linkToRecord('/birthday/form'),
  widgetName: reminderName,
  series: null,
  reminder: { setting: 'birthdayNotify', name: reminderName },
  search: { entries },
  exported: {
    items: ({ birthdays }) => birthdays.all().map((record) => ({ kind: 'birthday', record })),
    entry: exportedEntry,
  },
  home: { label: 'birthday.title', href: '/birthday', caption },
};
