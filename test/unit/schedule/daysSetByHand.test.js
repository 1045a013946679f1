import { closuresFor } from '../../../src/calendar/holidays/holidays.js';
import { datesSetByHand } from '../../../src/calendar/schedule/dateLists.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { withTickToggled } from '../../../src/calendar/schedule/scheduleDraft.js';
import { moveOccurrence, skipOccurrence } from '../../../src/services/schedule/occurrences.js';
import { dayOf } from '../../../src/utils/dates.js';
import { aDuty, weekly } from '../../support/records.js';
import {
  app,
  cycle,
  daysIn,
  dec,
  edit,
  given,
  itemOn,
  listed,
  nov,
  openForm,
  stamp,
  startEditing,
  stored,
} from '../../support/ruleEditing.js';

beforeEach(startEditing);

describe('days set by hand', () => {
  const STAMPED = [1, 2, 10, 14];

  test.each([
    ['a cycle', cycle(nov(1))],
    ['a list', listed(nov(3))],
  ])('outlast a last date on %s, until the user agrees to drop every one', (_, pattern) => {
    given(aDuty, scheduleOf([pattern]));
    stamp(...STAMPED.map(dec));
    const { undo } = edit({ last: nov(15), dropped: [dec(1)] });
    expect(daysIn('2026-12')).toEqual(STAMPED);
    undo();
    edit({ last: nov(15), dropped: STAMPED.map(dec) });
    expect(daysIn('2026-12')).toEqual([]);
  });

  test('are as before once a last date is set and cleared again', () => {
    given(aDuty, scheduleOf([weekly(4), listed(dec(5))]));
    skipOccurrence(app, itemOn(dec(3)));
    moveOccurrence(app, itemOn(dec(10)), dec(11));
    const before = stored();
    edit({ last: nov(15) });
    edit({ last: null });
    expect(stored()).toEqual(before);
  });

  test.each([null, 'fromToday', 'allDates'])(
    'stay when a stamped duty becomes a cycle from 1 January (scope %s)',
    (scope) => {
      given(aDuty, scheduleOf([listed(nov(4), ...STAMPED.map(dec))]));
      edit({ period: { patterns: [cycle('2027-01-01')] }, scope });
      expect(['2026-11', '2026-12', '2027-01'].map(daysIn)).toEqual([
        [4],
        STAMPED,
        [1, 8, 15, 22, 29],
      ]);
    },
  );

  test('are ticked in the editor where the grid has them, and can be unticked there', () => {
    given(aDuty, scheduleOf([listed(...STAMPED.map(dec))]));
    skipOccurrence(app, itemOn(dec(1)));
    moveOccurrence(app, itemOn(dec(10)), dec(11));
    const ticked = datesSetByHand(stored().schedule, closuresFor(app.store.data(), 'duty'));
    expect(ticked.sort().map(dayOf)).toEqual([2, 11, 14]);

    const list = [1, 2, 11].reduce(
      (each, day) => withTickToggled(each, ticked, dec(day)),
      openForm().schedule.periods[0].patterns[0],
    );
    edit({ period: { patterns: [list] } });
    expect(daysIn('2026-12')).toEqual([1, 14]);
  });

  test.each([
    ['ticks a date', listed(dec(20)), [2, 20]],
    ['changes to a repeat', weekly(0), [2, 6, 13, 20, 27]],
  ])('in another tab survive a form that %s', (_, pattern, days) => {
    given(aDuty, scheduleOf([listed(dec(1))]));
    const opened = openForm();
    stamp(dec(1), dec(2));
    edit({ period: { patterns: [pattern] } }, opened);
    expect(daysIn('2026-12')).toEqual(days);
  });
});
