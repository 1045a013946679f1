import { companyBreaksIn } from '../../src/calendar/holidays/companyBreaks.js';
import { OTHER_TYPES } from '../../src/calendar/leave/leave.js';
import * as company from '../../src/services/holidays/companyHolidays.js';
import { setLeave, setLeaveNote, setOtherDayOff } from '../../src/services/leave/leave.js';
import { setAllowance } from '../../src/services/leave/leaveAllowance.js';
import { grantDraft, grantsIn, saveGrant } from '../../src/services/leave/leaveGrants.js';
import { saveSetUp, setUpDraft } from '../../src/services/leave/leaveSetUp.js';
import { addDays, localDate, yearOf } from '../../src/utils/dates.js';
import { onOneOf, someDate, someText } from './inputs.js';

const takeTimeOff = ({ app, dice }, { date } = { date: someDate(dice) }) =>
  dice.chance(0.3)
    ? setOtherDayOff(app, date, { type: dice.pick(OTHER_TYPES), amount: dice.pick([0.5, 1]) })
    : setLeave(app, date, dice.pick([0, 0.5, 1]), dice.pick([0, 0, 3]));

function setUpLeave({ app, dice, data }) {
  const today = localDate();
  const grant = dice.pick(grantsIn(data(), today) ?? []);
  if (grant && dice.chance(0.5)) return saveGrant(app, { ...grantDraft(grant, today), days: '15' });
  return saveSetUp(app, {
    ...setUpDraft(data().settings, today),
    tracksGrants: dice.chance(0.8),
    hiredOn: dice.pick(['2021-04-01', '2025-04-01']),
    commonDate: dice.pick([null, '04-01']),
    byHour: dice.chance(0.5),
    dayHours: dice.pick(['6', '7.5']),
    offersOtherDaysOff: dice.chance(0.5),
  });
}

function saveBreak({ app, dice, data }) {
  const from = someDate(dice);
  const { breaks } = companyBreaksIn(data(), yearOf(from));
  const replacing = dice.chance(0.3) ? dice.pick(breaks) : undefined;
  const draft = {
    from,
    to: addDays(from, dice.between(0, 4)),
    name: someText(dice),
    isWorking: replacing?.isWorking ?? dice.chance(0.2),
    isYearly: dice.chance(0.3),
  };
  return company.saveCompanyBreak(app, draft, { replacing });
}

export const LEAVE_ACTIONS = {
  setLeave: [1, takeTimeOff],
  noteLeave: [
    1,
    onOneOf('leave', ({ app, dice }, { date }) => setLeaveNote(app, date, someText(dice))),
  ],
  changeLeave: [1, onOneOf('leave', takeTimeOff)],
  setAllowance: [
    1,
    ({ app, dice }) => setAllowance(app, yearOf(someDate(dice)), `${dice.between(5, 40)}`),
  ],
  setUpLeave: [1, setUpLeave],
  addCompanyHolidays: [2, saveBreak],
  deleteCompanyHoliday: [
    2,
    onOneOf('companyHolidays', ({ app }, { date }) => company.toggleCompanyHoliday(app, date)),
  ],
};
