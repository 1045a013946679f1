import { agenda } from '../calendar/agenda.js';
import { eventTypeLook } from '../calendar/events.js';
import { KINDS } from '../calendar/kinds/index.js';
import { dayOffKind } from '../calendar/leave/leave.js';
import { leaveBeyondStamp } from '../calendar/leave/leaveText.js';
import { ruleLabel, ruleLook } from '../calendar/rules.js';
import { sortedBy } from '../utils/collections.js';
import { toggleCompanyHoliday, toggleWorkingDay } from './companyHolidays.js';
import { toggleEventOn } from './events.js';
import { eventTypesInOrder } from './eventTypes.js';
import { toggleLeave } from './leave/leave.js';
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
      look: KINDS.leave.look,
      toggle: toggleLeave,
      wordsOn: ({ items }) =>
        leaveBeyondStamp(items.find(({ kind }) => kind === 'leave')?.record, t),
      dayOffOn: (data, date) => data.leave.get(date) && dayOffKind(data, date),
    },
    {
      id: 'companyHoliday',
      label: t('month.stamp.companyHoliday'),
      look: KINDS.companyHoliday.look,
      toggle: toggleCompanyHoliday,
      wordsOn: ({ company }) => company?.names.join(t('common.comma')),
    },
    {
      id: 'workingDay',
      label: t('holidays.working.name'),
      look: KINDS.workingDay.look,
      toggle: toggleWorkingDay,
    },
  ];
}

// A second tap puts a stamp back, but not its note or name. Those come back as `removedWords`.
// `dayOff` warns of leave that was put on a weekend or holiday.
export function stampDay(app, stamp, date) {
  const removedWords = stamp.wordsOn?.(agenda(app.store.data(), date, date)[0]);
  const { undo } = stamp.toggle(app, date);
  const dayOff = stamp.dayOffOn?.(app.store.data(), date) ?? null;
  return { undo, removedWords, dayOff };
}
