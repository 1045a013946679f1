// A rota's draft is a duty's, with these beside its `rota`:
//
//   names       The list as it was typed
//   changes     How often the turn passes on, and `weekday` for when a weekly one does
//   next        Whose turn the user says is next. Null leaves it as it falls
//   isEveryDay  True while a new rota's schedule says no more than that

import { orderOf } from '../../calendar/rota/lineups.js';
import { nameAfterEdit, readNames } from '../../calendar/rota/names.js';
import { lineupInUse } from '../../calendar/rota/turns.js';
import { patternOfType } from '../../calendar/schedule/patterns.js';
import { withPeriod } from '../../calendar/schedule/scheduleDraft.js';
import { range } from '../../utils/collections.js';
import { MONDAY } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { draftOfRule, newRuleDraft } from '../rules/ruleDrafts.js';

const EVERY_DAY = [patternOfType('weekly', { weekdays: range(0, 6) })];

export function withEveryDay(draft, isEveryDay) {
  const patterns = isEveryDay ? EVERY_DAY : [patternOfType('weekly')];
  return {
    ...draft,
    isEveryDay,
    schedule: withPeriod(draft.schedule, { patterns, onHolidays: 'keep' }),
  };
}

export const newRotaDraft = (data) => ({
  ...withEveryDay(newRuleDraft('duty', data), true),
  rota: { lineups: [], ownName: '', remindsOfAll: false, pausesAtYearEnd: false },
  names: '',
  changes: 'week',
  weekday: MONDAY,
  next: null,
});

export function draftOfRota(rule, today) {
  const order = orderOf(lineupInUse(rule.rota, today));
  return {
    ...draftOfRule(rule, today),
    ...order,
    names: order.names.join('\n'),
    next: null,
    isEveryDay: false,
  };
}

// A new rota that passes on each time is usually for collection days, which stop at New Year.
export function withPace(draft, changes) {
  if (draft.id || changes === draft.changes) return { ...draft, changes };
  const isEachTime = changes === 'occurrence';
  return {
    ...(isEachTime && draft.isEveryDay ? withEveryDay(draft, false) : draft),
    changes,
    rota: { ...draft.rota, pausesAtYearEnd: isEachTime },
  };
}

// The own name follows one that is typed over it, unless that only takes its place on a later date.
function ownNameOf({ rota: { lineups, ownName }, schedule: { scope, since } }, names, today) {
  const isKnown = lineups.some((lineup) => lineup.names.includes(ownName));
  if (isKnown && scope === 'fromDate' && since > today) return ownName;
  return nameAfterEdit(ownName, names.before, names.after) ?? (isKnown ? ownName : '');
}

// What the draft says of the turns.
export function choicesOf(draft, today) {
  const { rota, next } = draft;
  const order = { ...orderOf(draft), names: readNames(draft.names) };
  const opened = draft.id ? orderOf(lineupInUse(rota, today)) : order;
  return {
    order,
    opened,
    next: order.names.includes(next) ? next : null,
    ownName: ownNameOf(draft, { before: opened.names, after: order.names }, today),
    changesOrder: !isSame(order, opened),
  };
}

export const changesTurns = ({ changesOrder, next }) => changesOrder || next !== null;
