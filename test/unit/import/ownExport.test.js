import fc from 'fast-check';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { exportCalendar } from '../../../src/services/exporting.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import { daysShowing, importFile, shownBy, startAppWith } from '../../support/importing.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aRota,
  aRule,
  aShift,
  aTodo,
} from '../../support/records.js';
import { anySchedule, SPAN } from '../../support/scheduleArbitraries.js';

async function exportOf(app) {
  await exportCalendar(app);
  return app.device.files.shared.at(-1).bytes;
}

test('our own export gives the same dates in another app, and adds nothing in its own', () =>
  fc.assert(
    fc.asyncProperty(anySchedule, anySchedule, anySchedule, async (garbage, duty, visits) => {
      const type = anEventType();
      const home = await startAppWith({
        rules: [
          aRule({ label: 'Blue bag', schedule: garbage }),
          aDuty({ label: 'Desk', schedule: duty }),
        ],
        eventTypes: [type],
        events: [
          anEvent({ typeId: type.id, schedule: visits }),
          anEvent({ typeId: type.id, date: SPAN.to }),
        ],
        companyHolidays: [aCompanyHoliday({ date: '2027-12-29', name: 'Closed' })],
        workingDays: [{ date: '2027-11-05' }],
        leave: [aLeaveDay({ date: '2027-11-04' })],
        birthdays: [aBirthday()],
        todos: [aTodo({ due: '2027-11-05' })],
        settings: { yearEndBreak: { from: '12-31', to: '01-03' } },
      });
      const file = await exportOf(home);
      const other = await startAppWith();
      await importFile(other, file);

      const shownIn = (app) =>
        ['Blue bag', 'Desk', 'Hospital'].map((title) =>
          daysShowing(app, title, SPAN.from, SPAN.to),
        );
      expect(shownIn(other)).toEqual(shownIn(home));
      expect(shownBy(other, '2027-11-01', '2027-12-31')).toMatchObject({
        'holiday Closed': '12-29',
        workday: '11-05',
      });
      expect((await importFile(home, file)).undo).toBeUndefined();
    }),
    { numRuns: 10 },
  ));

test('notes survive an export, and an imported one-off goes out under its own title', async () => {
  const type = anEventType();
  const notes = ['Eyes, 9:00; 保険証\n2F', 'Knee'];
  const events = notes.map((note) => anEvent({ typeId: type.id, note }));
  const home = await startAppWith({ eventTypes: [type], events });
  await importFile(home, calendarOf([allDay('Dentist', '2027-03-09', 'DESCRIPTION:Dr Sato')]));
  const file = await exportOf(home);
  expect(new TextDecoder().decode(file)).toContain('SUMMARY:Dentist\r\nDESCRIPTION:Dr Sato\r\n');

  const other = await startAppWith();
  await importFile(other, file);
  const arrived = other.store.data().events.all();
  expect(arrived.map(({ note }) => note).sort()).toEqual(['Dr Sato', ...notes]);
});

test('a duty keeps its mark, and no exported line passes 75 octets', async () => {
  const duty = aDuty({ label: 'Night desk', mark: '🌙N', note: 'n'.repeat(300) });
  const file = await exportOf(await startAppWith({ rules: [duty] }));
  const lengths = new TextDecoder()
    .decode(file)
    .split('\r\n')
    .map((line) => Buffer.byteLength(line));
  expect(Math.max(...lengths)).toBe(75);

  const other = await startAppWith();
  await importFile(other, file);
  expect(other.store.data().rules.all()).toMatchObject([{ label: 'Night desk', mark: '🌙N' }]);
});

test('the turns of an exported rota take no day from the roster of whoever imports it', async () => {
  const schedule = scheduleOf([{ type: 'dates', dates: ['2027-02-01'] }]);
  const file = await exportOf(await startAppWith({ rules: [aRota({ label: '清掃', schedule })] }));
  const other = await startAppWith({ rules: [aShift({ label: 'Night', schedule })] });
  await importFile(other, file);
  expect(shownBy(other)).toEqual({ 'duty Night': '02-01', 'duty 清掃 (Sato)': '02-01' });
});
