import { closuresFor } from '../../calendar/holidays/holidays.js';
import { datesSetByHand } from '../../calendar/schedule/dateLists.js';
import { hasDates, isOver } from '../../calendar/schedule/recurrence.js';
import { withToggled } from '../../calendar/schedule/scheduleExceptions.js';
import { splitSchedule } from '../../calendar/schedule/splitSchedule.js';
import { isRunning, timelineOf } from '../../calendar/schedule/timeline.js';
import { put, putsOf } from '../../store/changes.js';
import { addDays } from '../../utils/dates.js';
import { stepsAfter } from '../../utils/steps.js';
import { dropIfStored } from '../commits.js';
import { errorsOf, textProblem } from '../results.js';
import { recordsWithDays, settleSchedule } from '../schedule/schedules.js';
import { appearanceOf, isRenamed } from './ruleDrafts.js';

export const MAX_LABEL = 60;
export const MAX_MARK = 2;

// The rule's schedule `before` a date and `after` it, or null when it has no day before.
function partedAt(data, rule, date) {
  const closures = closuresFor(data, rule.kind, rule);
  const parts = splitSchedule(rule.schedule, date, closures);
  return hasDates(parts.before, closures) ? { ...parts, closures } : null;
}

export const hasPast = ({ data, today }, rule) => partedAt(data, rule, today) !== null;

// A shift that has ended gives up its key, and its past days stay shifts.
const ended = (rule, schedule) => ({
  ...rule,
  schedule,
  shift: rule.shift && { ...rule.shift, place: null },
});

// The rules to store for one that is renamed. Its days before `since` stay under the old name, as a
// rule of their own that has ended.
export function renamedFrom({ store, device }, stored, rule, since) {
  const parts = since && partedAt(store.data(), { ...stored, schedule: rule.schedule }, since);
  if (!parts) return [rule];
  return [
    { ...rule, schedule: parts.after },
    { ...ended(stored, parts.before), id: device.newId(), notify: rule.notify },
  ];
}

// What saving would do, as `{ errors }` or `{ rule, since, isGuess, changes }`.
// With `asksScope`, something else changes too that applies from the schedule's chosen date.
export function ruleChanges(app, draft, { asksScope = false } = {}) {
  const stored = app.store.data().rules.get(draft.id);
  const appearance = appearanceOf(draft);
  const renames = isRenamed(stored, draft);
  const { schedule, since, isGuess, error } = settleSchedule(app, {
    kind: draft.kind,
    record: draft,
    stored: stored?.schedule,
    edited: draft.schedule,
    renames: renames || asksScope,
  });
  const errors = errorsOf({
    label: textProblem(appearance.label, { max: MAX_LABEL }),
    mark: textProblem(appearance.mark, { max: MAX_MARK }),
    schedule: error,
  });
  if (errors) return { errors };

  const { id = app.device.newId(), createdAt = new Date().toISOString() } = draft;
  const whole = { ...draft, ...appearance, id, note: draft.note.trim(), schedule, createdAt };
  const rules = renames ? renamedFrom(app, stored, whole, since) : [whole];
  return { rule: rules[0], since, isGuess, changes: putsOf({ rules }) };
}

export function saveRule(app, draft) {
  const { errors, rule, changes } = ruleChanges(app, draft);
  return errors ? { errors } : { rule, undo: app.store.commit(changes) };
}

export const deleteRule = ({ store }, id) => dropIfStored(store, 'rules', id);

// The rule's `schedule` if it ended today, the days set by hand that would be `lost`, and the start
// of any `coming` period, which goes too. Null when it has no past to keep, or has ended already.
export function endingOf({ data, today }, id) {
  const rule = data.rules.get(id);
  const tomorrow = addDays(today, 1);
  const parts = rule && !isOver(rule.schedule, tomorrow) && partedAt(data, rule, tomorrow);
  if (!parts) return null;
  return {
    schedule: parts.before,
    lost: datesSetByHand(parts.after, parts.closures).sort(),
    coming: stepsAfter(timelineOf(rule.schedule), today).find(isRunning)?.from,
  };
}

export function endRule({ store }, id) {
  const ending = endingOf(store.getState(), id);
  if (!ending) return {};
  const rule = ended(store.data().rules.get(id), ending.schedule);
  return { undo: store.commit([put('rules', rule)]) };
}

export function toggleRuleDate(app, ruleId, date) {
  const data = app.store.data();
  const rule = data.rules.get(ruleId);
  if (!rule) return {};
  const schedule = withToggled(rule.schedule, date, closuresFor(data, rule.kind, rule));
  const rules = recordsWithDays(app.store.getState(), rule, schedule);
  return { undo: app.store.commit(putsOf({ rules })) };
}
