import { isImportedId } from '../../../calendar/events/events.js';
import { partsOfGroup } from '../../../formats/schedules/fileSchedule.js';
import { translatorOf } from '../../settings.js';
import { idsHeldBy, pairsOf } from '../editions/receipts.js';
import { isRuleRole } from '../groups.js';
import { liesIn, planRecords, thingsIn } from './planRecords.js';
import { planRules } from './planRules.js';
import { RECORD_ROLES } from './recordRoles.js';

const NO_EFFECT = { added: 0, updated: 0, deleted: 0, listed: [], held: [] };

// A preview keeps each part of its plan, so that a choice plans again only what it touches.
export async function kept(results, key, work) {
  const name = JSON.stringify(key);
  if (!results.has(name)) results.set(name, await work());
  return results.get(name);
}

export const thingsOfGroup = (preview, group, role, state, progress) =>
  kept(preview.keptThings, [group.key, role], () =>
    thingsIn(
      group,
      role,
      { ...state, t: translatorOf(state), entryCount: preview.entryCount },
      progress,
    ),
  );

// Pairs every group's things, whatever its role for now, so that no choice of role undoes it.
async function matchesFor(role, preview, context, progress) {
  const { table, canMove, finder } = RECORD_ROLES[role];
  const { earlier, replaces, span } = context;
  const receipts = context.receipts.filter((receipt) => receipt.table === table);
  const things = [];
  for (const group of receipts.length > 0 ? preview.groups : []) {
    if (group.roles.includes(role))
      things.push(await thingsOfGroup(preview, group, role, context, progress));
  }
  const isReplaced = (receipt) => replaces && liesIn(span, receipt, earlier);
  const pairs = await pairsOf(things.flat(), receipts, { canMove, replaces: isReplaced }, progress);
  const held = await idsHeldBy(earlier ? [earlier] : [], progress);
  for (const { id } of context.mistaken) held.add(id);
  // A working day has no id to show that an import made it. Its receipts have its date there.
  const imported = await idsHeldBy(role === 'workday' ? context.data.imports.all() : [], progress);
  return {
    pairs,
    find: await finder(context, ({ id }) => !held.has(id), progress),
    isImported: ({ id, date }) => (id ? isImportedId(id) : imported.has(date)),
  };
}

export async function itemsOf(preview, roles, context, progress) {
  const { groups, keptPlans } = preview;
  if (!keptPlans.has(context.data)) keptPlans.set(context.data, new Map());
  const { replaces, span, restores, followsFile, today } = context;
  const once = (key, work) =>
    kept(keptPlans.get(context.data), [key, replaces, span, restores, followsFile, today], work);

  const roleOf = (group) => roles[group.key];
  const ofRules = groups.filter((group) => isRuleRole(roleOf(group)));
  async function planAllRules() {
    const wanted = [];
    for (const group of ofRules) {
      wanted.push({ group, role: roleOf(group), file: partsOfGroup(group, today) });
      await progress.advance(0);
    }
    return planRules(wanted, context, progress);
  }
  const ruleRoles = ofRules.map((group) => [group.key, roleOf(group)]);
  const rulePlans = await once(ruleRoles, planAllRules);

  async function recordPlan(group, role) {
    const things = await thingsOfGroup(preview, group, role, context, progress);
    const matches = await once(role, () => matchesFor(role, preview, context, progress));
    return planRecords(things, role, { ...context, ...matches }, progress);
  }
  const items = [];
  for (const group of groups) {
    const role = roleOf(group);
    const plan = RECORD_ROLES[role]
      ? await once([group.key, role], () => recordPlan(group, role))
      : rulePlans[ofRules.indexOf(group)];
    items.push({ ...NO_EFFECT, ...plan, group, role });
  }
  return items;
}
