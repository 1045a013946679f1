import fc from 'fast-check';
import { agenda } from '../../../src/calendar/agenda.js';
import { closuresFor } from '../../../src/calendar/holidays/holidays.js';
import { accountOf, leaveBalance } from '../../../src/calendar/leave/leaveBalance.js';
import { dayCell } from '../../../src/calendar/month/dayCell.js';
import { datesOf } from '../../../src/calendar/schedule/recurrence.js';
import { createSearchIndex, search, SEARCHED_KINDS } from '../../../src/calendar/search/search.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { datesBetween } from '../../../src/utils/dates.js';
import { fold } from '../../../src/utils/searchText.js';
import { aLeaveDay, aRota, aRule, aTodo, aTracking, dataOf } from '../../support/records.js';
import { anySchedule, SPAN } from '../../support/scheduleArbitraries.js';
import { naiveDates } from '../../support/scheduleOracle.js';
import { TODAY } from '../apps.js';
import { assertEqual } from '../assertions.js';

const [en, ja] = ['en', 'ja'].map(translatorFor);

export const calendar = {
  'a day between two holidays is one too'() {
    const days = agenda(dataOf({}), '2026-09-21', '2026-09-24');
    assertEqual(
      days.map(({ national }) => national?.nameJa),
      ['敬老の日', '国民の休日', '秋分の日', null],
    );
  },

  'any schedule falls on the days that a day-by-day reading gives'() {
    const closures = closuresFor(dataOf({}), 'garbage');
    for (const schedule of fc.sample(anySchedule, { seed: 1, numRuns: 40 })) {
      const question = [schedule, SPAN.from, SPAN.to, closures];
      assertEqual(datesOf(...question), naiveDates(...question));
    }
  },

  'a cell is spoken in both languages'() {
    const [day] = agenda(dataOf({ rules: [aRule()] }), '2027-02-11', '2027-02-11');
    assertEqual(
      [en, ja].map((t) => dayCell(day, { today: TODAY, t, showsRokuyo: true }).label),
      [
        'Thursday, February 11, 2027, National Foundation Day, 大安, Burnable',
        '2027年2月11日 木曜日、建国記念の日、大安、燃えるごみ',
      ],
    );
  },

  'a rota goes round its names'() {
    const days = agenda(dataOf({ rules: [aRota()] }), '2027-01-04', '2027-01-14');
    const names = days.flatMap(({ items }) => items.map(({ turn }) => turn.name));
    assertEqual(names, ['Sato', 'Suzuki', 'Tanaka', 'Sato']);
  },

  'leave is granted by the law, and what is left is carried over'() {
    const leave = datesBetween('2026-05-11', '2026-05-16').map((date) => aLeaveDay({ date }));
    const data = dataOf({
      leave,
      settings: { leaveTracking: aTracking({ hiredOn: '2025-04-01' }) },
    });
    const { balance, carriedOver } = leaveBalance(accountOf(data, TODAY), TODAY);
    assertEqual([balance.days, carriedOver.days], [15, 4]);
  },

  'search takes half-width katakana for hiragana'() {
    const data = dataOf({ todos: [aTodo({ text: 'ﾊﾟｽﾎﾟｰﾄ更新' }), aTodo({ text: 'バス' })] });
    const question = { words: [fold('ぱす')], kinds: SEARCHED_KINDS, today: TODAY };
    const [{ entries }] = search(createSearchIndex(data, TODAY, ja), question);
    assertEqual(
      entries.map(({ record }) => record.text),
      ['ﾊﾟｽﾎﾟｰﾄ更新'],
    );
  },
};
