import { agenda } from '../../src/calendar/agenda.js';
import { moveOccurrence, skipOccurrence } from '../../src/services/occurrences.js';
import * as rules from '../../src/services/rules.js';
import { changeSetting } from '../../src/services/settings.js';
import { addDays } from '../../src/utils/dates.js';
import { EVENT_ACTIONS } from './eventActions.js';
import {
  onOneOf,
  someDate,
  someNotify,
  someSchedule,
  someScope,
  someSetting,
  someText,
} from './inputs.js';
import { LEAVE_ACTIONS } from './leaveActions.js';
import { PERSONAL_ACTIONS } from './personalActions.js';
import { WELCOME_ACTIONS } from './welcomeActions.js';

const onOccurrence = (action) => (world) => {
  const from = someDate(world.dice);
  const items = agenda(world.data(), from, addDays(from, 6)).flatMap((day) => day.items);
  const item = world.dice.pick(items.filter(({ record }) => record.schedule));
  return item && action(world, item);
};

function saveRule({ app, dice }, rule) {
  const draft = rule ? rules.draftOfRule(rule) : rules.newRuleDraft(dice.pick(['garbage', 'duty']));
  const edits = { label: someText(dice), schedule: someSchedule(dice), notify: someNotify(dice) };
  return rules.saveRule(app, { ...draft, ...edits }, someScope(dice));
}

// Only the latest toast offers Undo.
function undo(world) {
  world.undo?.();
  world.undo = null;
}

// Each changes the data there and then, unless its input is refused. The number is its weight.
export const USER_ACTIONS = {
  addRule: [3, saveRule],
  editRule: [2, onOneOf('rules', saveRule)],
  stampRule: [
    2,
    onOneOf('rules', ({ app, dice }, { id }) => rules.toggleRuleDate(app, id, someDate(dice))),
  ],
  deleteRule: [1, onOneOf('rules', ({ app }, { id }) => rules.deleteRule(app, id))],
  skipOnce: [1, onOccurrence(({ app }, item) => skipOccurrence(app, item))],
  moveOnce: [1, onOccurrence(({ app, dice }, item) => moveOccurrence(app, item, someDate(dice)))],

  ...EVENT_ACTIONS,

  ...LEAVE_ACTIONS,

  ...PERSONAL_ACTIONS,

  changeSetting: [3, ({ app, dice }) => changeSetting(app, ...someSetting(dice))],
  ...WELCOME_ACTIONS,
  undo: [3, undo],
};
