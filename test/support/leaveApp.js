import { fiveDayGoals } from '../../src/calendar/leave/fiveDays.js';
import { accountOf, leaveBalance } from '../../src/calendar/leave/leaveBalance.js';
import { grantOrigin } from '../../src/calendar/leave/leaveGrants.js';
import { lengthText } from '../../src/calendar/leave/leaveText.js';
import { translatorFor } from '../../src/i18n/index.js';
import { setLeave } from '../../src/services/leave/leave.js';
import { grantDraft, grantsIn, saveGrant } from '../../src/services/leave/leaveGrants.js';
import { saveSetUp, setUpDraft } from '../../src/services/leave/leaveSetUp.js';
import { datesBetween } from '../../src/utils/dates.js';
import { restartTestApp, startTestApp } from './testApp.js';

export const lengthOf = (days, hours = 0) => ({ days, hours });

// An employee who does what the leave screens do, and reads what they show.
export async function startEmployee(today = '2027-01-07') {
  jest.useFakeTimers({ now: new Date(`${today}T10:00:00+09:00`) });
  const data = () => me.app.store.data();
  const me = {
    app: await startTestApp(),
    data,
    async restart() {
      me.app = await restartTestApp(me.app);
    },

    setUp: (answers) => saveSetUp(me.app, { ...setUpDraft(data().settings, today), ...answers }),
    saveGrant: (grant, fields) => saveGrant(me.app, { ...grantDraft(grant, today), ...fields }),
    takeDays: (from, to = from) =>
      datesBetween(from, to).forEach((date) => setLeave(me.app, date, 1)),
    takeHours: (date, hours) => setLeave(me.app, date, 0, hours),

    grants: (date = today) => grantsIn(data(), date),
    grantLines: (date) =>
      me.grants(date).map((each) => `${each.date} ${each.days} ${grantOrigin(each)}`),
    summary: (date = today) => leaveBalance(accountOf(data(), date), date),
    balance: (date, language) => lengthText(me.summary(date).balance, translatorFor(language)),
    goals: (date = today) =>
      fiveDayGoals(accountOf(data(), date), data().settings.hourlyLeave, date),
  };
  return me;
}
