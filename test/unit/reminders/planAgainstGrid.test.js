import fc from 'fast-check';
import { agenda } from '../../../src/calendar/agenda.js';
import { itemTitle } from '../../../src/calendar/items.js';
import { gridRange } from '../../../src/calendar/month/monthGrid.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { addDays, addMonths, monthOf } from '../../../src/utils/dates.js';
import {
  aCompanyHoliday,
  aDuty,
  anEvent,
  anEventType,
  aRule,
  dataOf,
} from '../../support/records.js';
import { minuteOf, OPEN_APP, planOf } from '../../support/reminderPlans.js';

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
