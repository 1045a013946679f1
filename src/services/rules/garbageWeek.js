// A town's leaflet as one draft: `{ notify, yearEndBreak }`, and a line under each type's name.
//
//   weekdays  None for a type that the town does not have
//   often     A name in PATTERNS below
//   nth       Which in the month, when `often` is 'chosen'

import { GARBAGE_TYPES } from '../../calendar/rules/garbageTypes.js';
import { rulesInForce, rulesOfKind } from '../../calendar/rules/rules.js';
import { firstWeekChoices } from '../../calendar/schedule/everyWeeks.js';
import { patternOfType } from '../../calendar/schedule/patterns.js';
import { scheduleOf } from '../../calendar/schedule/recurrence.js';
import { setting } from '../../store/changes.js';
import { isSame } from '../../utils/merging.js';
import { errorsOf, failure } from '../results.js';
import { keepingTurns } from '../rota/closedDays.js';
import { newRuleDraft } from './ruleDrafts.js';
import { ruleChanges } from './rules.js';

const inWeeksOfMonth =
  (preset) =>
  ({ weekdays, nth }) =>
    patternOfType('nthWeekday', { weekdays, nth: preset ?? nth });

const everyOtherWeek =
  (choice) =>
  ({ weekdays }, today) => {
    const pattern = { ...patternOfType('everyWeeks', { start: today, weeks: 2 }), weekdays };
    return { ...pattern, start: firstWeekChoices(pattern, today)[choice]?.date ?? today };
  };

const PATTERNS = {
  weekly: ({ weekdays }) => patternOfType('weekly', { weekdays }),
  firstAndThird: inWeeksOfMonth([1, 3]),
  secondAndFourth: inWeeksOfMonth([2, 4]),
  chosen: inWeeksOfMonth(null),
  fortnightly: everyOtherWeek(0),
  fortnightlyFromLater: everyOtherWeek(1),
};

export const HOW_OFTEN = Object.keys(PATTERNS);

export const patternOfLine = (line, today) => PATTERNS[line.often](line, today);

// A type that has a rule already is changed in the rule editor, which can keep its past.
export function typesWithoutRule(data, today) {
  const taken = rulesInForce(data, 'garbage', today).map(({ garbageType }) => garbageType);
  return Object.keys(GARBAGE_TYPES).filter((type) => !taken.includes(type));
}

export const newGarbageWeek = (data) => ({
  ...Object.fromEntries(
    Object.keys(GARBAGE_TYPES).map((type) => [type, { weekdays: [], often: 'weekly', nth: [] }]),
  ),
  notify: newRuleDraft('garbage', data).notify,
  yearEndBreak: data.settings.yearEndBreak,
});

// Makes an ordinary rule of each line that has a weekday. Gives `{ rules, undo }`.
export function saveGarbageWeek(app, draft) {
  const { data, today } = app.store.getState();
  const types = typesWithoutRule(data, today).filter((type) => draft[type].weekdays.length > 0);
  const changesBreak = !isSame(draft.yearEndBreak, data.settings.yearEndBreak);
  if (types.length === 0 && !changesBreak) return failure('garbageWeek.nothingChosen');

  // A type whose rule has ended has its past on the calendar already.
  const withPast = rulesOfKind(data, 'garbage').map(({ garbageType }) => garbageType);
  const now = Date.now();
  const plans = types.map((garbageType, index) =>
    ruleChanges(app, {
      ...newRuleDraft('garbage', data),
      garbageType,
      schedule: scheduleOf([patternOfLine(draft[garbageType], today)], {
        first: withPast.includes(garbageType) ? today : null,
      }),
      notify: draft.notify,
      // Rules are listed by age, and these should keep the leaflet's order.
      createdAt: new Date(now + index).toISOString(),
    }),
  );
  const errors = errorsOf(
    Object.fromEntries(types.map((type, index) => [type, plans[index].errors?.schedule])),
  );
  if (errors) return { errors };

  const changes = plans.flatMap((plan) => plan.changes);
  if (changesBreak)
    changes.push(...keepingTurns({ data, today }, [setting('yearEndBreak', draft.yearEndBreak)]));
  return { rules: plans.map(({ rule }) => rule), undo: app.store.commit(changes) };
}
