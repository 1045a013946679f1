import fc from 'fast-check';
import { closuresFor } from '../../../src/calendar/holidays/holidays.js';
import { isDateList } from '../../../src/calendar/schedule/patterns.js';
import { datesOf, scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { draftOfSchedule, withPeriod } from '../../../src/calendar/schedule/scheduleDraft.js';
import {
  withMoved,
  withSkipped,
  withToggled,
} from '../../../src/calendar/schedule/scheduleExceptions.js';
import { splitSchedule } from '../../../src/calendar/schedule/splitSchedule.js';
import { withDraft } from '../../../src/calendar/schedule/withDraft.js';
import { isValidRecord } from '../../../src/store/schemas/index.js';
import { addDays } from '../../../src/utils/dates.js';
import { aDuty, dataOf } from '../../support/records.js';
import {
  anyClosures,
  anyDate,
  anyPeriod,
  anySchedule,
  SPAN,
} from '../../support/scheduleArbitraries.js';
import { naiveDates } from '../../support/scheduleOracle.js';

const RUNS = { seed: 1110, numRuns: 200 };
// No holiday moves a day further than this.
const REACH = 25;

const anyRepeat = anyPeriod().filter(({ patterns }) => !patterns.some(isDateList));
const STAMPS_ONLY = { patterns: [{ type: 'dates', dates: [] }], onHolidays: 'keep' };
const anyDays = fc.oneof(anyRepeat, anyRepeat, fc.constant(STAMPS_ONLY));
const closuresOfAnyKind = fc
  .tuple(anyClosures, fc.constantFrom('garbage', 'duty'))
  .map(([contents, kind]) => closuresFor(dataOf(contents), kind));

const anyEdit = fc.record(
  {
    period: fc.oneof(
      anyDays,
      anyRepeat.map(({ onHolidays }) => ({ onHolidays })),
    ),
    first: fc.option(anyDate),
    last: fc.option(anyDate, { freq: 2 }),
    scope: fc.constantFrom(null, 'fromToday', 'fromDate', 'allDates'),
    since: anyDate,
  },
  { requiredKeys: ['scope', 'since'] },
);

const anyStep = fc.oneof(
  { weight: 3, arbitrary: fc.record({ edit: anyEdit, today: anyDate, agrees: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ stamp: anyDate }) },
  { weight: 2, arbitrary: fc.record({ nth: fc.nat(), moveTo: fc.option(anyDate, { freq: 2 }) }) },
);

// A schedule, and a plain note of which days the user has put on and taken off by hand.
function startCalendar(period, closures) {
  let schedule = scheduleOf(period.patterns, { onHolidays: period.onHolidays });
  const byHand = new Map();
  const days = (of = schedule) => datesOf(of, SPAN.from, SPAN.to, closures);

  function stamp(date) {
    schedule = withToggled(schedule, date, closures);
    const exceptions = schedule.exceptions.filter(({ to }) => to === null);
    const repeats = schedule.periods.map((each) => ({
      ...each,
      patterns: each.patterns.filter((pattern) => !isDateList(pattern)),
    }));
    // A stamp that only takes a skip back hands the day to its repeat again.
    const isRepeats = days({ ...schedule, periods: repeats, exceptions }).includes(date);
    if (days().includes(date) && !isRepeats) byHand.set(date, true);
    else byHand.delete(date);
  }

  function takeOff(nth, to) {
    const date = days()[nth % days().length];
    if (!date || days().includes(to)) return;
    schedule = to ? withMoved(schedule, date, to, closures) : withSkipped(schedule, date, closures);
    // The skip of a day that had been moved belongs to the day that it came from.
    if (schedule.exceptions.some(({ from }) => from === date)) byHand.set(date, false);
    else byHand.delete(date);
    if (to) byHand.set(to, true);
  }

  function expectLaterPeriodsToStay(changed, draft, from) {
    const named = [from, draft.first, draft.periods[0].was.from].filter(Boolean);
    if (draft.last !== draft.periods[0].was.last) named.push(draft.last ?? '');
    const later = schedule.periods.find(
      (each) => named.every((date) => each.from > date) && each.patterns.length > 0,
    );
    const end = schedule.periods.find((each) => each.from > later?.from)?.from ?? schedule.last;
    const isInside = (date) => later && date > addDays(later.from, REACH) && !(date >= end);
    expect(days(changed).filter(isInside)).toEqual(days().filter(isInside));
  }

  function edit({ period: fields, ...limits }, today, agrees) {
    const draft = { ...withPeriod(draftOfSchedule(schedule, today), fields), ...limits };
    if (draft.last && draft.last < draft.first) return;
    const shown = withDraft(schedule, draft, { today, closures });
    const dropped = agrees ? shown.strays : [];
    const { schedule: changed, since } = withDraft(
      schedule,
      { ...draft, dropped },
      { today, closures },
    );

    const isEarlier = (date) => date < (since ?? '');
    expect(days(changed).filter(isEarlier)).toEqual(days().filter(isEarlier));
    const left = days(changed);
    expect(days(shown.schedule).filter((date) => !left.includes(date))).toEqual(dropped);
    expectLaterPeriodsToStay(changed, draft, since > today ? since : today);
    const origins = schedule.exceptions
      .filter(({ to }) => dropped.includes(to))
      .map(({ from }) => from);
    [...dropped, ...origins.filter((date) => !byHand.get(date))].forEach((date) =>
      byHand.delete(date),
    );
    schedule = changed;
  }

  return function take(step) {
    if (step.edit) edit(step.edit, step.today, step.agrees);
    else if (step.stamp) stamp(step.stamp);
    else takeOff(step.nth, step.moveTo);

    const shown = days();
    expect([...byHand].filter(([date, isOn]) => shown.includes(date) !== isOn)).toEqual([]);
    expect(isValidRecord('rules', aDuty({ schedule }))).toBe(true);
  };
}

test('no run of edits changes an earlier day, a later period or a day set by hand', () => {
  const anySteps = fc.array(anyStep, { minLength: 3, maxLength: 10 });
  fc.assert(
    fc.property(anyDays, closuresOfAnyKind, anySteps, (period, closures, steps) => {
      steps.forEach(startCalendar(period, closures));
    }),
    RUNS,
  );
});

test('from its date on, a change gives just what the new days would by themselves', () => {
  fc.assert(
    fc.property(
      anyRepeat,
      anyRepeat,
      anyDate,
      closuresOfAnyKind,
      (old, period, since, closures) => {
        const stored = scheduleOf([], { periods: [old] });
        const draft = { ...scheduleOf([], { periods: [period] }), scope: 'fromDate', since };
        const { schedule } = withDraft(stored, draft, { today: SPAN.from, closures });
        const range = [addDays(since, REACH), addDays(since, 3 * REACH), closures];
        expect(datesOf(schedule, ...range)).toEqual(naiveDates(draft, ...range));
      },
    ),
    { ...RUNS, numRuns: 60 },
  );
});

test('an untouched form gives back the very schedule that it opened', () => {
  fc.assert(
    fc.property(anySchedule, anyDate, closuresOfAnyKind, (stored, today, closures) => {
      const outcome = withDraft(stored, draftOfSchedule(stored, today), { today, closures });
      expect(outcome).toMatchObject({ isAsked: false, strays: [] });
      expect(outcome.schedule).toBe(stored);
    }),
    RUNS,
  );
});

test('a split shares out every day, each to its own side', () => {
  fc.assert(
    fc.property(anySchedule, anyDate, closuresOfAnyKind, (schedule, date, closures) => {
      const days = (of) => datesOf(of, SPAN.from, SPAN.to, closures);
      const { before, after } = splitSchedule(schedule, date, closures);
      expect(days(before)).toEqual(days(schedule).filter((day) => day < date));
      expect(days(after)).toEqual(days(schedule).filter((day) => day >= date));
    }),
    RUNS,
  );
});
