import { shiftsOf, withOneShiftADay } from '../../../calendar/roster/shiftDays.js';
import { DAY_OFF_COLOUR } from '../../../calendar/roster/shiftSets.js';
import { ruleLabel, rulesOfKind } from '../../../calendar/rules/rules.js';
import { datesOf, hasDates } from '../../../calendar/schedule/recurrence.js';
import { exportedRole, recordExportedAs } from '../../../formats/export/ownExport.js';
import {
  outside,
  partsOf,
  scheduleOfParts,
  spanOf,
} from '../../../formats/schedules/scheduleParts.js';
import { namesDayOff, namesTurn } from '../../../formats/titles/dutyNames.js';
import { garbageTypeOf } from '../../../formats/titles/garbageNames.js';
import { nameKey, shortened } from '../../../formats/titles/names.js';
import { drop, put, putsOf } from '../../../store/changes.js';
import { withChanges } from '../../../store/data.js';
import { areUnique } from '../../../utils/collections.js';
import { localDate } from '../../../utils/dates.js';
import { nextPlace } from '../../roster/shifts.js';
import { appearanceOf, newRuleDraft } from '../../rules/ruleDrafts.js';
import { MAX_LABEL, MAX_MARK } from '../../rules/rules.js';
import { daysChanged } from './daysChanged.js';
import { ruleOfGroup, ruleOfSameType } from './matchingRules.js';
import { firstShare, nextShare, otherSharesIn, partsAfter } from './ruleShares.js';
import { shiftsAfterImport } from './settleShifts.js';

// A turn goes beside the day's shift. Our own export has a rota's with the name in brackets.
const isTurn = ({ title, entries }) =>
  namesTurn(title) || (exportedRole(entries[0].uid) && /[)）]$/.test(title));

function newRule({ group, role, file }, { data, isRoster, newId, createdAt }) {
  const { title, entries, name } = group;
  const { mark = '' } = entries[0];
  const isOff = namesDayOff(title);
  const isShift = role === 'duty' && isRoster && !isTurn(group);
  const draft = {
    ...newRuleDraft(role, data),
    garbageType: garbageTypeOf(title),
    label: shortened(title, MAX_LABEL),
    mark: shortened(mark, MAX_MARK),
    ...(isShift && { shift: { place: nextPlace(data), isOff } }),
    ...(isShift && isOff && { colour: DAY_OFF_COLOUR }),
  };
  const rule = {
    ...draft,
    ...appearanceOf(draft),
    id: newId(),
    schedule: scheduleOfParts(file),
    createdAt,
  };
  const share = { id: rule.id, key: name, given: rule.schedule, own: null, takesOver: false };
  return { rule, share, added: 1 };
}

function updatedRule({ group, file }, stored, context) {
  const before = context.replaced?.rules.find(({ id }) => id === stored.id);
  const { share, canTakeOver } = before
    ? { share: nextShare(before, file, group.name, context) }
    : firstShare(stored, file, group.name, context);
  const parts = partsAfter(stored, share, [before?.given, share.given], context);
  const schedule = scheduleOfParts(parts, stored.schedule);
  const was = ruleLabel(stored, context.t);
  const listed = daysChanged(was, stored.schedule, schedule, context);

  const isRenamed = before && before.key !== group.name && nameKey(stored.label) === before.key;
  const takesName = isRenamed || (stored.label === '' && listed.length > 0);
  const label = takesName ? shortened(group.title, MAX_LABEL) : stored.label;
  if (takesName && label !== was) listed.unshift({ type: 'renamed', title: label, was, dates: [] });
  return {
    rule: { ...stored, label, schedule },
    share,
    canTakeOver,
    listed,
    updated: Number(listed.length > 0),
  };
}

function planRule(wanted, taken, context) {
  const { group, role } = wanted;
  const { data, earlier, restores } = context;
  const original = recordExportedAs(group.entries[0].uid, data);
  if (original?.kind === role) return { rule: original };

  const rules = rulesOfKind(data, role).filter(({ id }) => !taken.includes(id));
  const stored = ruleOfGroup(group, rules, data) ?? ruleOfSameType(group, rules, context);
  if (stored) return updatedRule(wanted, stored, context);
  const share = earlier?.rules.find(({ id, key }) => key === group.name && !data.rules.get(id));
  return share && !restores ? { share, deleted: 1 } : newRule(wanted, context);
}

