// A preview is one area of a source, read and compared with earlier imports:
//
//   source, area, answers  What was read, and with which answers
//   groups                 Its entries by title, as groups.js describes them
//   problems, questions    What could not be read, and what the user has to say first
//   cancelled              The events that it calls off, and their fingerprints in `cancelledUids`
//   earlier                The import that it is most like, if any, with `keepsOtherRules` from
//                          `editionOf`, and `unedited` from `formerImportOf`
//   keptThings, keptPlans  Work already done, which plan/planItems.js reuses after each choice

import { companyHolidaysOn } from '../../calendar/holidays/holidays.js';
import { NO_REMINDER } from '../../calendar/reminders/notify.js';
import { exportedRole } from '../../formats/export/ownExport.js';
import { daysCoveredBy } from '../../formats/schedules/fileSchedule.js';
import { partsOf, spanOf } from '../../formats/schedules/scheduleParts.js';
import { LEFT_OUT } from '../../formats/titles/suggestions.js';
import { groupInto, sortedBy } from '../../utils/collections.js';
import { runJob } from '../jobs.js';
import { usualGarbageReminder } from '../rules/ruleDrafts.js';
import { editionOf } from './editions/editions.js';
import { formerImportOf } from './editions/formerImports.js';
import { fingerprintOf, readReceipt } from './editions/receipts.js';
import { groupsOf, isRuleRole } from './groups.js';
import { ruleOfGroup } from './plan/matchingRules.js';
import { planOf } from './plan/planImport.js';
import { thingsOfGroup } from './plan/planItems.js';
import { refused, UNREADABLE } from './sources.js';

const RECEIPTS_SAMPLED = 50;

// What a title has become before counts for more than what its words suggest.
function usualRole(group, data, earlier) {
  const [entry] = group.entries;
  const chosen = earlier?.roles.find(({ key }) => key === group.key);
  if (chosen) return chosen.role;
  if (entry.isBirth || entry.isAside || group.isShared || exportedRole(entry.uid))
    return group.role;
  const date = entry.dates?.[0] ?? entry.schedule.first;
  const isHoliday =
    date &&
    !isRuleRole(group.role) &&
    companyHolidaysOn(data, date).some(({ name }) => name === entry.title);
  const roles = [
    group.role !== LEFT_OUT && ruleOfGroup(group, data.rules.all(), data)?.kind,
    isHoliday && group.role !== 'workday' && 'holiday',
  ];
  return roles.find((role) => group.roles.includes(role)) ?? group.role;
}

function commonestReminder(records) {
  const reminders = records.flatMap((record) => record?.notify ?? []);
  const alike = [...groupInto(reminders, JSON.stringify).values()];
  return sortedBy(alike, ({ length }) => -length)[0]?.[0] ?? NO_REMINDER;
}

// What is new in an edition reminds as most of the earlier one does.
function usualReminders(data, { rules = [], receipts = [] } = {}) {
  const duties = rules
    .map(({ id }) => data.rules.get(id))
    .filter((rule) => rule?.kind === 'duty' && !rule.shift?.isOff);
  const events = receipts
    .slice(0, RECEIPTS_SAMPLED)
    .map((line) => data.events.get(readReceipt(line).id));
  return {
    garbage: usualGarbageReminder(data),
    duty: commonestReminder(duties),
    event: commonestReminder(events),
  };
}

async function describeFile(preview, state, progress) {
  const { groups } = preview;
  const { today } = state;
  const [things, dates] = [[], []];
  for (const group of groups) {
    const role = ['birthday', 'holiday'].includes(group.role) ? group.role : 'event';
    const own = await thingsOfGroup(preview, group, role, state, progress);
    things.push(own.map(({ print }) => ({ print, name: group.name })));
    const countsEachDay = !['event', 'birthday'].includes(group.role) && !group.isShared;
    dates.push(
      countsEachDay
        ? group.entries.flatMap((entry) => daysCoveredBy(entry, today))
        : own.map(({ date }) => date),
    );
  }
  const isUndated = groups.some(
    ({ entries }) => entries[0].schedule && spanOf(partsOf(entries[0].schedule)).from === null,
  );
  return { ...preview, today, isUndated, things: things.flat(), dates: dates.flat() };
}

