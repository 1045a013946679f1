import config from '../../app.config.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { APP_LINK, widgetTimeline } from '../../src/calendar/widgetTimeline.js';
import { translatorFor } from '../../src/i18n/index.js';
import { createApp } from '../../src/services/app.js';
import { writeMemo } from '../../src/services/memos.js';
import { COLOURS } from '../../src/theme/colours.js';
import { localDate, localTime } from '../../src/utils/dates.js';
import { createFakeDevice } from '../fakes/device.js';
import { createFakeStorage } from '../fakes/storage.js';
import { records } from '../fixtures/format-1/expected.js';
import { format1Rows } from '../support/format1/households.js';
import {
  aBirthday,
  aDuty,
  aLeaveDay,
  aPhoto,
  aRota,
  aRule,
  aShift,
  aTodo,
  changesOf,
  dataOf,
  weekly,
} from '../support/records.js';
import { startTestApp } from '../support/testApp.js';

const TODAY = '2027-01-07';
const HALF_IN_LIEU = { type: 'lieu', amount: 0.5 };
const household = {
  birthdays: [aBirthday({ day: 7 })],
  todos: [aTodo({ due: TODAY }), aTodo({ due: TODAY })],
  photos: [aPhoto({ date: '2027-01-08' })],
  rules: [aDuty({ label: 'Early', schedule: scheduleOf([weekly(4)]) }), aRule()],
};

const wordsOf = ({ heading, names }) => [heading, ...names.map(({ text }) => text)];
const timelineIn = (language, today = TODAY) =>
  widgetTimeline(dataOf(household), today, translatorFor(language));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') }));

test('a day leads with garbage and duty, and always has its date', () => {
  const { days } = timelineIn('en')[0];
  expect([0, 1, 4].map((at) => wordsOf(days[at]))).toEqual([
    ['Today · Thu, Jan 7', 'Burnable', 'Early', 'Hana’s birthday', '+2'],
    ['Tomorrow · Fri, Jan 8', 'Nothing planned'],
    ['Mon, Jan 11 · Coming of Age Day', 'Burnable'],
  ]);
  expect(days[4]).toMatchObject({ colour: 'red', link: `${config.scheme}:///day/2027-01-11` });
  expect(wordsOf(timelineIn('ja')[3].days[1])).toEqual([
    '明日・1月11日（月）・成人の日',
    '燃えるごみ',
  ]);
});

test('a rota leads with its name, a day off shows, and no note crowds them out', () => {
  const schedule = scheduleOf([weekly(4)]);
  const rules = [
    aRule({ note: 'In the yellow bag, by 8:30' }),
    aShift({ id: 'a', label: '公休', isOff: true, schedule }),
    aRota({ id: 'b', label: 'Garbage station cleaning', rota: { ownName: 'Suzuki' } }),
  ];
  const namesIn = (language, at) =>
    wordsOf(widgetTimeline(dataOf({ rules }), TODAY, translatorFor(language))[0].days[at]).slice(1);
  expect(namesIn('en', 0)).toEqual(['Burnable', '公休', '★Suzuki (Garbage station…']);
  expect(namesIn('ja', 4)).toEqual(['燃えるごみ', 'Tanaka（Garbage station c…']);
});

test.each([
  [{}, 'Paid leave', '有給休暇'],
  [{ amount: 0.5, half: 'afternoon' }, 'Paid leave (PM)', '有給休暇（午後）'],
  [{ amount: 0, hours: 2 }, 'Paid leave (2h)', '有給休暇（2時間）'],
  [{ amount: 0, other: HALF_IN_LIEU }, 'Day off in lieu (Half)', '代休（半休）'],
  [{ amount: 0.5, other: HALF_IN_LIEU }, 'Paid leave + Lieu', '有給休暇＋代休'],
])('leave of %j reads %s, so that part of a day never passes for all of it', (fields, ...names) => {
  const data = dataOf({ leave: [aLeaveDay({ date: TODAY, note: 'Clinic', ...fields })] });
  const namesIn = (language) =>
    wordsOf(widgetTimeline(data, TODAY, translatorFor(language))[0].days[0]).slice(1);
  expect(['en', 'ja'].flatMap(namesIn)).toEqual(names);
});

test('each entry takes over at its own midnight, across a clock change, and the last names no day', () => {
  setTimeZone('America/New_York');
  const timeline = timelineIn('en', '2027-03-01');
  for (const { at, days } of timeline.slice(0, -1)) {
    expect(localTime(new Date(at))).toBe('00:00');
    expect(days[0].link).toBe(`${APP_LINK}day/${localDate(new Date(at))}`);
  }
  expect(localDate(new Date(timeline.at(-1).at))).toBe('2027-03-31');
  expect(timeline.at(-1).days.map(wordsOf)).toEqual([['Tsukimekuri', 'Open the app to update']]);
});

test('the widget follows the calendar and the theme, at once on leaving the app, and not a memo', async () => {
  const app = await startTestApp();
  const shown = () => app.device.widget.homeScreen.getState().timeline;
  app.store.commit(changesOf({ rules: [aRule()] }));
  await jest.advanceTimersByTimeAsync(1000);
  const first = shown();
  expect(wordsOf(first[0].days[0])).toContain('Burnable');

  writeMemo(app, 0, 'Milk');
  await jest.advanceTimersByTimeAsync(1000);
  expect(shown()).toBe(first);

  app.store.commit(changesOf({ settings: { theme: 'dark' } }));
  app.device.lifecycle.goToBackground();
  expect(shown()[0].palettes.light).toEqual(COLOURS.dark);
});

describe('an update with no screen', () => {
  async function updateOn(storage) {
    const device = createFakeDevice({ storage });
    createApp(device);
    jest.setSystemTime(new Date('2027-01-25T00:20:00+09:00'));
    return wordsOf((await device.widget.update()).days[0]);
  }

  test('shows the new day, even from an older format, and starts and writes nothing', async () => {
    const storage = createFakeStorage(format1Rows({ rules: records.rules.slice(0, 1) }));
    expect(await updateOn(storage)).toEqual(['Today · Mon, Jan 25', '燃やすごみ']);
    expect([storage.batches, jest.getTimerCount()]).toEqual([[], 0]);
  });

  test.each([
    ['unreadable', () => Object.assign(createFakeStorage(), { failsToRead: true })],
    ['newer', () => createFakeStorage([{ kind: 'stamp', key: 'stamp', json: '{"format":99}' }])],
  ])('never shows %s data as an empty day', async (_, storageOf) => {
    expect(await updateOn(storageOf())).toEqual(['Tsukimekuri', 'Open the app to update']);
  });
});
