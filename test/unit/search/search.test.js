import fc from 'fast-check';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { createSearchIndex, search, SEARCHED_KINDS } from '../../../src/calendar/search/search.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { put } from '../../../src/store/changes.js';
import { withChanges } from '../../../src/store/data.js';
import { addDays } from '../../../src/utils/dates.js';
import { wordsOf } from '../../../src/utils/searchText.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  aLineup,
  anEvent,
  anEventType,
  aPhoto,
  aRota,
  aRule,
  aTodo,
  dataOf,
  weekly,
} from '../../support/records.js';

const today = '2027-01-07';
const dentist = anEventType({ name: 'Dentist' });
const visit = (fields) => anEvent({ typeId: dentist.id, ...fields });

function find(contents, query, { language = 'en', ...options } = {}) {
  const index = createSearchIndex(
    dataOf({ eventTypes: [dentist], ...contents }),
    today,
    translatorFor(language),
  );
  const sections = search(index, {
    words: wordsOf(query),
    kinds: SEARCHED_KINDS,
    today,
    ...options,
  });
  return Object.fromEntries(
    sections.map(({ name, entries }) => [name, entries.map(({ kind, date }) => `${kind} ${date}`)]),
  );
}

const ONE_OF_EACH = {
  events: [visit({ date: '2026-10-21', note: 'ﾊﾟｽを忘れた' })],
  photos: [aPhoto({ date: '2026-12-01', caption: 'パスタ' }), aPhoto()],
  birthdays: [aBirthday({ month: 1, day: 3, memo: 'ぱすたが好き' })],
  leave: [aLeaveDay({ date: '2027-02-01', note: 'パスポート' })],
  companyHolidays: [aCompanyHoliday({ date: '2026-08-13', name: 'キャンパス休業' })],
  todos: [
    aTodo({ text: 'パスを更新', due: '2027-01-05' }),
    aTodo({ text: 'パスを買う', done: true, doneOn: today }),
  ],
  memos: [{ index: 1, title: '', body: 'パスワード', updatedAt: '2026-12-31T16:00:00.000Z' }],
};

test.each(['ﾊﾟｽ', 'ぱす', 'パス'])(
  '%s finds every kind of record, nearest to today first',
  (query) => {
    expect(Object.entries(find(ONE_OF_EACH, query))).toEqual([
      [
        'past',
        [
          'doneTodo 2027-01-07',
          'photo 2026-12-01',
          'event 2026-10-21',
          'companyHoliday 2026-08-13',
        ],
      ],
      ['upcoming', ['leave 2027-02-01', 'birthday 2028-01-03']],
      ['notes', ['memo 2027-01-01', 'todo 2027-01-05']],
    ]);
  },
);

test('a filter keeps one kind, and a blank query finds nothing', () => {
  expect(find(ONE_OF_EACH, 'パス', { kinds: ['photo'] })).toEqual({ past: ['photo 2026-12-01'] });
  expect(find(ONE_OF_EACH, '　')).toEqual({});
});

test('a company break is found once', () => {
  const companyHolidays = [13, 14, 15].map((day) =>
    aCompanyHoliday({ date: `2027-08-${day}`, name: 'Obon' }),
  );
  expect(find({ companyHolidays }, 'obon')).toEqual({ upcoming: ['companyHoliday 2027-08-13'] });
});

test('leave is found by its kind', () => {
  const leave = [
    aLeaveDay({ date: '2026-11-04' }),
    aLeaveDay({ date: '2026-12-07', amount: 0, other: { type: 'lieu', amount: 1 } }),
  ];
  expect(['有給', '代休'].map((query) => find({ leave }, query, { language: 'ja' }))).toEqual([
    { past: ['leave 2026-11-04'] },
    { past: ['leave 2026-12-07'] },
  ]);
});

test.each([
  ['母 誕生日', 'birthday 2027-01-14'],
  ['祖父 命日', 'birthday 2027-01-15'],
  ['七回忌', 'birthday 2027-01-15'],
  ['半休', 'leave 2027-01-18'],
  ['代休', 'leave 2027-01-18'],
])('%s, which the app says and the user never typed, finds %s', (query, found) => {
  const birthdays = [
    aBirthday({ relation: '母' }),
    aBirthday({ relation: '祖父', occasion: 'memorial', day: 15, year: 2021 }),
  ];
  const leave = [
    aLeaveDay({ date: '2027-01-18', amount: 0.5, other: { type: 'lieu', amount: 0.5 } }),
    aLeaveDay({ date: '2027-01-19' }),
  ];
  expect(find({ birthdays, leave }, query, { language: 'ja' })).toEqual({ upcoming: [found] });
});

