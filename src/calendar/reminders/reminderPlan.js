import { formatDate } from '../../i18n/formatDate.js';
import { listSome } from '../../i18n/sentences.js';
import { groupInto, sortedBy } from '../../utils/collections.js';
import { addDays, DAY_MS, localDate, localInstant } from '../../utils/dates.js';
import { agenda, agendaSources } from '../agenda.js';
import { itemNotify, kindOf } from '../items.js';
import { KINDS, kindsWith } from '../kinds/index.js';
import { isReminderOn, NO_REMINDER } from './notify.js';

export const PLAN_DAYS = 60;
// Places left over go to things whose next reminder is further off, up to this far.
const LONE_DAYS = 366;
const LAST_CALLS = 3;
const NAMES_SAID = 8;
// How far to look past the plan for more. The first step nearly always finds one.
const DAYS_BEYOND = [7, 35, 366];

const planEnd = (now) => now + PLAN_DAYS * DAY_MS;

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

const itemsRingingIn = (data, { after, until }) =>
  agenda(
    data,
    localDate(new Date(after)),
    addDays(localDate(new Date(until)), 1),
    kindsThatRing(data),
  ).flatMap((day) => day.items);

const triggersIn = (data, span, items = itemsRingingIn(data, span)) =>
  items
    .flatMap((item) => triggersOf(item, data.settings))
    .filter(({ at }) => at > span.after && at <= span.until);

// The triggers for the next day of each record that has none among `planned`, with whatever else
// is due in the same minutes.
function loneTriggersIn(data, span, planned) {
  const items = itemsRingingIn(data, span);
  const covered = new Set(planned.map(({ item }) => item.record.id));
  const minutes = new Set();
  const datesNear = new Set();
  for (const item of items) {
    if (covered.has(item.record.id)) continue;
    for (const { at } of triggersIn(data, span, [item])) {
      covered.add(item.record.id);
      minutes.add(at);
      for (const days of [-1, 0, 1]) datesNear.add(addDays(item.date, days));
    }
  }
  const near = items.filter(({ date }) => datesNear.has(date));
  return triggersIn(data, span, near).filter(({ at }) => minutes.has(at));
}

const byMinute = (triggers) =>
  sortedBy(
    groupInto(triggers, ({ at }) => at),
    ([at]) => at,
  );

// The first minute after `end` that has a trigger and is not `kept`, or null.
function firstLeftOut(data, end, kept) {
  for (const days of DAYS_BEYOND) {
    const minutes = byMinute(triggersIn(data, { after: end, until: end + days * DAY_MS }));
    const leftOut = minutes.find(([at]) => !kept.has(at));
    if (leftOut) return leftOut[0];
  }
  return null;
}

const nameOf = (item, t) => kindOf(item).reminder.name(item, t);

function reminderAt(at, items, t) {
  const ringsOn = localDate(new Date(at));
  const days = [...groupInto(items, (item) => item.date)].map(([date, ofDay]) => {
    const distinct = [...new Set(ofDay.map((item) => nameOf(item, t)))];
    const names = listSome(distinct, NAMES_SAID, (name) => name, t);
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
  const end = planEnd(now);
  const planned = triggersIn(data, { after: now, until: end });
  const soon = byMinute(planned);
  const yearAhead = { after: end, until: now + LONE_DAYS * DAY_MS };
  const lone = soon.length < capacity ? byMinute(loneTriggersIn(data, yearAhead, planned)) : [];
  const kept = new Map([...soon, ...lone].slice(0, capacity));

  const gap = soon[capacity]?.[0] ?? firstLeftOut(data, end, kept);
  // The asking starts before the unbroken run ends, whatever lone ones come after it.
  const firstCall = gap ? [...kept.keys()].filter((at) => at < gap).length - LAST_CALLS : kept.size;

  return [...kept].map(([at, triggers], index) => {
    const items = triggers.map(({ item }) => item);
    const reminder = reminderAt(at, items, t);
    return index >= firstCall
      ? { ...reminder, body: `${reminder.body}\n${t('reminders.text.openApp')}` }
      : reminder;
  });
}

// The last of the pending reminders before which none is left out.
export const lastOfRun = (pending, now = Date.now()) =>
  pending.findLast(({ at }) => at <= planEnd(now)) ?? pending[0];
