import { changeSetting } from '../../src/services/settings.js';
import { DUTY_ACTIONS } from './dutyActions.js';
import { EVENT_ACTIONS } from './eventActions.js';
import { someSetting } from './inputs.js';
import { LEAVE_ACTIONS } from './leaveActions.js';
import { PERSONAL_ACTIONS } from './personalActions.js';
import { RULE_ACTIONS } from './ruleActions.js';
import { WELCOME_ACTIONS } from './welcomeActions.js';

// Only the latest toast offers Undo.
function undo(world) {
  world.undo?.();
  world.undo = null;
}

// Each changes the data there and then, unless its input is refused. The number is its weight.
export const USER_ACTIONS = {
  ...RULE_ACTIONS,
  ...DUTY_ACTIONS,

  ...EVENT_ACTIONS,

  ...LEAVE_ACTIONS,

  ...PERSONAL_ACTIONS,

  changeSetting: [3, ({ app, dice }) => changeSetting(app, ...someSetting(dice))],
  ...WELCOME_ACTIONS,
  undo: [3, undo],
};