// Shifts that never share a day are a roster, or more of the user's.
function formRoster(wanted, data) {
  const shifts = wanted.filter(({ role, group }) => role === 'duty' && !isTurn(group));
  return (
    shifts.length + shiftsOf(data).length > 1 &&
    shifts.every(
      ({ group }) => group.role === 'duty' && group.entries.every(({ dates }) => dates),
    ) &&
    areUnique(shifts.flatMap(({ file }) => [...new Set(file.dates)]))
  );
}

// Each of `wanted` is `{ group, role, file }`, where `file` is the group's days as parts. Gives for
// each its `rule` and the import's `share` in it.
export async function planRules(wanted, context, progress) {
  const isRoster = formRoster(wanted, context.data);
  const now = Date.now();
  let { data } = context;
  const plans = [];
  for (const each of wanted) {
    // A day lists its items by age, so this keeps the order of the file.
    const createdAt = new Date(now + plans.length).toISOString();
    const taken = plans.map(({ rule }) => rule?.id);
    const plan = planRule(each, taken, { ...context, data, isRoster, createdAt });
    if (plan.added) data = withChanges(data, [put('rules', plan.rule)]);
    plans.push({ ...plan, schedule: scheduleOfParts(each.file) });
    await progress.advance(0);
  }
  return plans;
}

// Takes an import's days within `span` out of a rule. The rule goes too if imports made it and
// nothing is left. Gives the `rule` or its `removal`, and the `share` that remains.
export function withdrawShare(share, context) {
  const { data, span, t } = context;
  const stored = data.rules.get(share.id);
  if (!stored) return { listed: [] };
  const given = partsOf(share.given);
  const isWithoutPast =
    spanOf(given)?.from === null && localDate(new Date(stored.createdAt)) >= span.from && !span.to;
  const rest = outside(span, given);
  const left = spanOf(rest) && !isWithoutPast ? scheduleOfParts(rest) : null;

  const parts = partsAfter(stored, share, [share.given, left], context);
  const regular = scheduleOfParts({ ...parts, changes: [] });
  const hasDay = (schedule, date) => datesOf(schedule, date, date).length > 0;
  const changes = parts.changes.filter(
    ({ from }) => hasDay(regular, from) || !hasDay(share.given, from),
  );
  const schedule = scheduleOfParts({ ...parts, changes }, stored.schedule);
  const title = ruleLabel(stored, t);
  if (share.own === null && otherSharesIn(stored, context).length === 0 && !hasDates(schedule)) {
    return { removal: drop('rules', stored.id), listed: [{ type: 'removed', title, dates: [] }] };
  }
  const listed = daysChanged(title, stored.schedule, schedule, context);
  return { rule: { ...stored, schedule }, share: left && { ...share, given: left }, listed };
}

// The rules of the `plans`, with any shift of the roster that loses a day to them or gets one back.
export function withRosterKept(plans, context) {
  const { data, t } = context;
  const [rules, shares, removals] = ['rule', 'share', 'removal'].map((field) =>
    plans.flatMap((plan) => plan[field] ?? []),
  );
  if (shiftsOf(data).length === 0) return { rules, listed: [] };
  const entered = withOneShiftADay(data, rules);
  const after = withChanges(data, [...putsOf({ rules: entered }), ...removals]);
  const { rules: settled, spent } = shiftsAfterImport(shares, context, after);
  const final = [...new Map([...entered, ...settled].map((rule) => [rule.id, rule])).values()];
  const listed = final
    .filter((rule) => !rules.includes(rule))
    .flatMap((rule) => {
      const before = rules.find(({ id }) => id === rule.id) ?? data.rules.get(rule.id);
      return daysChanged(ruleLabel(rule, t), before.schedule, rule.schedule, context);
    });
  return { rules: final, listed, spent };
}
