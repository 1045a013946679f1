import { GARBAGE_TYPES } from '../calendar/garbageTypes.js';
import { closuresFor } from '../calendar/holidays/holidays.js';
import { NO_REMINDER } from '../calendar/notify.js';
import { patternOfType } from '../calendar/schedule/patterns.js';
import { scheduleOf } from '../calendar/schedule/recurrence.js';
import { editableSchedule } from '../calendar/schedule/scheduleEdits.js';
import { withToggled } from '../calendar/schedule/scheduleExceptions.js';
import { drop, put } from '../store/changes.js';
import { scheduleProblem, settleSchedule } from './schedules.js';
import { errorsOf, textProblem } from './results.js';

export const MAX_LABEL = 60;
const MAX_MARK = 2;

const usualColour = ({ kind, garbageType }) =>
  kind === 'duty' ? 'ink' : GARBAGE_TYPES[garbageType].colour;

// A draft keeps the fields of both kinds, and its null colour follows the type.
export const newRuleDraft = (kind) => ({
  kind,
  garbageType: 'burnable',
  label: '',
  mark: '',
  note: '',
  colour: null,
  rota: null,
  shift: null,
  schedule: scheduleOf([patternOfType(kind === 'duty' ? 'dates' : 'weekly')]),
  notify: NO_REMINDER,
});

export const draftOfRule = (rule, today) => ({
  ...rule,
  garbageType: rule.garbageType ?? 'burnable',
  colour: rule.colour === usualColour(rule) ? null : rule.colour,
  schedule: editableSchedule(rule.schedule, today),
});

// How the draft's rule is named and drawn.
export const appearanceOf = (draft) => ({
  kind: draft.kind,
  garbageType: draft.kind === 'garbage' ? draft.garbageType : null,
  label: draft.label.trim(),
  mark: draft.kind === 'duty' ? draft.mark.trim() : '',
  colour: draft.colour ?? usualColour(draft),
});

export function saveRule(app, draft, scope) {
  const appearance = appearanceOf(draft);
  const errors = errorsOf({
    // A roster's days can be stamped on Month later.
    schedule: scheduleProblem(draft.schedule, { allowsNoDates: draft.kind === 'duty' }),
    label: textProblem(appearance.label, { max: MAX_LABEL }),
    mark: textProblem(appearance.mark, { max: MAX_MARK }),
  });
  if (errors) return { errors };

  const { id = app.device.newId(), createdAt = new Date().toISOString(), kind, notify } = draft;
  const stored = app.store.data().rules.get(id)?.schedule;
  const { schedule, needsScope } = settleSchedule(app, {
    kind,
    stored,
    edited: draft.schedule,
    scope,
  });
  if (needsScope) return { needsScope };

  const { rota, shift } = draft;
  const note = draft.note.trim();
  const rule = { id, ...appearance, note, schedule, notify, rota, shift, createdAt };
  app.store.commit([put('rules', rule)]);
  return { rule };
}

export const deleteRule = ({ store }, id) =>
  store.data().rules.get(id) ? { undo: store.commit([drop('rules', id)]) } : {};

export function toggleRuleDate(app, ruleId, date) {
  const data = app.store.data();
  const rule = data.rules.get(ruleId);
  if (!rule) return {};
  const schedule = withToggled(rule.schedule, date, closuresFor(data, rule.kind));
  return { undo: app.store.commit([put('rules', { ...rule, schedule })]) };
}
