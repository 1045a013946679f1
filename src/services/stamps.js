import { agenda } from '../calendar/agenda.js';
import { eventTypeLook, noteOfVisit } from '../calendar/events/events.js';
import { dayOffKind } from '../calendar/holidays/daysOff.js';
import { KINDS } from '../calendar/kinds/index.js';
import { leaveBeyondStamp } from '../calendar/leave/leaveText.js';
import { everyShift, shiftOn, shiftsOf } from '../calendar/roster/shiftDays.js';
import { daysOnDuty } from '../calendar/rules/dutyCounts.js';
import { ruleLabel, ruleLook, rulesInForce } from '../calendar/rules/rules.js';
import { setting } from '../store/changes.js';
import { sortedBy } from '../utils/collections.js';
import { addDays, datesBetween, firstOfMonth, monthOf } from '../utils/dates.js';
import { toggleEventOn } from './events/events.js';
import { eventTypesInOrder } from './events/eventTypes.js';
import { toggleCompanyHoliday, toggleWorkingDay } from './holidays/companyHolidays.js';
import { toggleLeave } from './leave/leave.js';
import { toggleShift } from './roster/entry.js';
import { toggleRuleDate } from './rules/rules.js';

const DAYS_SEARCHED = 62;

// A stamp makes a bare event of one day, so it cannot put back a title, a note or a length.
const wordsOfEvents = (items, type) =>
  items
    .filter(({ record }) => record.typeId === type.id)
    .map((item) => item.record.title || noteOfVisit(item) || (item.span && type.name))
    .find(Boolean);

function dutyStamps(rules, today, t) {
  const others = rulesInForce({ rules }, 'duty', today).filter(({ shift }) => !shift);
  return [...shiftsOf({ rules }), ...sortedBy(others, (rule) => rule.createdAt)].map((rule) => ({
    id: rule.id,
    label: ruleLabel(rule, t),
    look: ruleLook(rule),
    toggle: (app, date) => (rule.shift ? toggleShift : toggleRuleDate)(app, rule.id, date),
    mayStart: !rule.rota,
    rule,
  }));
}

// What can be put on a day, or taken off, with one tap.
//   wordsOn   (day) gives the user's own text that would go with it
//   mayStart  Whether it can be the chosen one before the user has picked any
//   rule      The duty that it stands for
export function stampsOf({ rules, eventTypes }, today, t) {
  return [
    ...dutyStamps(rules, today, t),
    ...eventTypesInOrder(eventTypes).map((type) => ({
      id: type.id,
      label: type.name,
      look: eventTypeLook(type),
      toggle: (app, date) => toggleEventOn(app, type.id, date),
      mayStart: true,
      wordsOn: ({ items }) => wordsOfEvents(items, type),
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
      label: t('items.companyHoliday'),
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
  const { undo, keptLeave } = stamp.toggle(app, date);
  const dayOff = stamp.dayOffOn?.(app.store.data(), date) ?? null;
  return { undo, removedWords, keptLeave, dayOff };
}

// What there is to say of a stamp's result, if anything.
export function remarkOn({ removedWords, keptLeave, dayOff }, t) {
  if (removedWords) return t('stamp.removed', { words: removedWords });
  if (keptLeave) return t('stamp.keptLeave');
  return dayOff ? t(`leave.field.dayOff.${dayOff}`) : '';
}

export const startStamping = ({ store }, from = null) => store.setState({ stamping: { from } });

export const stopStamping = ({ store }) => store.setState({ stamping: null });

// The 1st while this month has no shifts, and else the first empty day from today.
function dayToEnter({ data, today }) {
  const month = monthOf(today);
  if (everyShift(data).every((rule) => daysOnDuty(rule, data, month) === 0))
    return firstOfMonth(month);
  const coming = datesBetween(today, addDays(today, DAYS_SEARCHED));
  return coming.find((date) => !shiftOn(data, date) && !data.leave.get(date)) ?? today;
}

export function startRosterEntry(app) {
  app.store.commit([setting('monthView', 'grid'), setting('stampsInOrder', true)]);
  startStamping(app, dayToEnter(app.store.getState()));
}
