// Works out what an import would do, and changes nothing. A plan has:
//
//   items    For each group: its `role`, and how many records are `added`, `updated` or were `deleted`
//   listed   Each change to what is there: `{ type, title, dates }`, and what a field `was` and is `now`
//   rules    The rules to store
//   changes  What else is removed or called off
//   carried  What the import remembers besides its items' own: the UIDs of its rules' days, the
//            user's shifts on them, and what the edition before had beyond the dates of this one
//
// It `hasDoubts` where format 1 left something that either the user or an earlier edition made.

import { putsOf } from '../../../store/changes.js';
import { withChanges } from '../../../store/data.js';
import { sumOf } from '../../../utils/collections.js';
import { translatorOf } from '../../settings.js';
import { formerHolidays } from '../editions/formerHolidays.js';
import { idsHeldBy, receiptsOf } from '../editions/receipts.js';
import { isRuleRole } from '../groups.js';
import { planCallOffs } from './callOffs.js';
import { isOwnShift, withOwnShiftsNoted } from './displacedShifts.js';
import { itemsOf, kept } from './planItems.js';
import { liesIn, withdrawRecords } from './planRecords.js';
import { withdrawShare, withRosterKept } from './planRules.js';
import { daysByUid, planResentDays } from './resentDays.js';

// What the earlier import brought and this file no longer has.
async function withdrawalsOf(items, { cancelledUids, keepsOtherRules }, context, progress) {
  const { data, earlier, replaced, span, receipts } = context;
  const heldIds = new Set(items.flatMap(({ held }) => held.map(({ id }) => id)));
  const left = receipts.filter(({ id }) => !heldIds.has(id));
  const goes = (receipt) =>
    !isOwnShift(receipt) &&
    (cancelledUids.has(receipt.uid) || (replaced && liesIn(span, receipt, earlier)));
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

const additionsIn = (items) =>
  items.flatMap(({ role, additions = [], rule, added }) =>
    rule && added
      ? { type: 'added', title: rule.label, dates: [] }
      : additions.map(({ title, date }) => ({ type: 'added', role, title, dates: [date] })),
  );

// Days that were sent again leave first, and the rest is planned on the `data` that remains.
async function resentIn(preview, { roles, replaces, span }, state, progress) {
  const groups = preview.groups.filter(({ key }) => isRuleRole(roles[key]));
  const sent = await kept(preview.keptThings, { days: groups.map(({ key }) => key) }, () =>
    daysByUid(groups, progress),
  );
  const isReplaced = (record, receipt) =>
    replaces && record.id === preview.earlier?.id && liesIn(span, receipt, record);
  const { listed, ...records } = await planResentDays(sent, isReplaced, state, progress);
  const data = records.imports.length > 0 ? withChanges(state.data, putsOf(records)) : state.data;
  return { things: [...sent.values()].flat(), imports: records.imports, listed, data };
}

async function contextOf(preview, choices, state, progress) {
  const { replaces, roles } = choices;
  const followsFile = replaces && choices.followsFile;
  const former = preview.earlier?.isFormer
    ? (followsFile && preview.unedited) || preview.earlier
    : undefined;
  const earlier = state.data.imports.get(preview.earlier?.id) ?? former;
  const { wrong, doubtful } = formerHolidays(preview, roles, state);
  return {
    ...state,
    ...choices,
    groups: preview.groups,
    earlier,
    replaced: replaces ? earlier : undefined,
    receipts: earlier ? await receiptsOf(earlier, progress) : [],
    mistaken: followsFile ? [...wrong, ...doubtful] : wrong,
    hasDoubts: replaces && (Boolean(preview.unedited) || doubtful.length > 0),
  };
}

// `choices` are those that `previewImport` suggests, as the user has left them.
export async function planOf({ store, device }, preview, choices, progress) {
  const state = {
    ...store.getState(),
    t: translatorOf(store.getState()),
    newId: () => device.newId(),
  };
  const { data, ...resent } = await resentIn(preview, choices, state, progress);
  const context = await contextOf(preview, choices, { ...state, data }, progress);
  const { replaced, hasDoubts } = context;
  const items = await itemsOf(preview, choices.roles, context, progress);
  const withdrawn = await withdrawalsOf(items, preview, context, progress);
  const touched = [...items.filter(({ share }) => share), ...withdrawn.rules];
  await progress.beforeLongStep();
  const roster = withRosterKept(touched, context);
  const dropped = withdrawn.rules.flatMap(({ removal }) => removal ?? []);
  const left = withChanges(data, [...putsOf({ rules: roster.rules }), ...dropped]);
  const calledOff = planCallOffs(preview, items, left.rules.all(), context);
  const { rules } = withChanges(left, putsOf({ rules: calledOff.rules }));

  const removals = [...withdrawn.records.changes, ...dropped];
  const isCounted = ({ title }) => touched.some(({ listed }) => listed.at(-1)?.title === title);
  const shortened = [
    ...withdrawn.rules.filter(({ rule, listed }) => rule && listed.length > 0),
    ...new Set(
      [...resent.listed, ...roster.listed]
        .filter((line) => !isCounted(line))
        .map(({ title }) => title),
    ),
    ...calledOff.listed,
  ];
  const totals = {
    added: sumOf(items, 'added'),
    updated: sumOf(items, 'updated') + shortened.length,
    removed: removals.length,
  };
  const parts = [resent, withdrawn.records, ...withdrawn.rules, ...items, roster, calledOff];
  const shares = new Map(items.map(({ group, share }) => [group, share]));
  const ofDays = resent.things
    .filter(({ group }) => shares.get(group))
    .map(({ group, print }) => ({ table: 'rules', id: shares.get(group).id, ...print }));
  const spent = new Set(roster.spent);
  const receipts = [...withdrawn.receipts.filter((receipt) => !spent.has(receipt)), ...ofDays];
  return {
    items,
    totals,
    replaced,
    hasDoubts,
    hasEffect: totals.added + totals.updated + totals.removed > 0,
    listed: [...parts.flatMap(({ listed }) => listed), ...(replaced ? additionsIn(items) : [])],
    rules: rules.all().filter((rule) => rule !== state.data.rules.get(rule.id)),
    changes: [...putsOf({ imports: resent.imports, events: calledOff.events }), ...removals],
    carried: {
      receipts: withOwnShiftsNoted(receipts, items, state.data),
      shares: withdrawn.rules.flatMap(({ share }) => share ?? []),
    },
  };
}
