import fc from 'fast-check';
import { rotationOf } from '../../../src/calendar/roster/rotation.js';
import { shiftsOf } from '../../../src/calendar/roster/shiftDays.js';
import { daysOnDuty } from '../../../src/calendar/rules/dutyCounts.js';
import { itemsTakenOff } from '../../../src/calendar/schedule/takenOff.js';
import { translatorFor } from '../../../src/i18n/index.js';
import {
  enterLeave,
  enterShift,
  eraseEntry,
  toggleShift,
} from '../../../src/services/roster/entry.js';
import { draftOfRotation, endRotation } from '../../../src/services/roster/rotation.js';
import { createRoster } from '../../../src/services/roster/shifts.js';
import { moveOccurrence, restoreOccurrence } from '../../../src/services/schedule/occurrences.js';
import { remarkOn } from '../../../src/services/stamps.js';
import { datesBetween } from '../../../src/utils/dates.js';
import { dutyItems } from '../../support/dutyApp.js';
import {
  app,
  data,
  idOf,
  marksIn,
  marksOn,
  rotate,
  startEditing,
  TODAY,
} from '../../support/rosterEditing.js';

const t = translatorFor('en');

beforeEach(startEditing);

describe('with days and nights', () => {
  beforeEach(() => {
    createRoster(app, 'nights', t);
  });

  test('leave takes the place of a shift, is undone in one step, and is erased like one', () => {
    enterShift(app, TODAY, idOf('D'));
    const day = () => [marksOn(TODAY), data().leave.size];
    const { undo } = enterLeave(app, TODAY);
    expect(day()).toEqual(['-', 1]);
    undo();
    expect(day()).toEqual(['D', 0]);
    enterLeave(app, TODAY);
    eraseEntry(app, TODAY, t);
    expect(day()).toEqual(['-', 0]);
  });

  test('a rotation repeats, is read back at its next round, and ends without its past', () => {
    rotate('2027-01-01', 'DN-O');
    expect(marksIn('2026-12-31', '2027-01-09')).toBe('- D N - O D N - O D');
    expect(draftOfRotation(data(), TODAY)).toEqual({
      start: '2027-01-09',
      sequence: [...'DN-O'].map(idOf),
    });
    enterShift(app, '2027-01-09', idOf('R'));
    endRotation(app);
    expect(marksIn('2027-01-05', '2027-01-10')).toBe('D N - - R -');
    expect(rotationOf(data())).toBeNull();
  });

  test('a shift put on a day of leave says that the leave is still there', () => {
    enterLeave(app, TODAY);
    expect(remarkOn(enterShift(app, TODAY, idOf('D')), t)).toBe(
      'That day still has its paid leave.',
    );
  });

  test('a rotation asks before it replaces an entered day, and refuses to be empty', () => {
    enterShift(app, '2027-01-08', idOf('O'));
    expect(rotate(TODAY, '--').errors).toHaveProperty('sequence');
    expect(rotate(TODAY, 'DN')).toEqual({ disputed: ['2027-01-08'] });
    expect(marksIn(TODAY, '2027-01-09')).toBe('- O -');
  });

  test("Put back gives a day to the rotation's shift again", () => {
    rotate(TODAY, 'DN');
    enterShift(app, TODAY, idOf('O'));
    restoreOccurrence(app, itemsTakenOff(data(), TODAY)[0]);
    expect(marksOn(TODAY)).toBe('D');
  });

  const DATES = datesBetween('2027-01-20', '2027-02-10');
  const date = fc.constantFrom(...DATES);
  const mark = fc.constantFrom(...'DNRO');

  // Each acts on the app and on a sheet of paper, which has one mark for each date.
  const ACTIONS = {
    enter(paper, { day, shift }) {
      enterShift(app, day, idOf(shift));
      paper[day] = shift;
    },
    erase(paper, { day }) {
      eraseEntry(app, day, t);
      paper[day] = '-';
    },
    toggle(paper, { day, shift }) {
      toggleShift(app, idOf(shift), day);
      paper[day] = paper[day] === shift ? '-' : shift;
    },
    move(paper, { day, to }) {
      if (paper[day] === '-' || paper[day] === paper[to]) return;
      moveOccurrence(app, dutyItems(data(), day)[0], to);
      [paper[to], paper[day]] = [paper[day], '-'];
    },
    rotate(paper, { day, sequence }) {
      rotate(day, sequence, 'replace');
      const days = Object.keys(paper).filter((each) => each >= day);
      days.forEach((each, index) => (paper[each] = sequence[index % sequence.length]));
    },
  };
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    day: date,
    to: date,
    shift: mark,
    sequence: fc.array(mark, { minLength: 1, maxLength: 8 }),
  });

  test('days and counts agree with a sheet of paper, whatever is entered', () => {
    const blank = data();
    fc.assert(
      fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
        app.store.setState({ data: blank });
        const paper = Object.fromEntries(
          datesBetween('2027-01-01', '2027-02-28').map((day) => [day, '-']),
        );
        for (const each of steps) ACTIONS[each.action](paper, each);

        expect(marksIn('2027-01-01', '2027-02-28')).toBe(Object.values(paper).join(' '));
        const february = Object.values(paper).slice(31);
        expect(shiftsOf(data()).map((shift) => daysOnDuty(shift, data(), '2027-02'))).toEqual(
          [...'DNRO'].map((shift) => february.filter((each) => each === shift).length),
        );
      }),
      { seed: 15, numRuns: 80 },
    );
  });
});
