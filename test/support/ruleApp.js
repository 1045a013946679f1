import { closuresFor } from '../../src/calendar/holidays/holidays.js';
import { occurrences } from '../../src/calendar/schedule/recurrence.js';
import { drop } from '../../src/store/changes.js';
import { dayOf } from '../../src/utils/dates.js';
import { aDuty, changesOf } from './records.js';
import { startTestApp } from './testApp.js';

// A running app, and a handle on the one duty that a test works with.
export async function startRuleApp(today) {
  const app = await startTestApp();
  app.store.setState({ today });
  const { data, commit } = app.store;

  const duty = {
    id: 'duty',
    record: () => data().rules.get(duty.id),
    set(schedule, closures) {
      commit(
        data()
          .companyHolidays.all()
          .map(({ id }) => drop('companyHolidays', id)),
      );
      commit(changesOf({ rules: [aDuty({ id: duty.id, schedule })], ...closures }));
      return duty.record();
    },
    dates: (from, to) =>
      occurrences(duty.record().schedule, from, to, closuresFor(data(), 'duty')).map(
        ({ date }) => date,
      ),
    januaryDays: () => duty.dates('2027-01-01', '2027-01-31').map(dayOf),
  };
  return { app, duty };
}
