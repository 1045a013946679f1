import { agenda } from '../../src/calendar/agenda.js';
import { birthdayIn, nextBirthdays } from '../../src/calendar/birthdays/birthdays.js';
import { comingParts } from '../../src/calendar/birthdays/birthdayText.js';
import { itemDetail } from '../../src/calendar/items.js';
import { KINDS } from '../../src/calendar/kinds/index.js';
import { translatorFor } from '../../src/i18n/index.js';
import { joinDetails } from '../../src/i18n/sentences.js';
import { birthdayDraft, deleteBirthday, saveBirthday } from '../../src/services/birthdays.js';
import { aBirthday, dataOf } from '../support/records.js';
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

describe('the words', () => {
  const [en, ja] = ['en', 'ja'].map(translatorFor);
  const itemOf = (fields) =>
    agenda(dataOf({ birthdays: [aBirthday(fields)] }), '2027-01-14', '2027-01-14')[0].items[0];

  test.each([
    ['birthday', 6, '誕生日・6歳', 'Birthday · turns 6'],
    ['anniversary', 1, '記念日・1周年', 'Anniversary · 1 year'],
    ['anniversary', 12, '記念日・12周年', 'Anniversary · 12 years'],
    ['memorial', 0, '命日', 'Memorial'],
    ['memorial', 1, '命日・一周忌', 'Memorial · 1 year on (一周忌)'],
    ['memorial', 2, '命日・三回忌', 'Memorial · 2 years on (三回忌)'],
    ['memorial', 3, '命日・没後3年', 'Memorial · 3 years on'],
    ['memorial', 6, '命日・七回忌', 'Memorial · 6 years on (七回忌)'],
  ])('the %s after %i years reads %s', (occasion, years, japanese, english) => {
    const item = itemOf({ occasion, year: 2027 - years });
    expect([itemDetail(item, ja), itemDetail(item, en)]).toEqual([japanese, english]);
  });

  test.each([
    ['birthday', '花', '花の誕生日', { mark: 'B' }],
    ['anniversary', '結婚記念日', '結婚記念日（6周年）', { icon: 'heart' }],
    ['memorial', '祖父', '祖父の命日（七回忌）', { icon: 'candle' }],
  ])('each %s has its own reminder and sign', (occasion, name, reminder, sign) => {
    const item = itemOf({ occasion, name, year: 2021 });
    expect(KINDS.birthday.reminder.name(item, ja)).toBe(reminder);
    expect(KINDS.birthday.marker(item)).toMatchObject({ ...sign, words: name });
  });

  test.each([
    [{ year: 1960 }, '2027-01-14', '67歳'],
    [{ year: 1960 }, '2027-01-15', '次で68歳'],
    [{ month: 2, day: 29 }, '2027-01-15', '2月29日生まれ'],
    [{ month: 2, day: 28 }, '2027-01-15', ''],
  ])('the list says of %j on %s: %s', (fields, today, words) => {
    const [coming] = nextBirthdays([aBirthday(fields)], today);
    expect(joinDetails(comingParts(coming, today, ja), ja)).toBe(words);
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
    ['昭和32/3/5', { year: 1957 }],
    ['昭和３２年/3/5', { year: 1957 }],
    ['㍼32/3/5', { year: 1957 }],
    ['昭32/3/5', { year: 1957 }],
    ['S32/3/5', { year: 1957 }],
    ['s.32/3/5', { year: 1957 }],
    ['Showa 32/3/5', { year: 1957 }],
    ['1957年/3/5', { year: 1957 }],
    ['昭和64/1/5', { year: 1989 }],
    ['令和元年/5/1', { year: 2019 }],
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
    ['昭和65/3/5', 'year'],
    ['平成0/3/5', 'year'],
    ['元/3/5', 'year'],
    ['X38/3/5', 'year'],
    ['明治32/3/5', 'year'],
    ['令和10/3/5', 'future'],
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
