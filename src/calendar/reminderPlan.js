import { formatDate } from '../i18n/formatDate.js';
import { groupInto, sortedBy } from '../utils/collections.js';
import { addDays, localDate, localInstant } from '../utils/dates.js';
import { agenda, agendaSources } from './agenda.js';
import { itemNotify, kindOf } from './items.js';
import { KINDS, kindsWith } from './kinds/index.js';
import { isReminderOn, NO_REMINDER } from './notify.js';

export const PLAN_DAYS = 60;
const DAY_MS = 86_400_000;
const LAST_CALLS = 3;
// How far to look past the plan for more. The first step nearly always finds one.
const DAYS_BEYOND = [7, 35, 366];

function kindsThatRing(data) {
  return kindsWith('reminder').filter((kind) => {
    const { setting, isWanted } = KINDS[kind].reminder;
    return setting ? isReminderOn(data.settings[setting]) : isWanted(data);
  });
}

export const wantsReminders = (data) => kindsThatRing(data).length > 0;

// While all of these stay the same objects, no change to the data can have altered the plan.
export const planSources = (data) =>
  kindsWith('reminder').flatMap((kind) => {
    const forAll = data.settings[KINDS[kind].reminder.setting];
    return forAll && !isReminderOn(forAll) ? [] : [forAll, ...agendaSources(data, [kind])];
  });

function triggersOf(item, settings) {
  const { dayBefore, sameDay } = itemNotify(item, settings) ?? NO_REMINDER;
  return [
    dayBefore && localInstant(addDays(item.date, -1), dayBefore),
    sameDay && localInstant(item.date, sameDay),
  ]
    .filter(Boolean)
    .map((instant) => ({ at: instant.getTime(), item }));
}

const triggersBetween = (data, after, until) =>
  agenda(
    data,
    localDate(new Date(after)),
    addDays(localDate(new Date(until)), 1),
    kindsThatRing(data),
  )
    .flatMap((day) => day.items)
    .flatMap((item) => triggersOf(item, data.settings))
    .filter(({ at }) => at > after && at <= until);

const nameOf = (item, t) => kindOf(item).reminder.name(item, t);

function reminderAt(at, items, t) {
  const ringsOn = localDate(new Date(at));
  const days = [...groupInto(items, (item) => item.date)].map(([date, ofDay]) => {
    const names = [...new Set(ofDay.map((item) => nameOf(item, t)))].join(t('common.comma'));
    return t(date > ringsOn ? 'reminders.text.tomorrow' : 'reminders.text.today', { names });
  });
  const { date } = items[0];
  return {
    id: `reminder-${new Date(at).toISOString().slice(0, 16)}`,
    at,
    date,
    // "Tomorrow" alone would mislead someone who reads it the next morning.
    title: formatDate(date, 'longWithWeekday', t),
    body: days.join(t('reminders.text.betweenDays')),
  };
}

// The soonest reminders after `now` that fit, as `{ id, at, date, title, body }`. `now` and `at`
// are in milliseconds, and `date` is the day that a tap opens. Merging goes by the instant,
// because a clock change can put two different times on the same minute.
export function reminderPlan(data, { now, capacity, t }) {
  const end = now + PLAN_DAYS * DAY_MS;
  const minutes = groupInto(triggersBetween(data, now, end), ({ at }) => at);
  if (minutes.size === 0) return [];

  const moreFollow =
    minutes.size > capacity ||
    DAYS_BEYOND.some((days) => triggersBetween(data, end, end + days * DAY_MS).length > 0);
  const kept = sortedBy(minutes, ([at]) => at).slice(0, capacity);

  return kept.map(([at, triggers], index) => {
    const items = triggers.map(({ item }) => item);
    const reminder = reminderAt(at, items, t);
    return moreFollow && index >= kept.length - LAST_CALLS
      ? { ...reminder, body: `${reminder.body}\n${t('reminders.text.openApp')}` }
      : reminder;
  });
}
