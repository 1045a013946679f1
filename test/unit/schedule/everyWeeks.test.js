import { firstWeekChoices, withWeekdays } from '../../../src/calendar/schedule/everyWeeks.js';
import { patternOfType } from '../../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { describeSchedule } from '../../../src/calendar/schedule/scheduleText.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { aRule, weekly } from '../../support/records.js';
import {
  daysIn,
  edit,
  given,
  nov,
  openForm,
  startEditing,
  stored,
  TODAY,
} from '../../support/ruleEditing.js';

const t = translatorFor('en');

beforeEach(startEditing);

describe('every few weeks', () => {
  const fortnightly = (...weekdays) =>
    withWeekdays(patternOfType('everyWeeks', { start: TODAY }), weekdays, TODAY);

  test('keeps the weekday that was ticked, and offers either week first', () => {
    expect(firstWeekChoices(fortnightly(5), TODAY)).toEqual([
      { date: nov(13), isOn: true },
      { date: nov(20), isOn: false },
    ]);
  });

  test('takes several weekdays, and opens as one pattern again', () => {
    given(aRule, scheduleOf([weekly(0)], { first: TODAY }));
    const pattern = fortnightly(1, 5);
    edit({ period: { patterns: [pattern] } });
    expect(daysIn('2026-11')).toEqual([13, 23, 27]);
    expect(openForm().schedule.periods[0].patterns).toEqual([pattern]);
    expect(describeSchedule(stored().schedule, t, TODAY)).toBe(
      'Every two weeks on Mon, Fri from Nov 13, 2026',
    );
  });
});
