import { shiftsOf } from '../../src/calendar/roster/shiftDays.js';
import { SHIFT_SETS } from '../../src/calendar/roster/shiftSets.js';
import { translatorFor } from '../../src/i18n/index.js';
import { enterLeave, enterShift } from '../../src/services/roster/entry.js';
import { saveRotation } from '../../src/services/roster/rotation.js';
import { createRoster, draftOfShift, saveShift } from '../../src/services/roster/shifts.js';
import { giveTurn, swapTurns } from '../../src/services/rota/handovers.js';
import { saveRota } from '../../src/services/rota/rota.js';
import { draftOfRota, newRotaDraft } from '../../src/services/rota/rotaDraft.js';
import { ROTA_CHANGES } from '../../src/store/schemas/rules.js';
import { localDate } from '../../src/utils/dates.js';
import { someDate, someNotify, someText } from './inputs.js';

function editRota({ app, dice, data }, rule) {
  const draft = rule ? draftOfRota(rule, localDate()) : newRotaDraft(data());
  return saveRota(app, {
    ...draft,
    names: `Sato\nSuzuki\n${someText(dice)}`,
    changes: dice.pick(ROTA_CHANGES),
    notify: someNotify(dice),
    rota: { ...draft.rota, ownName: dice.pick(['', 'Sato']), pausesAtYearEnd: dice.chance(0.5) },
  });
}

const ON_A_ROTA = [
  editRota,
  ({ app, dice }, { id }) => swapTurns(app, id, someDate(dice), someDate(dice)),
  ({ app, dice }, { id }) => giveTurn(app, id, someDate(dice), someText(dice)),
];

function changeRota(world) {
  const rule = world.dice.pick(
    world
      .data()
      .rules.all()
      .filter(({ rota }) => rota),
  );
  return rule ? world.dice.pick(ON_A_ROTA)(world, rule) : editRota(world);
}

const ON_A_SHIFT = [
  ({ app, dice }, { id }) => enterShift(app, someDate(dice), id),
  ({ app, dice }) => enterLeave(app, someDate(dice)),
  ({ app, dice }, { id }) =>
    saveRotation(
      app,
      { start: someDate(dice), sequence: [id, null, null] },
      dice.pick(['keep', 'replace']),
    ),
  ({ app, dice }, rule) =>
    saveShift(app, { ...draftOfShift(rule), notify: someNotify(dice), isOff: dice.chance(0.3) }),
];

function changeRoster(world) {
  const { app, dice, data } = world;
  const shift = dice.pick(shiftsOf(data()));
  return shift
    ? dice.pick(ON_A_SHIFT)(world, shift)
    : createRoster(app, dice.pick(SHIFT_SETS), translatorFor('ja'));
}

export const DUTY_ACTIONS = { changeRota: [2, changeRota], changeRoster: [2, changeRoster] };
