// Format 1 remembered no imports. But it made each id from what the file said, and all of a file's
// records within a second, so what one import brought can be worked out afterwards.

import { isImportedId } from '../../calendar/events.js';
import { datesOf, scheduleOf } from '../../calendar/schedule/recurrence.js';
import { isRunning } from '../../calendar/schedule/timeline.js';
import { LISTED_DAYS } from '../../formats/importLimits.js';
import { isTitle } from '../../formats/notice/wording.js';
import { namesHoliday } from '../../formats/titles/companyDays.js';
import { groupInto, sortedBy } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { translatorOf } from '../settings.js';
import { eventRecords, formerEventOf } from './eventRecords.js';
import { daysCoveredBy, partsOfGroup } from './fileSchedule.js';
import { isRuleRole } from './groups.js';
import { importedId, nameKey } from './names.js';
import { idsHeldBy, printOf, receiptLine } from './receipts.js';
import { joined, partsOf, scheduleOfParts } from './scheduleParts.js';
import { ALL_DATES, isWithin, monthsOf, spanOfDates } from './spans.js';

const SECOND_MS = 1000;

// A map from each record that format 1 made of something in this file to that entry or group.
async function recordsMadeOf(groups, { data, today }, progress) {
  const found = new Map();
  for (const group of groups) {
    for (const kind of ['garbage', 'duty'])
      found.set(data.rules.get(importedId(kind, group.name)), group);
    await progress.each(data.events.size > 0 ? group.entries : [], (entry) => {
      for (const date of entry.dates ? daysCoveredBy(entry, today) : [null])
        found.set(formerEventOf({ ...entry, date }, data), entry);
    });
  }
  found.delete(undefined);
  return found;
}

// What a file is taken to have given a record. Skips and moves count as the user's, and so does
// any change to a repeat that the file still has.
function formerlyGiven(record, table, file, { extent, today }) {
  const isPartOfIt = ({ id, createdAt, schedule }) =>
    id === record.id || (schedule && createdAt === record.createdAt && !isImportedId(id));
  const { steps, dates } = joined(
    table
      .all()
      .filter(isPartOfIt)
      .map(({ schedule }) => partsOf({ ...schedule, exceptions: [] })),
  );
  const daysOf = ({ patterns }) =>
    datesOf(scheduleOf(patterns), today, addDays(today, LISTED_DAYS)).join();
  const unended = file.steps.slice(0, file.steps.findLastIndex(isRunning) + 1);
  const isKnown = unended.length > 0 && steps.map(daysOf).includes(daysOf(unended.at(-1)));
  return scheduleOfParts({
    steps: isKnown ? unended : steps,
    // Later files put their dates into the same rule.
    dates: dates.filter((date) => isWithin(extent, date)),
    changes: [],
  });
}

function shareIn(rule, group, context) {
  const key = group?.name ?? nameKey(rule.label);
  if (rule.rota || rule.id !== importedId(rule.kind, key)) return [];
  const file = group ? partsOfGroup(group, context.today) : partsOf(null);
  const given = formerlyGiven(rule, context.data.rules, file, context);
  return { id: rule.id, key, given, own: null, takesOver: false };
}

// An event that the user has renamed or moved gets no receipt, and a note counts as theirs. Nor do
// the days of a longer event, which format 1 stored one by one.
function remember({ receipts, repeats }, event, entry, context) {
  const { id, date, schedule } = event;
  const { data } = context;
  const keep = (thing) => receipts.push(receiptLine({ table: 'events', id, ...printOf(thing) }));
  const { title } = eventRecords.thingOf(event, data);
  if (schedule && entry?.schedule) {
    keep({ ...entry, date: entry.schedule.first });
    const given = formerlyGiven(event, data.events, partsOf(entry.schedule), context);
    repeats.push({ id, given });
  } else if (!schedule && !(entry?.days > 1) && formerEventOf({ title, date }, data) === event) {
    keep({ title, date });
  }
}

// The import of format 1 that this file has most in common with, as a record that `isFormer`.
export async function formerImportOf({ store, device }, { source, groups, cancelled }, progress) {
  const state = store.getState();
  const { data } = state;
  const found = await recordsMadeOf(groups, state, progress);
  const held = await idsHeldBy(found.size > 0 ? data.imports.all() : [], progress);
  const free = [...found.keys()].filter(({ id }) => !held.has(id));
  if (free.length === 0) return null;

  const bySecond = groupInto(free, ({ createdAt }) => createdAt.slice(0, 19));
  const [[{ createdAt: importedAt }]] = sortedBy([...bySecond.values()], ({ length }) => -length);
  const belongs = (record) =>
    !held.has(record.id) &&
    (found.has(record) ||
      Math.abs(Date.parse(record.createdAt) - Date.parse(importedAt)) < SECOND_MS);
  const extent = spanOfDates([
    ...groups.flatMap((group) => [group.extent.first, group.extent.last]),
    ...cancelled.flatMap(({ dates }) => dates),
  ]);
  const context = { ...state, extent };
  const former = {
    isFormer: true,
    id: device.newId(),
    kind: source.kind,
    name: translatorOf(state)(`importing.kinds.${source.kind}`),
    area: '',
    importedAt,
    roles: [],
    answers: [],
    rules: data.rules
      .all()
      .filter(belongs)
      .flatMap((rule) => shareIn(rule, found.get(rule), context)),
    repeats: [],
    receipts: [],
  };
  await progress.each(data.events.all(), (event) => {
    if (belongs(event)) remember(former, event, found.get(event), context);
  });
  return former;
}

// Format 1 took every table of dates for company holidays, and named them after any of its cells.
// It did the same with the period in a notice's title. Gives the receipts of those holidays.
export function mistakenHolidays({ source, groups }, { companyHolidays }) {
  const entries = groups
    .filter(({ role }) => isRuleRole(role) || ['workday', 'holiday'].includes(role))
    .flatMap(({ role, entries: own }) => own.map(({ title, dates }) => ({ role, title, dates })))
    .filter(({ dates }) => dates);
  const byName = groupInto(entries, ({ dates }) => companyHolidays.get(dates[0])?.name);
  const spans = new Map();
  for (const [name, alike] of byName) {
    const isFromFile = name && 2 * alike.length > entries.length && source.mentions?.(name);
    if (isFromFile && isTitle(name) && name !== alike[0].title) spans.set(name, ALL_DATES);
    const isMistaken = ({ role, title }) =>
      name === title ? role !== 'holiday' : isFromFile && isRuleRole(role) && !namesHoliday(name);
    if (name && alike.every(isMistaken))
      spans.set(name, monthsOf(entries.flatMap(({ dates }) => dates)));
  }
  return (spans.size > 0 ? companyHolidays.all() : [])
    .filter(
      ({ id, date, name }) => id === date && spans.has(name) && isWithin(spans.get(name), date),
    )
    .map(({ id, date, name }) => ({
      table: 'companyHolidays',
      id,
      ...printOf({ title: name, date }),
    }));
}
