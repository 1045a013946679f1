import { namesGarbage } from '../../formats/garbageTable/garbageNames.js';
import { groupInto, sortedBy } from '../../utils/collections.js';
import { nameKey, SHARED_KEY } from './names.js';
import { exportedRole } from './ownExport.js';

// Further titles share a group, which keeps the preview and the list of event types short.
const MOST_OWN_GROUPS = 30;
// Joining repeats into one rule takes time in the square of their number.
const MOST_JOINED_REPEATS = 200;

const DUTY =
  /(当番|[当宿日]直|[夜日]勤|[早遅中]番|準夜|シフト|\bduty|\bshift|\bon.?call)[ \dA-Z]{0,2}$/i;
const COMPANY_HOLIDAY =
  /^(会社|全社|一斉|指定|[夏冬][季期]|年末|年始|年末年始|お?盆|GW)の?休(日|暇|業日?)$|^(休業日|休日|年末年始|お?盆休み|創[立業]記念日)$|自設定|self-set|company holiday|office closed/i;

function roleOfTitle(title) {
  if (DUTY.test(title)) return 'duty';
  if (namesGarbage(title)) return 'garbage';
  return COMPANY_HOLIDAY.test(title) ? 'holiday' : 'event';
}

const suggestedRole = ({ uid, title }) => exportedRole(uid) ?? roleOfTitle(title);

const sizeOf = ({ entries }) => entries.reduce((sum, entry) => sum + (entry.dates?.length ?? 1), 0);
const goesOn = ({ entries }) => entries.some(({ schedule }) => schedule?.last === null);

const isOneOff = ({ role, entries: [entry, ...others] }) =>
  role === 'event' && others.length === 0 && !entry.schedule && !entry.isListed;

const byTitle = (entries, roleOf) =>
  [...groupInto(entries, ({ title }) => nameKey(title))].map(([key, members]) => ({
    key,
    title: members[0].title,
    role: roleOf(members[0]),
    entries: members,
  }));

function withRestShared(groups, role) {
  const candidates = groups.filter((group) => group.title !== '' && !isOneOff(group));
  const ranked = sortedBy(
    candidates.map((group) => ({ group, size: sizeOf(group), hasEnded: !goesOn(group) })),
    ({ group }) => group.role === 'event',
    ({ hasEnded }) => hasEnded,
    ({ size }) => -size,
  );
  const own = new Set(ranked.slice(0, MOST_OWN_GROUPS).map(({ group }) => group));
  const entries = groups.filter((group) => !own.has(group)).flatMap((group) => group.entries);
  const shared = { key: SHARED_KEY, title: '', isShared: true, role, entries };
  const inOrder = role === 'holiday' ? groups.filter((group) => own.has(group)) : [...own];
  return entries.length > 0 ? [...inOrder, shared] : inOrder;
}

function rolesInCalendar({ isShared, entries }) {
  if (entries.filter(({ schedule }) => schedule).length > MOST_JOINED_REPEATS) return ['event'];
  return isShared ? ['event', 'holiday'] : ['garbage', 'duty', 'event', 'holiday'];
}

// A group is `{ key, title, entries, isShared }`, the `roles` that it can take, and the `role`
// that its title suggests.
export function groupsOf(kind, entries) {
  if (kind === 'calendar') {
    return withRestShared(byTitle(entries, suggestedRole), 'event').map((group) => {
      const roles = rolesInCalendar(group);
      return { ...group, roles, role: roles.includes(group.role) ? group.role : 'event' };
    });
  }
  const role = kind === 'garbageTable' ? 'garbage' : 'holiday';
  const groups = byTitle(entries, () => role);
  return (role === 'holiday' ? withRestShared(groups, role) : groups).map((group) => ({
    ...group,
    roles: [role],
  }));
}
