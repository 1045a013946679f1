import fc from 'fast-check';
import { agenda } from '../../../src/calendar/agenda.js';
import { itemTitle } from '../../../src/calendar/items.js';
import { gridRange } from '../../../src/calendar/month/monthGrid.js';
import { lastOfRun, reminderPlan } from '../../../src/calendar/reminders/reminderPlan.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { range } from '../../../src/utils/collections.js';
import { addDays, addMonths, localDate, localTime, monthOf } from '../../../src/utils/dates.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aRule,
  aTodo,
  dataOf,
  weekly,
} from '../../support/records.js';

const EVENING = { dayBefore: '20:00', sameDay: null };
const MORNING = { dayBefore: null, sameDay: '07:00' };
const OPEN_APP = '\nOpen Tsukimekuri to keep reminders coming.';

const on = (...dates) => scheduleOf([{ type: 'dates', dates }]);
const minuteOf = (at) => `${localDate(new Date(at))} ${localTime(new Date(at))}`;

const planOf = (contents, { now = '2027-01-07T10:00', capacity = 500, language = 'en' } = {}) =>
  reminderPlan(dataOf(contents), {
    now: new Date(now).getTime(),
    capacity,
    t: translatorFor(language),
  });

const linesOf = (...given) =>
  planOf(...given).map(({ at, body }) => `${minuteOf(at)} ${body.replace(OPEN_APP, '')}`);

test('a reminder for the day before rings that evening, and opens the day itself', () => {
  const plan = planOf({ rules: [aRule({ notify: EVENING })] });
  expect(plan[0]).toEqual({
    id: 'reminder-2027-01-10T11:00',
    at: Date.parse('2027-01-10T20:00:00+09:00'),
    date: '2027-01-11',
    title: 'Monday, January 11',
    body: 'Tomorrow: Burnable',
  });
  expect(minuteOf(plan[1].at)).toBe('2027-01-13 20:00');
});

test('the plan runs from just after now to exactly 60 days on', () => {
  const daily = aRule({ schedule: scheduleOf([weekly(0, 1, 2, 3, 4, 5, 6)]), notify: EVENING });
  const minutes = planOf({ rules: [daily] }, { now: '2027-01-07T20:00' }).map(({ at }) =>
    minuteOf(at),
  );
  expect([minutes.length, minutes[0], minutes[59]]).toEqual([
    60,
    '2027-01-08 20:00',
    '2027-03-08 20:00',
  ]);
});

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

test('an event reminds as its type says, on both days if asked', () => {
  const type = anEventType({ notify: { dayBefore: '20:00', sameDay: '07:00' } });
  expect(linesOf({ eventTypes: [type], events: [anEvent({ typeId: type.id })] })).toEqual([
    '2027-01-19 20:00 Tomorrow: Hospital',
    '2027-01-20 07:00 Today: Hospital',
  ]);
});

test('birthdays and open to-dos remind only once their settings are on', () => {
  const contents = {
    birthdays: [aBirthday()],
    leave: [aLeaveDay({ date: '2027-01-14' })],
    todos: [
      aTodo({ due: '2027-01-15' }),
      aTodo({ text: 'Paid', due: '2027-01-16', done: true, doneOn: '2027-01-16' }),
    ],
  };
  expect(linesOf(contents)).toEqual([]);
  expect(
    linesOf({ ...contents, settings: { birthdayNotify: EVENING, todoNotify: MORNING } }),
  ).toEqual([
    '2027-01-13 20:00 Tomorrow: Hana’s birthday',
    '2027-01-15 07:00 Today: Renew pass (due)',
  ]);
});

test('the year-end break has no reminder, and a moved day takes its reminder along', () => {
  const exceptions = [{ from: '2027-01-29', to: '2027-02-01' }];
  const contents = {
    rules: [aRule({ schedule: scheduleOf([weekly(2, 5)], { exceptions }), notify: EVENING })],
    settings: { yearEndBreak: { from: '12-31', to: '01-03' } },
  };
  const dates = planOf(contents, { now: '2026-12-30T10:00' }).map(({ date }) => date);
  expect(dates[0]).toBe('2027-01-05');
  expect(dates.slice(6, 9)).toEqual(['2027-01-26', '2027-02-01', '2027-02-02']);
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

  test('but not when they really are the last', () => {
    expect(asking(FIVE_DAYS, { capacity: 5 })).toEqual([false, false, false, false, false]);
  });
});

describe('across New York’s clock changes', () => {
  const dutyAt = (sameDay, ...dates) =>
    aDuty({ label: sameDay, schedule: on(...dates), notify: { dayBefore: null, sameDay } });
  beforeEach(() => setTimeZone('America/New_York'));

  test('a time that is skipped rings an hour on, merged with what is due then', () => {
    const rules = [dutyAt('02:30', '2027-03-14', '2027-03-15'), dutyAt('03:30', '2027-03-14')];
    expect(linesOf({ rules }, { now: '2027-03-01T10:00' })).toEqual([
      '2027-03-14 03:30 Today: 02:30, 03:30',
      '2027-03-15 02:30 Today: 02:30',
    ]);
  });

  test('a time that comes twice rings once', () => {
    const rules = [dutyAt('01:30', '2027-11-07')];
    expect(planOf({ rules }, { now: '2027-11-07T01:00-04:00' })).toHaveLength(1);
    expect(planOf({ rules }, { now: '2027-11-07T01:00-05:00' })).toEqual([]);
  });
});

