import fc from 'fast-check';
import { agenda } from '../../../src/calendar/agenda.js';
import { KINDS, kindsWith } from '../../../src/calendar/kinds/index.js';
import { leaveYear } from '../../../src/calendar/leave/leaveYear.js';
import { dayCell } from '../../../src/calendar/month/dayCell.js';
import { reminderPlan } from '../../../src/calendar/reminders/reminderPlan.js';
import { describeSchedule } from '../../../src/calendar/schedule/scheduleText.js';
import { createSearchIndex, SEARCHED_KINDS } from '../../../src/calendar/search/search.js';
import { widgetTimeline } from '../../../src/calendar/widgetTimeline.js';
import { layPage, readMonth } from '../../../src/formats/print/index.js';
import { birthdayDraft, saveBirthday } from '../../../src/services/birthdays.js';
import { draftOfEvent } from '../../../src/services/events/eventDrafts.js';
import { saveEvent } from '../../../src/services/events/events.js';
import { eventTypeDraft, saveEventType } from '../../../src/services/events/eventTypes.js';
import { exportCalendar, exportLeave } from '../../../src/services/exporting.js';
import { grantDraft, grantsIn, saveGrant } from '../../../src/services/leave/leaveGrants.js';
import { saveSetUp, setUpDraft } from '../../../src/services/leave/leaveSetUp.js';
import { draftOfRule } from '../../../src/services/rules/ruleDrafts.js';
import { endRule, saveRule, toggleRuleDate } from '../../../src/services/rules/rules.js';
import { translatorOf } from '../../../src/services/settings.js';
import { setTodoDone } from '../../../src/services/todos.js';
import { createFakeStorage } from '../../fakes/storage.js';
import { records as released } from '../../fixtures/format-1/expected.js';
import { backUp, restore } from '../../support/backups.js';
import { format1Rows } from '../../support/format1/households.js';
import { anyOddRecords } from '../../support/format1/oddRecords.js';
import { weekly } from '../../support/records.js';
import { startTestApp } from '../../support/testApp.js';

function readEverything(state) {
  const { data, today } = state;
  const t = translatorOf(state);
  for (const day of agenda(data, '2026-12-27', '2027-02-06')) dayCell(day, { today, t });
  for (const kind of kindsWith('home')) KINDS[kind].home.caption(data, { today, t });
  for (const { schedule } of data.rules.all()) describeSchedule(schedule, t, today);
  SEARCHED_KINDS.forEach(createSearchIndex(data, today, t));
  leaveYear(data, 2026, today);
  reminderPlan(data, { now: Date.now(), capacity: 64, t });
  widgetTimeline(data, today, t);
  layPage(readMonth(data, '2027-01', data.settings, t), { topics: [], withNotes: true, today, t });
}

// A form may refuse what it was opened with, but the store must never.
function saveEverything(app) {
  const { data, today } = app.store.getState();
  for (const rule of data.rules.all()) {
    saveRule(app, { ...draftOfRule(rule, today), label: 'Renamed' });
    toggleRuleDate(app, rule.id, today);
    endRule(app, rule.id);
  }
  for (const event of data.events.all()) saveEvent(app, draftOfEvent(event, { data, today }));
  for (const type of data.eventTypes.all()) {
    saveEventType(app, { ...eventTypeDraft(data, type), id: type.id });
  }
  for (const birthday of data.birthdays.all()) saveBirthday(app, birthdayDraft(birthday));
  for (const { id, done } of data.todos.all()) setTodoDone(app, id, !done);
  for (const grant of grantsIn(data, today)?.slice(-3) ?? []) {
    saveGrant(app, { ...grantDraft(grant, today), days: '4.5' });
  }
  saveSetUp(app, setUpDraft(data.settings, today));
}

const PAUSED_SINCE_1900 = {
  periods: [
    { from: null, patterns: [weekly(1)], onHolidays: 'keep' },
    { from: '1900-01-01', patterns: [], onHolidays: 'keep' },
  ],
  first: null,
  last: null,
  exceptions: [],
};
const HIRED_IN_2099 = {
  hiredOn: '2099-12-31',
  workWeeks: [{ from: null, days: 5 }],
  payslip: null,
};
const AT_THE_CALENDARS_ENDS = {
  rules: [{ ...released.rules[0], schedule: PAUSED_SINCE_1900 }],
  preferences: [{ name: 'leaveTracking', value: HIRED_IN_2099 }],
  setAside: [],
};

test('no value that format 1 allowed stops the upgrade, a reader, a save or a backup', () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });
  return fc.assert(
    fc.asyncProperty(anyOddRecords, async (records) => {
      const app = await startTestApp({ storage: createFakeStorage(format1Rows(records)) });
      const report = jest.spyOn(app, 'report');
      expect(app.store.getState().status).toBe('ready');
      expect(app.store.data().setAside.size).toBe(records.setAside.length);

      readEverything(app.store.getState());
      await exportCalendar(app);
      await exportLeave(app, 2026);
      expect(await restore(app, await backUp(app))).toEqual({ restored: true });
      saveEverything(app);
      app.stop();
      expect(report.mock.calls).toEqual([]);
    }),
    { numRuns: 12, seed: 1, endOnFailure: true, examples: [[AT_THE_CALENDARS_ENDS]] },
  );
});
