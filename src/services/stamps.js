import { agenda } from '../calendar/agenda.js';
import { eventTypeLook, FIXED_LOOKS, ruleLook } from '../calendar/itemLook.js';
import { ruleLabel } from '../calendar/itemText.js';
import { sortedBy } from '../utils/collections.js';
import { toggleCompanyHoliday } from './companyHolidays.js';
import { toggleEventOn } from './events.js';
import { eventTypesInOrder } from './eventTypes.js';
import { toggleLeave } from './leave.js';
import { toggleRuleDate } from './rules.js';

// What can be put on a day, or taken off, with one tap. `wordsOn(day)` is the user's own text
// that would go with it.
export function stampsOf({ rules, eventTypes }, t) {
  const duties = rules.all().filter((rule) => rule.kind === 'duty');
  return [
    ...sortedBy(duties, (rule) => rule.createdAt).map((rule) => ({
      id: rule.id,
      label: ruleLabel(rule, t),
      look: ruleLook(rule),
      toggle: (app, date) => toggleRuleDate(app, rule.id, date),
    })),
    ...eventTypesInOrder(eventTypes).map((type) => ({
      id: type.id,
      label: type.name,
      look: eventTypeLook(type),
      toggle: (app, date) => toggleEventOn(app, type.id, date),
      wordsOn: ({ items }) =>
        items.find(({ record }) => record.typeId === type.id && !record.schedule && record.note)
          ?.record.note,
    })),
    {
      id: 'leave',
      label: t('items.leave'),
      look: FIXED_LOOKS.leave,
      toggle: toggleLeave,
      wordsOn: ({ items }) => items.find(({ kind }) => kind === 'leave')?.record.note,
    },
    {
      id: 'companyHoliday',
      label: t('month.stamp.companyHoliday'),
      look: FIXED_LOOKS.companyHoliday,
      toggle: toggleCompanyHoliday,
      wordsOn: ({ company }) => company?.name,
    },
  ];
}

// A second tap puts a stamp back, but not its note or name. Those come back as `removedWords`.
export function stampDay(app, stamp, date) {
  const removedWords = stamp.wordsOn?.(agenda(app.store.data(), date, date)[0]);
  return { ...stamp.toggle(app, date), removedWords };
}
