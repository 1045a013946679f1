import { describeOccurrence } from '../../../src/calendar/schedule/occurrenceOrigin.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { itemsTakenOff } from '../../../src/calendar/schedule/takenOff.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { toggleCompanyHoliday } from '../../../src/services/holidays/companyHolidays.js';
import {
  moveOccurrence,
  moveOccurrenceBack,
  moveTakenOff,
  restoreOccurrence,
  skipOccurrence,
} from '../../../src/services/schedule/occurrences.js';
import { changeSetting } from '../../../src/services/settings.js';
import { addDays } from '../../../src/utils/dates.js';
import { aDuty, aRule, weekly } from '../../support/records.js';
import {
  app,
  cycle,
  daysIn,
  dec,
  given,
  itemOn,
  itemsIn,
  nov,
  stamp,
  startEditing,
} from '../../support/ruleEditing.js';

const t = translatorFor('en');
const takenOffOn = (date) => itemsTakenOff(app.store.data(), date)[0];

beforeEach(startEditing);

describe('one day', () => {
  const setBreak = () => changeSetting(app, 'yearEndBreak', { from: '12-31', to: '01-03' });
  const toggleHolidays = (...dates) => dates.forEach((date) => toggleCompanyHoliday(app, date));

  test('that was skipped or moved is not moved again by a new holiday', () => {
    given(aDuty, scheduleOf([weekly(4)], { onHolidays: 'move' }));
    skipOccurrence(app, itemOn(nov(12)));
    moveOccurrence(app, itemOn(nov(19)), nov(18));
    toggleHolidays(nov(12), nov(19));
    expect(daysIn('2026-11')).toEqual([5, 18, 26]);
  });

  test('that was skipped or moved does not come back when its holiday goes', () => {
    given(aDuty, scheduleOf([weekly(4)], { onHolidays: 'move' }));
    toggleHolidays(nov(12), nov(19));
    skipOccurrence(app, itemOn(nov(13)));
    moveOccurrence(app, itemOn(nov(20)), nov(18));
    toggleHolidays(nov(12), nov(19));
    expect(daysIn('2026-11')).toEqual([5, 18, 26]);
  });

  test('that is put back into the year-end break is there', () => {
    given(aRule, scheduleOf([weekly(4)]));
    moveOccurrence(app, itemOn(dec(31)), dec(30));
    setBreak();
    restoreOccurrence(app, takenOffOn(dec(31)));
    expect(daysIn('2026-12')).toEqual([3, 10, 17, 24, 31]);
  });

  test.each([
    ['skip', nov(23), { reason: 'holiday', movedTo: null }],
    ['move', nov(23), { reason: 'holiday', movedTo: nov(24) }],
    ['keep', dec(31), { reason: 'yearEnd', movedTo: null }],
  ])('that is closed (%s, %s) says why, and can be kept or moved', (onHolidays, date, how) => {
    given(aRule, scheduleOf([weekly(1, 4)], { onHolidays }));
    setBreak();
    const item = takenOffOn(date);
    const around = () => itemsIn(addDays(date, -1), addDays(date, 1));
    expect(item).toMatchObject(how);

    const { undo } = restoreOccurrence(app, item);
    expect(around()).toMatchObject([{ date, movedFrom: null }]);
    expect(takenOffOn(date)).toBeUndefined();
    undo();
    moveTakenOff(app, item, addDays(date, -1));
    expect(around()).toMatchObject([{ date: addDays(date, -1), movedFrom: date }]);
  });

  test('is not put back onto a day that another has taken', () => {
    given(aDuty, scheduleOf([weekly(4)]));
    moveOccurrence(app, itemOn(nov(19)), nov(21));
    moveOccurrence(app, itemOn(nov(12)), nov(19));
    const refusal = { errors: { general: { key: 'schedule.errors.takenSince' } } };
    expect(restoreOccurrence(app, takenOffOn(nov(19)))).toEqual(refusal);
    expect(moveOccurrenceBack(app, itemOn(nov(21)))).toEqual(refusal);
    expect(daysIn('2026-11')).toEqual([5, 19, 21, 26]);
  });

  test('that was stamped onto a cycle is called extra, and can be put back', () => {
    given(aDuty, scheduleOf([cycle(nov(2))]));
    stamp(nov(12));
    const described = (day) => describeOccurrence(app.store.data(), itemOn(nov(day)), t);
    expect([9, 12].map(described)).toEqual(['Every 7 days from Nov 2, 2026', 'Extra day']);

    skipOccurrence(app, itemOn(nov(12)));
    restoreOccurrence(app, takenOffOn(nov(12)));
    moveOccurrence(app, itemOn(nov(12)), nov(13));
    expect(described(13)).toBe('Extra day');
    restoreOccurrence(app, takenOffOn(nov(12)));
    expect(daysIn('2026-11')).toEqual([2, 9, 12, 16, 23, 30]);
  });
});
