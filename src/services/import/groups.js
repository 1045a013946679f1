// A group is the entries of one title, and one row of the preview:
//
//   key       Tells it from the others, and is the same in the next edition
//   name      Its title as `nameKey` has it
//   role      What it is suggested to become, or null
//   roles     What it can become
//   extent    `{ first, last, count }` of its days
//   isShared  True of a group for all further titles of one role

import { exportedRole } from '../../formats/export/ownExport.js';
import { IMPORT_LIMITS } from '../../formats/importLimits.js';
import { extentOf } from '../../formats/schedules/fileSchedule.js';
import { dutyNamedBy } from '../../formats/titles/dutyNames.js';
import { categorySplitter, daysCalledOff } from '../../formats/titles/garbageTitles.js';
import { importedId, nameKey } from '../../formats/titles/names.js';
import { LEFT_OUT, roleSuggester, secondThought } from '../../formats/titles/suggestions.js';
import { groupInto, sortedBy } from '../../utils/collections.js';
import { remembering } from '../../utils/remembering.js';
import { formerEventOf } from './plan/eventRecords.js';

// Further titles share a group, which keeps the preview short.
const MOST_OWN_GROUPS = 30;
// Joining repeats into one rule takes time in the square of their number.
const MOST_JOINED_REPEATS = 200;
const DATED_ROLES = ['event', 'holiday', 'workday'];
const ORDER = ['garbage', 'duty', 'holiday', 'workday', 'birthday', 'event', null, LEFT_OUT];

export const isRuleRole = (role) => role === 'garbage' || role === 'duty';

const sizeOf = ({ entries }) =>
  entries.reduce((sum, { dates }) => sum + (dates?.length ?? Infinity), 0);

function rolesOf({ title, entries }) {
  if (entries[0].isBirth) return ['birthday'];
  const repeats = entries.filter(({ schedule }) => schedule).length;
  if (repeats > MOST_JOINED_REPEATS) return ['event'];
  return title === '' ? DATED_ROLES : ['garbage', 'duty', ...DATED_ROLES];
}

// Gives a function from an entry and its role to the titles that it is filed under.
function titleReader(byRole, { rules, imports }) {
  const known = imports.all().flatMap((each) => each.rules.map(({ key }) => key));
  const titles = new Set(byRole.garbage.map(({ title }) => title));
  const split = categorySplitter([...titles], known);
  function titlesOf(title, role) {
    const key = nameKey(title);
    // A rule that was imported under the whole title stays the one for it.
    if (known.includes(key) || rules.get(importedId(role, key))) return [title];
    return role === 'garbage' ? split(title) : [dutyNamedBy(title) ?? title];
  }
  const remembered = remembering(titlesOf, IMPORT_LIMITS.events, String);
  return ({ title, isWhole, uid }, role) =>
    isRuleRole(role) && !isWhole && !exportedRole(uid) ? remembered(title, role) : [title];
}

async function byTitle(source, entries, { data, today }, progress) {
  const suggest = remembering(
    roleSuggester(source, entries),
    IMPORT_LIMITS.events,
    ({ title, context, isAside }) =>
      context || isAside ? [title, context, isAside].join('\n') : title,
  );
  const roles = [];
  const byRole = { garbage: [], [LEFT_OUT]: [] };
  function suggestFor(entry) {
    const suggested = exportedRole(entry.uid) ?? suggest(entry);
    // What format 1 made an event of stays one, or it would show twice.
    const wasEvent =
      suggested !== 'event' && formerEventOf({ ...entry, date: entry.dates?.[0] }, data);
    roles.push(wasEvent ? 'event' : suggested);
    byRole[roles.at(-1)]?.push(entry);
  }
  await progress.each(entries, suggestFor, 0.7);

  const titlesOf = titleReader(byRole, data);
  const calledOff = daysCalledOff(byRole[LEFT_OUT], today);
  const groups = new Map();
  function file(entry, index) {
    const role = roles[index];
    for (const title of titlesOf(entry, role)) {
      const name = nameKey(title);
      const key = `${entry.isBirth ? entry.dates[0].slice(5) : role} ${name}`;
      if (groups.has(key)) groups.get(key).entries.push(entry);
      else
        groups.set(key, {
          key,
          name,
          title,
          role,
          entries: [entry],
          calledOff: role === 'garbage' && calledOff(name),
        });
    }
  }
  await progress.each(entries, file, 0.3);
  return [...groups.values()];
}

function withRestShared(groups) {
  if (groups.length <= MOST_OWN_GROUPS || groups[0].role === 'birthday') return groups;
  const isNotable = (group) => ['holiday', 'workday'].includes(group.role) || sizeOf(group) > 1;
  const ranked = sortedBy(
    groups
      .filter((group) => !isRuleRole(group.role) && isNotable(group))
      .map((group) => [group, sizeOf(group)]),
    ([{ role }]) => ORDER.indexOf(role),
    ([, size]) => -size,
  );
  const own = new Set([
    ...groups.filter(({ role }) => isRuleRole(role)).slice(0, IMPORT_LIMITS.categories),
    ...ranked.slice(0, MOST_OWN_GROUPS).map(([group]) => group),
  ]);
  const rest = groupInto(
    groups.filter((group) => !own.has(group)),
    ({ role }) => (isRuleRole(role) ? null : role),
  );
  const shared = [...rest].map(([role, members]) => ({
    key: String(role),
    name: '',
    title: '',
    isShared: true,
    role,
    entries: members.flatMap(({ entries }) => entries),
  }));
  return [...own, ...shared];
}

export async function groupsOf(source, entries, state, progress) {
  const groups = await byTitle(source, entries, state, progress);
  const ofGarbage = groups
    .filter(({ role }) => role === 'garbage')
    .flatMap((group) => group.entries);
  const context = { data: state.data, garbageShare: ofGarbage.length / entries.length };
  await progress.each(groups, (group) => (group.role = secondThought(group, source, context)));
  const shown = [];
  for (const group of withRestShared(groups)) {
    const roles = rolesOf(group);
    const role = group.role === LEFT_OUT || roles.includes(group.role) ? group.role : null;
    shown.push({ ...group, roles, role, extent: await extentOf(group, state.today, progress) });
  }
  return sortedBy(shown, ({ role }) => ORDER.indexOf(role));
}
