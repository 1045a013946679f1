import { birthdayIn, nextBirthdays } from '../../src/calendar/birthdays.js';
import { birthdayDraft, deleteBirthday, saveBirthday } from '../../src/services/birthdays.js';
import { aBirthday } from '../support/records.js';
import { startTestApp } from '../support/testApp.js';

describe('a birthday in a year', () => {
  test.each([
    [{ year: 2000, month: 2, day: 29 }, 2027, { date: '2027-02-28', age: 27 }],
    [{ year: 2000, month: 2, day: 29 }, 2028, { date: '2028-02-29', age: 28 }],
    [{ year: 1963, month: 3, day: 5 }, 2027, { date: '2027-03-05', age: 64 }],
    [{ year: null, month: 3, day: 5 }, 2027, { date: '2027-03-05', age: null }],
    [{ year: 1963, month: 3, day: 5 }, 1962, null],
  ])('%j in %i is %j', (born, year, expected) => {
    expect(birthdayIn(born, year)).toEqual(expected);
  });

  test('the list starts today and wraps into next year', () => {
    const birthdays = [
      aBirthday({ name: 'Yesterday', month: 2, day: 27, year: 1990 }),
      aBirthday({ name: 'December', month: 12, day: 31 }),
      aBirthday({ name: 'Leap', month: 2, day: 29, year: 2000 }),
      aBirthday({ name: 'Aki', month: 2, day: 28 }),
    ];
    expect(
      nextBirthdays(birthdays, '2027-02-28').map(({ record, date, age }) => [
        record.name,
        date,
        age,
      ]),
    ).toEqual([
      ['Aki', '2027-02-28', null],
      ['Leap', '2027-02-28', 27],
      ['December', '2027-12-31', null],
      ['Yesterday', '2028-02-27', 38],
    ]);
  });
});

describe('saving', () => {
  let app;
  const stored = () => app.store.data().birthdays.all();
  const save = (written, fields) => {
    const [year, month, day] = written.split('/');
    return saveBirthday(app, {
      ...birthdayDraft(),
      name: 'Hana',
      born: { year, month, day },
      ...fields,
    });
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });
    app = await startTestApp();
  });

  test.each([
    ['/2/29', { year: null, month: 2, day: 29 }],
    ['2000/02/29', { year: 2000, month: 2, day: 29 }],
    ['１９６３/３/５', { year: 1963, month: 3, day: 5 }],
    ['2027/1/7', { year: 2027, month: 1, day: 7 }],
  ])('%s is accepted', (written, expected) => {
    save(written);
    expect(stored()).toMatchObject([expected]);
  });

  test.each([
    ['/4/31', 'day'],
    ['/2/30', 'day'],
    ['/4/1.5', 'day'],
    ['/4/', 'day'],
    ['/13/1', 'month'],
    ['//', 'month'],
    ['2023/2/29', 'leapDay'],
    ['1900/2/29', 'leapDay'],
    ['63/3/5', 'year'],
    ['S38/3/5', 'year'],
    ['2027/1/8', 'future'],
    ['19630/3/5', 'future'],
  ])('%s is refused: %s', (written, reason) => {
    expect(save(written).errors.born.key).toBe(`birthday.errors.${reason}`);
    expect(stored()).toEqual([]);
  });

  test('a name is required', () => {
    expect(save('/3/15', { name: ' 　' }).errors).toEqual({
      name: { key: 'common.errors.required' },
    });
  });

  test('an edit changes the same record', () => {
    const { birthday } = save('1993/3/15', { memo: 'Tea\nBooks' });
    saveBirthday(app, { ...birthdayDraft(birthday), relation: ' friend ' });
    expect(stored()).toEqual([{ ...birthday, relation: 'friend' }]);
  });

  test('deleting twice acts once, and can be undone', () => {
    const { birthday } = save('/3/15');
    const { undo } = deleteBirthday(app, birthday.id);
    expect(deleteBirthday(app, birthday.id)).toEqual({});
    expect(stored()).toEqual([]);
    undo();
    expect(stored()).toEqual([birthday]);
  });
});
