import { GARBAGE_TYPES } from '../../src/calendar/rules/garbageTypes.js';
import {
  HOW_OFTEN,
  newGarbageWeek,
  saveGarbageWeek,
} from '../../src/services/rules/garbageWeek.js';
import { someNotify } from './inputs.js';

const someLine = (dice) => ({
  [dice.pick(Object.keys(GARBAGE_TYPES))]: {
    weekdays: [dice.between(0, 6)],
    often: dice.pick(HOW_OFTEN),
    nth: dice.pick([[], [2]]),
  },
});

const enterGarbageWeek = ({ app, dice, data }) =>
  saveGarbageWeek(app, {
    ...newGarbageWeek(data()),
    ...someLine(dice),
    ...someLine(dice),
    notify: someNotify(dice),
    yearEndBreak: dice.pick([null, { from: '12-31', to: '01-03' }]),
  });

export const WELCOME_ACTIONS = { enterGarbageWeek: [1, enterGarbageWeek] };