describe('the grid and the plan never disagree', () => {
  const upTo = (max, min = 0) => fc.integer({ min, max });
  const some = (each) => fc.uniqueArray(each, { minLength: 1, maxLength: 3 });
  const time = fc.constantFrom(null, '00:00', '07:00', '20:00', '23:59');
  const notify = fc.record({ dayBefore: time, sameDay: time });

  function householdAround(today) {
    const date = upTo(70, -10).map((days) => addDays(today, days));
    const repeating = (type, fields) =>
      fc.record({
        type: fc.constant(type),
        months: fc.oneof(fc.constant([]), some(upTo(12, 1))),
        ...fields,
      });
    const pattern = fc.oneof(
      repeating('weekly', { weekdays: some(upTo(6)) }),
      repeating('nthWeekday', { weekdays: some(upTo(6)), nth: some(fc.constantFrom(1, 3, 5, -1)) }),
      repeating('everyWeeks', { start: date, weeks: upTo(4, 1) }),
      repeating('monthDay', { days: some(fc.constantFrom(1, 15, 31, -1)) }),
      repeating('cycle', { start: date, length: upTo(9, 3), on: some(upTo(3, 1)) }),
      fc.record({ type: fc.constant('dates'), dates: some(date) }),
    );
    const options = fc.record({
      onHolidays: fc.constantFrom('keep', 'skip', 'move'),
      first: fc.option(date, { freq: 2 }),
      last: fc.option(date, { freq: 2 }),
      exceptions: fc.array(fc.record({ from: date, to: fc.option(date) }), { maxLength: 3 }),
    });
    const schedule = fc.tuple(some(pattern), options).map((parts) => scheduleOf(...parts));
    const timing = fc.record({ schedule, notify });

    return fc
      .tuple(timing, timing, timing, date, some(date))
      .map(([garbage, duty, visit, once, closed]) => ({
        rules: [aRule(garbage), aDuty(duty)],
        eventTypes: [anEventType({ id: 'type', notify: visit.notify })],
        events: [
          anEvent({ typeId: 'type', schedule: visit.schedule }),
          anEvent({ typeId: 'type', date: once }),
        ],
        companyHolidays: closed.map((date) => aCompanyHoliday({ date })),
        settings: { yearEndBreak: { from: '12-29', to: '01-03' } },
      }));
  }

  // Reads the months as a person would, in wall-clock text, with no instants at all.
  function promisedByGrid(data, today, clock) {
    const days = [0, 1, 2, 3].flatMap((ahead) => {
      const { from, to } = gridRange(addMonths(monthOf(today), ahead), 0);
      return agenda(data, from, to);
    });
    return days
      .flatMap((day) => day.items)
      .flatMap((item) => {
        const { dayBefore, sameDay } = (item.type ?? item.record).notify;
        const name = itemTitle(item, translatorFor('en'));
        return [
          dayBefore && [`${addDays(item.date, -1)} ${dayBefore}`, 'Tomorrow', name],
          sameDay && [`${item.date} ${sameDay}`, 'Today', name],
        ].filter(Boolean);
      })
      .filter(
        ([minute]) => minute > `${today} ${clock}` && minute <= `${addDays(today, 60)} ${clock}`,
      )
      .map((parts) => parts.join(' '));
  }

  const namedBy = ({ at, body }) =>
    body
      .replace(OPEN_APP, '')
      .split(' / ')
      .flatMap((part) => {
        const [day, names] = part.split(': ');
        return names.split(', ').map((name) => `${minuteOf(at)} ${day} ${name}`);
      });

  const scene = upTo(400)
    .map((days) => addDays('2026-11-01', days))
    .chain((today) =>
      fc.tuple(
        fc.constant(today),
        fc.constantFrom('04:00', '12:00', '22:00'),
        householdAround(today),
      ),
    );

  test.each(['Asia/Tokyo', 'Pacific/Honolulu', 'Pacific/Kiritimati', 'America/New_York'])(
    'in %s',
    (zone) => {
      setTimeZone(zone);
      fc.assert(
        fc.property(scene, ([today, clock, contents]) => {
          const plan = planOf(contents, { now: `${today}T${clock}` });
          const promised = new Set(promisedByGrid(dataOf(contents), today, clock));
          const soon = plan.filter(({ at }) => minuteOf(at) <= `${addDays(today, 60)} ${clock}`);
          expect(soon.flatMap(namedBy).sort()).toEqual([...promised].sort());
          expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        }),
        { numRuns: 25 },
      );
    },
  );
});
