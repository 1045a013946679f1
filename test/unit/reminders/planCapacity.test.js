import { lastOfRun } from '../../../src/calendar/reminders/reminderPlan.js';
import { aBirthday, aDuty, aRule } from '../../support/records.js';
import { EVENING, linesOf, on, OPEN_APP, planOf } from '../../support/reminderPlans.js';

describe('something with no reminder in the 60 days', () => {
  const rare = (label, ...dates) => aDuty({ label, schedule: on(...dates), notify: EVENING });
  const rules = [
    aRule({ notify: EVENING }),
    rare('Check-up', '2027-06-07', '2027-09-06'),
    rare('Drill', '2027-05-05'),
    rare('Too far', '2028-02-01'),
  ];

  test('gets its next one, up to a year ahead', () => {
    expect(planOf({ rules: [rare('Drill', '2027-05-05')] })).toMatchObject([
      { date: '2027-05-05', body: 'Tomorrow: Drill' },
    ]);
    expect(linesOf({ rules }).slice(-3)).toEqual([
      '2027-03-07 20:00 Tomorrow: Burnable',
      '2027-05-04 20:00 Tomorrow: Drill',
      '2027-06-06 20:00 Tomorrow: Burnable, Check-up',
    ]);
  });

  test('takes only the places left over', () => {
    expect(linesOf({ rules }, { capacity: 17 }).at(-1)).toContain('2027-03-07');
    expect(linesOf({ rules }, { capacity: 18 }).at(-1)).toContain('Drill');
  });

  test('does not hide where the unbroken run ends', () => {
    const plan = planOf({ rules });
    expect(plan.find(({ body }) => body.endsWith(OPEN_APP)).date).toBe('2027-03-01');
    expect(lastOfRun(plan, Date.parse('2027-01-07T10:00')).date).toBe('2027-03-08');
  });
});

describe('the last three ask to open the app', () => {
  const FIVE_DAYS = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];
  const asking = (dates, options) =>
    planOf({ rules: [aRule({ schedule: on(...dates), notify: EVENING }), aDuty()] }, options).map(
      ({ body }) => body.endsWith(OPEN_APP),
    );

  test('when more do not fit', () => {
    expect(asking(FIVE_DAYS, { capacity: 4 })).toEqual([false, true, true, true]);
  });

  test('when more lie past the 60 days', () => {
    expect(asking([...FIVE_DAYS, '2027-11-01'])).toEqual([false, false, true, true, true]);
  });

  test('and no earlier one, when a whole year of birthdays is set', () => {
    const birthdays = [1, 4, 6, 9, 12].map((month) => aBirthday({ month }));
    const plan = planOf({ birthdays, settings: { birthdayNotify: EVENING } });
    expect(plan.map(({ body }) => body.endsWith(OPEN_APP))).toEqual([
      false,
      false,
      true,
      true,
      true,
    ]);
  });

  test('but not when they really are the last', () => {
    expect(asking(FIVE_DAYS, { capacity: 5 })).toEqual([false, false, false, false, false]);
  });
});
