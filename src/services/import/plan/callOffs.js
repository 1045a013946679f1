// A file may call off a day of a rule or a repeating event that it does not itself bring, as a
// mailed cancellation or a town's "no collection" does. That is stored as the user's own skip is.

import { isImportedId, REPEATING } from '../../../calendar/events/events.js';
import { closuresFor } from '../../../calendar/holidays/holidays.js';
import { ruleLabel } from '../../../calendar/rules/rules.js';
import { occursOn } from '../../../calendar/schedule/recurrence.js';
import { withSkipped } from '../../../calendar/schedule/scheduleExceptions.js';
import { daysCoveredBy } from '../../../formats/schedules/fileSchedule.js';
import { dutyNamedBy } from '../../../formats/titles/dutyNames.js';
import { categoriesCalledOff, categoriesIn } from '../../../formats/titles/garbageTitles.js';
import { nameKey } from '../../../formats/titles/names.js';
import { LEFT_OUT } from '../../../formats/titles/suggestions.js';
import { groupInto } from '../../../utils/collections.js';
import { titleOf } from './eventRecords.js';
import { ruleOfGroup } from './matchingRules.js';

function callOffsIn(cancelled, items, today) {
  const notices = items
    .filter(({ role, group }) => role === LEFT_OUT && group.role === LEFT_OUT)
    .flatMap(({ group }) => group.entries)
    .map((entry) => [categoriesCalledOff(entry.title), daysCoveredBy(entry, today)]);
  const events = cancelled
    .filter(({ title, isSeries }) => title && !isSeries)
    .map(({ title, dates }) => [categoriesIn(dutyNamedBy(title) ?? title), dates]);
  const all = [...notices, ...events].flatMap(([names, dates]) =>
    names.map((name) => ({ name, dates })),
  );
  return [...groupInto(all, ({ name }) => name)].map(([name, alike]) => {
    const own = items.filter(({ group }) => group.name === name);
    const entries = own.flatMap(({ group }) => group.entries);
    const isSettled =
      own.some(({ role }) => role === LEFT_OUT) || entries.some(({ schedule }) => schedule);
    const brought = new Set(entries.flatMap(({ dates }) => dates));
    const dates = [...new Set(alike.flatMap((each) => each.dates))];
    return { name, dates: isSettled ? [] : dates.filter((date) => !brought.has(date)) };
  });
}

// `rules` are all that there are once the rest of the plan is carried out. Gives the `rules` and
// `events` that lose a day, and what is `listed` of them.
export function planCallOffs({ cancelled }, items, rules, { data, today, t }) {
  const eventNamed = (name) =>
    data.events
      .group(REPEATING)
      .find((event) => isImportedId(event.id) && nameKey(titleOf(event, data) ?? '') === name);
  const plan = { rules: [], events: [], listed: [] };

  for (const { name, dates: named } of callOffsIn(cancelled, items, today)) {
    const record = named.length > 0 && (ruleOfGroup({ name }, rules, data) ?? eventNamed(name));
    if (!record) continue;
    const closures = closuresFor(data, record.kind ?? 'event', record);
    const dates = named.filter((date) => occursOn(record.schedule, date, closures));
    if (dates.length === 0) continue;
    const skip = (schedule, date) => withSkipped(schedule, date, closures);
    const changed = { ...record, schedule: dates.reduce(skip, record.schedule) };
    (record.kind ? plan.rules : plan.events).push(changed);
    const title = record.kind ? ruleLabel(record, t) : titleOf(record, data);
    plan.listed.push({ type: 'removed', title, dates });
  }
  return plan;
}
