import { range } from '../../../src/utils/collections.js';
import { aBirthday, aDuty, aRule, aTodo } from '../../support/records.js';
import { EVENING, linesOf, MORNING, on, OPEN_APP, planOf } from '../../support/reminderPlans.js';

test.each([
  ['en', 'Today: Early / Tomorrow: Burnable, Duty'],
  ['ja', '今日：Early／明日：燃えるごみ、当番'],
])('one minute has one reminder that names everything (%s)', (language, body) => {
  const rules = [
    aDuty({ schedule: on('2027-01-11'), notify: EVENING }),
    aRule({ schedule: on('2027-01-11'), notify: EVENING }),
    aRule({ schedule: on('2027-01-11'), notify: EVENING }),
    aDuty({ label: 'Early', schedule: on('2027-01-10'), notify: { ...MORNING, sameDay: '20:00' } }),
  ];
  expect(planOf({ rules }, { language })).toMatchObject([{ date: '2027-01-10', body }]);
});

test('a label comes through unchanged', () => {
  const label = '👨‍👩‍👧 {{names}} $t(common.save) "\'<b>&\0';
  const [{ body }] = planOf({
    rules: [aRule({ label, schedule: on('2027-01-14'), notify: EVENING })],
    birthdays: [aBirthday({ name: label })],
    settings: { birthdayNotify: EVENING },
  });
  expect(body).toBe(`Tomorrow: ${label}, ${label}’s birthday${OPEN_APP}`);
});

test('a rule’s note rings with it, and a long list ends in how many more', () => {
  const rules = [aRule({ note: 'out by 8:00', schedule: on('2027-01-11'), notify: EVENING })];
  expect(linesOf({ rules })).toEqual(['2027-01-10 20:00 Tomorrow: Burnable (out by 8:00)']);

  const todos = range(1, 3000).map((number) => aTodo({ text: `${number}`, due: '2027-01-11' }));
  const [line] = linesOf({ rules, todos, settings: { todoNotify: EVENING } });
  expect(line).toMatch(/Burnable \(out by 8:00\)(, \d+ \(due\)){7}, and 2,?993 more$/);
});
