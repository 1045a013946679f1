import { leastUsedColour, markOf } from '../../calendar/automaticLook.js';
import { NO_REMINDER } from '../../calendar/reminders/notify.js';
import { GARBAGE_TYPES } from '../../calendar/rules/garbageTypes.js';
import { rulesOfKind } from '../../calendar/rules/rules.js';
import { patternOfType } from '../../calendar/schedule/patterns.js';
import { scheduleOf } from '../../calendar/schedule/recurrence.js';
import { draftOfSchedule } from '../../calendar/schedule/scheduleDraft.js';
import { EMPTY_DATA } from '../../store/data.js';
import { sortedBy } from '../../utils/collections.js';
import { isSame } from '../../utils/merging.js';

const EVENING_BEFORE = { dayBefore: '20:00', sameDay: null };

// What a day of the rule is called. A change to any of these may leave the past as it was.
const NAMING = ['kind', 'garbageType', 'label'];

const usualColour = ({ kind, garbageType }) =>
  kind === 'duty' ? 'ink' : GARBAGE_TYPES[garbageType].colour;

export const usualGarbageReminder = (data) =>
  sortedBy(rulesOfKind(data, 'garbage'), (rule) => rule.createdAt).at(-1)?.notify ?? EVENING_BEFORE;

// A draft keeps the fields of both kinds, and its null colour follows the type.
export const newRuleDraft = (kind, data = EMPTY_DATA) => ({
  kind,
  garbageType: 'burnable',
  label: '',
  mark: '',
  note: '',
  colour: kind === 'duty' ? leastUsedColour(data) : null,
  rota: null,
  shift: null,
  schedule: scheduleOf([patternOfType(kind === 'duty' ? 'dates' : 'weekly')]),
  notify: kind === 'duty' ? NO_REMINDER : usualGarbageReminder(data),
});

// A draft's empty mark follows its name.
export const chosenMark = ({ label, mark }) => (mark === markOf({ name: label }) ? '' : mark);

export const draftOfRule = (rule, today) => ({
  ...rule,
  mark: chosenMark(rule),
  garbageType: rule.garbageType ?? 'burnable',
  colour: rule.colour === usualColour(rule) ? null : rule.colour,
  schedule: draftOfSchedule(rule.schedule, today),
});

// A new rule's colour and reminder follow its kind until the user has chosen them.
export function withKind(draft, kind, data) {
  if (draft.id) return { ...draft, kind };
  const [was, fresh] = [draft.kind, kind].map((each) => newRuleDraft(each, data));
  const following = (field) => (isSame(draft[field], was[field]) ? fresh : draft)[field];
  return { ...draft, kind, colour: following('colour'), notify: following('notify') };
}

// How the draft's rule is named and drawn.
export const appearanceOf = (draft) => ({
  kind: draft.kind,
  garbageType: draft.kind === 'garbage' ? draft.garbageType : null,
  label: draft.label.trim(),
  mark: draft.kind === 'duty' ? markOf({ name: draft.label, mark: draft.mark }) : '',
  colour: draft.colour ?? usualColour(draft),
});

export function isRenamed(stored, draft) {
  const appearance = appearanceOf(draft);
  return Boolean(stored) && NAMING.some((field) => stored[field] !== appearance[field]);
}