test('every word must match, in the name or in the note', () => {
  const events = [visit({ date: '2026-05-01', note: 'Cleaning' }), visit({ date: '2026-06-01' })];
  expect(find({ events }, 'clean dent')).toEqual({ past: ['event 2026-05-01'] });
});

test.each([
  ['runs on', {}, { past: ['event 2027-01-05'], upcoming: ['event 2027-01-12'] }],
  [
    'was skipped last time',
    { exceptions: [{ from: '2027-01-05', to: null }] },
    { past: ['event 2026-12-29'], upcoming: ['event 2027-01-12'] },
  ],
  ['ended years ago', { last: '2018-03-31' }, { past: ['event 2018-03-27'] }],
  ['has not begun', { first: '2027-04-01' }, { upcoming: ['event 2027-04-06'] }],
])('a weekly event that %s is found by its last and next date', (_, limits, expected) => {
  const schedule = scheduleOf([weekly(2)], { first: '2017-01-03', ...limits });
  expect(find({ events: [visit({ date: schedule.first, schedule })] }, 'dentist')).toEqual(
    expected,
  );
});

test('a repeat unfolds into all its past visits, each once, with skips and moves', () => {
  const exceptions = [
    { from: '2026-12-15', to: null },
    { from: '2026-12-22', to: '2026-12-24' },
  ];
  const schedule = scheduleOf([weekly(2)], { first: '2026-12-01', exceptions });
  const visitNotes = ['2026-12-08', '2027-01-05'].map((date) => ({ date, note: 'X-ray' }));
  const events = [visit({ id: 'weekly', date: '2026-12-01', schedule, visitNotes })];
  const pastOf = (query) =>
    find({ events }, query, { unfolded: ['weekly'] }).past.map((line) => line.slice(-5));
  expect(pastOf('x-ray')).toEqual(['01-05', '12-08']);
  expect(pastOf('dentist')).toEqual(['01-05', '12-29', '12-24', '12-08', '12-01']);
});

describe('garbage and duty', () => {
  const rules = [
    aRule({ note: 'Out by 8:00' }),
    aDuty({ label: '夜勤', schedule: scheduleOf([weekly(6)]) }),
  ];
  const GARBAGE = { past: ['garbage 2027-01-07'], upcoming: ['garbage 2027-01-11'] };
  const DUTY = { past: ['duty 2027-01-02'], upcoming: ['duty 2027-01-09'] };

  test.each([
    ['burnable', 'en', GARBAGE],
    ['garbage 8:00', 'en', GARBAGE],
    ['燃えるゴミ', 'ja', GARBAGE],
    ['可燃', 'ja', GARBAGE],
    ['burnable', 'ja', {}],
    ['夜勤', 'en', DUTY],
    ['当番', 'ja', DUTY],
  ])('are searched for %s in %s', (query, language, expected) => {
    expect(find({ rules }, query, { language })).toEqual(expected);
  });

  test('a name on a rota finds that person’s last turn and their next', () => {
    const lineup = {
      from: '2026-12-28',
      names: ['山田', '佐藤', '鈴木'],
      changes: 'week',
      weekday: 1,
    };
    const rota = aRota({ rota: { lineups: [aLineup(lineup)] } });
    expect(find({ rules: [rota] }, '佐藤')).toEqual({
      past: ['duty 2027-01-04'],
      upcoming: ['duty 2027-01-25'],
    });
  });
});

test('a short section is the start of the expanded one, which has every match in order', () => {
  const pastDate = fc.nat(3650).map((days) => addDays(today, -days));
  fc.assert(
    fc.property(fc.array(pastDate, { minLength: 11, maxLength: 60 }), (dates) => {
      const contents = { events: dates.map((date) => visit({ date })) };
      const latestFirst = dates
        .map((date) => `event ${date}`)
        .sort()
        .reverse();
      expect(find(contents, 'dentist', { expanded: ['past'] }).past).toEqual(latestFirst);
      expect(find(contents, 'dentist').past).toEqual(latestFirst.slice(0, 9));
    }),
  );
});

test('a new index folds only the records that changed', () => {
  const data = dataOf({ eventTypes: [dentist], events: [visit({ note: 'Cleaning' })] });
  const renamed = withChanges(data, [put('eventTypes', { ...dentist, name: 'Clinic' })]);
  const [before] = createSearchIndex(data, today)('event');
  const [after] = createSearchIndex(renamed, today)('event');
  expect(after.note).toBe(before.note);
  expect(after.title.folded).toBe('clinic');
});
