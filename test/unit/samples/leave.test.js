import { setLeave } from '../../../src/services/leave/leave.js';
import { startEmployee } from '../../support/leaveApp.js';
import { describeWithSamples, readSample } from '../../support/samples.js';

const CASE_COUNT = 6;

describeWithSamples('worked cases of paid leave', () => {
  // Each is entered as a user would, so its grants must follow from the answers to the set-up.
  test.each([...Array(CASE_COUNT).keys()])('case %i holds', async (index) => {
    const cases = JSON.parse(readSample('leave-cases.json'));
    const { workHours, order, grants, leave, expected } = cases[index];
    const me = await startEmployee();
    me.setUp({
      hiredOn: '2025-04-01',
      byHour: true,
      dayHours: String(workHours),
      spendsNewest: order === 'newest',
      commonDate: grants[1]?.[0].slice(5) ?? null,
    });
    for (const [date, unit, count] of leave) {
      if (unit === 'hour') me.takeHours(date, count);
      else setLeave(me.app, date, count);
    }

    expect(cases).toHaveLength(CASE_COUNT);
    expect(me.grants().map(({ date, days }) => [date, days])).toEqual(
      expect.arrayContaining(grants),
    );
    for (const [date, results] of Object.entries(expected)) {
      const { balance, lapsed } = me.summary(date);
      expect({
        balanceDaysHours: [balance.days, balance.hours],
        lapsedDaysHours: [lapsed.days, lapsed.hours],
      }).toEqual(results);
    }
  });
});