// Dates that would push out many more, or that mostly follow the rule's own, are further days.
function onlyAdds({ schedule, rule, listed }, { rules }) {
  const stored = rule && rules.get(rule.id);
  const { dates, steps } = partsOf(schedule);
  if (!stored || steps.some(({ patterns }) => patterns.length > 0)) return false;
  const lost = listed.find(({ type }) => type === 'removed')?.dates ?? [];
  const end = spanOf(partsOf(stored.schedule))?.to;
  return (
    lost.length > 2 * dates.length ||
    2 * dates.filter((date) => end && date > end).length > dates.length
  );
}

async function withSuggestions(app, read, progress) {
  const state = app.store.getState();
  const { data, today } = state;
  const { former, unedited } = await formerImportOf(app, read, progress);
  const imports = [...data.imports.all(), former].filter(Boolean);
  const edition =
    imports.length > 0 &&
    (await editionOf(await describeFile(read, state, progress), imports, progress));
  const { replaces = true, span = { from: today, to: null }, ...likeness } = edition || {};
  const preview = { ...read, ...likeness, unedited: likeness.earlier === former && unedited };
  const { earlier } = preview;
  const suggested = {
    roles: Object.fromEntries(
      read.groups.map((group) => [group.key, usualRole(group, data, earlier)]),
    ),
    replaces,
    span,
    restores: false,
    followsFile: false,
    notify: usualReminders(data, earlier),
    yearEndBreak: data.settings.yearEndBreak,
  };
  const plan = await planOf(app, preview, suggested, progress);
  if (earlier || !plan.items.some((item) => onlyAdds(item, data)))
    return { preview, choices: suggested, plan };
  const choices = { ...suggested, replaces: false };
  return { preview, choices, plan: await planOf(app, preview, choices, progress) };
}

// A code's meaning and a fortnight's week are asked once for an area, not for each edition.
function earlierAnswers({ imports }, source, area) {
  const alike = imports
    .all()
    .filter((each) => (area ? each.area === area.name : source.name && each.name === source.name));
  const answers = sortedBy(alike, ({ importedAt }) => importedAt).flatMap((each) => each.answers);
  return Object.fromEntries(answers.map(({ key, value }) => [key, value]));
}

// Reads one area of a source with the user's `answers` so far, and changes nothing. Gives the
// `preview` with its `groups`, `problems` and `questions`, the suggested `choices`, and their `plan`.
export const previewImport = (app, source, { area, answers: given } = {}, watcher) =>
  runJob(app, watcher, UNREADABLE, async (progress) => {
    progress.expect(source.kind === 'calendar' ? 2 : 3);
    const answers = { ...earlierAnswers(app.store.data(), source, area), ...given };
    const reading = await source.read(area, answers, progress);
    if (reading.refusal) return refused(reading);
    const { entries, problems, questions, cancelled = [] } = reading;
    const read = {
      source,
      area,
      answers,
      problems,
      questions,
      groups: await groupsOf(source, entries, app.store.getState(), progress),
      cancelled,
      cancelledUids: new Set(cancelled.flatMap(({ uid }) => (uid ? fingerprintOf(uid) : []))),
      entryCount: entries.length,
      keptThings: new Map(),
      keptPlans: new WeakMap(),
    };
    return withSuggestions(app, read, progress);
  });

// Gives the `plan` for other choices.
export const planImport = (app, preview, choices, watcher) =>
  runJob(app, watcher, UNREADABLE, async (progress) => {
    progress.expect(1);
    return { plan: await planOf(app, preview, choices, progress) };
  });
