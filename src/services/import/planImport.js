// Works out what an import would do, and changes nothing. A plan has:
//
//   items    For each group: its `role`, and how many records are `added`, `updated` or were `deleted`
//   listed   Each change to what is there: `{ type, title, dates }`, and what a field `was` and is `now`
//   rules    The rules to store
//   changes  What else is removed or called off
//   carried  What the import keeps from the edition before, beyond the dates that this one stands for

import { putsOf } from '../../store/changes.js';
import { withChanges } from '../../store/data.js';
import { sumOf } from '../../utils/collections.js';
import { translatorOf } from '../settings.js';
import { planCallOffs } from './callOffs.js';
import { partsOfGroup } from './fileSchedule.js';
import { mistakenHolidays } from './formerImports.js';
import { isRuleRole } from './groups.js';
import { liesIn, planRecords, thingsIn, withdrawRecords } from './planRecords.js';
import { planRules, withdrawShare, withRosterKept } from './planRules.js';
import { idsHeldBy, pairsOf, receiptsOf } from './receipts.js';
import { RECORD_ROLES } from './recordRoles.js';

const NO_EFFECT = { added: 0, updated: 0, deleted: 0, listed: [], claimed: [] };

// A preview keeps each part of its plan, so that a choice plans again only what it touches.
async function kept(results, key, work) {
  const name = JSON.stringify(key);
  if (!results.has(name)) results.set(name, await work());
  return results.get(name);
}

export const thingsOfGroup = (preview, group, role, state, progress) =>
  kept(preview.things, [group.key, role], () =>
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
  return { pairs, find: await finder(context, ({ id }) => !held.has(id), progress) };
}

async function itemsOf(preview, roles, context, progress) {
  const { groups, plans } = preview;
  if (!plans.has(context.data)) plans.set(context.data, new Map());
  const { replaces, span, restores, today } = context;
  const once = (key, work) =>
    kept(plans.get(context.data), [key, replaces, span, restores, today], work);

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

// What the earlier import brought and this file no longer has.
async function withdrawalsOf(items, { cancelledUids, keepsOtherRules }, context, progress) {
  const { data, earlier, replaced, span, receipts } = context;
  const claimed = new Set(items.flatMap((item) => item.claimed));
  const left = receipts.filter((receipt) => !claimed.has(receipt));
  const goes = (receipt) =>
    cancelledUids.has(receipt.uid) || (replaced && liesIn(span, receipt, earlier));
  const gone = [...left.filter(goes), ...context.mistaken];
  const others = gone.length > 0 ? data.imports.all().filter((each) => each !== earlier) : [];
  const sharedIds = await idsHeldBy(others, progress);
  const shares = (replaced?.rules ?? []).filter(
    ({ id }) => !items.some((item) => item.share?.id === id),
  );
  return {
    records: await withdrawRecords(gone, { data, sharedIds, keepsEdited: true }, progress),
    rules: shares.map((share) =>
      keepsOtherRules ? { share, listed: [] } : withdrawShare(share, context),
    ),
    receipts: replaced ? left.filter((receipt) => !goes(receipt)) : [],
  };
}

// `choices` are those that `previewImport` suggests, as the user has left them.
export async function planOf({ store, device }, preview, choices, progress) {
  const state = store.getState();
  const { roles, replaces, span, restores } = choices;
  const former = preview.earlier?.isFormer ? preview.earlier : undefined;
  const earlier = state.data.imports.get(preview.earlier?.id) ?? former;
  const context = {
    ...state,
    t: translatorOf(state),
    newId: () => device.newId(),
    groups: preview.groups,
    receipts: earlier ? await receiptsOf(earlier, progress) : [],
    mistaken: mistakenHolidays(preview, state.data),
    replaced: replaces ? earlier : undefined,
    earlier,
    replaces,
    span,
    restores,
  };
  const items = await itemsOf(preview, roles, context, progress);
  const withdrawn = await withdrawalsOf(items, preview, context, progress);
  const touched = [...items.filter(({ share }) => share), ...withdrawn.rules];
  const roster = withRosterKept(
    touched.flatMap(({ rule }) => rule ?? []),
    context,
  );

  const removals = [
    ...withdrawn.records.changes,
    ...withdrawn.rules.flatMap(({ removal }) => removal ?? []),
  ];
  const ofRules = [
    ...putsOf({ rules: roster.rules }),
    ...withdrawn.rules.flatMap(({ removal }) => removal ?? []),
  ];
  const left = withChanges(state.data, ofRules).rules.all();
  const calledOff = planCallOffs(preview, items, left, context);
  const shortened = withdrawn.rules.filter(({ rule, listed }) => rule && listed.length > 0);
  const totals = {
    added: sumOf(items, 'added'),
    updated: sumOf(items, 'updated') + shortened.length + calledOff.listed.length,
    removed: removals.length,
  };
  const additions = context.replaced
    ? items.flatMap(({ role, additions: things = [], rule, added }) =>
        rule && added
          ? { type: 'added', title: rule.label, dates: [] }
          : things.map(({ title, date }) => ({ type: 'added', role, title, dates: [date] })),
      )
    : [];
  return {
    items,
    totals,
    hasEffect: totals.added + totals.updated + totals.removed > 0,
    listed: [
      ...[withdrawn.records, ...withdrawn.rules, ...items, roster, calledOff].flatMap(
        ({ listed }) => listed,
      ),
      ...additions,
    ],
    replaced: context.replaced,
    rules: roster.rules,
    changes: [...putsOf({ rules: calledOff.rules, events: calledOff.events }), ...removals],
    carried: {
      receipts: withdrawn.receipts,
      shares: withdrawn.rules.flatMap(({ share }) => share ?? []),
    },
  };
}
