import { translatorFor } from '../../../src/i18n/index.js';
import {
  countsOfImport,
  importsByAge,
  removeImport,
} from '../../../src/services/import/imports.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import {
  chooseFile,
  importFile,
  importSource,
  shownBy,
  startAppWith,
} from '../../support/importing.js';
import { aTitledEvent } from '../../support/records.js';

test('one-offs that format 1 imported are listed together, and removed apart from all else', async () => {
  const events = ['imported-1', 'imported-2', 'typed'].map((id) => aTitledEvent({ id, title: id }));
  const app = await startAppWith({ events });
  await importFile(app, calendarOf([allDay('Zoo', '2027-03-01')]));
  const listed = importsByAge(app.store.data(), translatorFor('en'));
  expect(listed.map((each) => [each.name, countsOfImport(each).event])).toEqual([
    ['file.txt', 1],
    ['Other imported events', 2],
  ]);

  await removeImport(app, listed[1].id);
  expect(
    app.store
      .data()
      .events.all()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Zoo', 'typed']);
});

test.each([
  [undefined, 0],
  ['holiday', 2],
])('where %s is expected, two bare dates make %i holidays', async (expected, count) => {
  const app = await startAppWith();
  const { source } = await chooseFile(app, '2027/8/13\n2027/8/16');
  await importSource(app, { ...source, expected });
  expect(app.store.data().companyHolidays.size).toBe(count);
});

test('removing an import leaves the working days that another brought, or the user', async () => {
  const app = await startAppWith({ workingDays: [{ date: '2027-02-27' }] });
  const listOf = (...days) => days.map((day) => `2027/2/${day} 出勤日`).join('\n');
  const removeOldest = () => removeImport(app, app.store.data().imports.all()[0].id);
  await importFile(app, listOf(6, 13, 27));
  await importFile(app, listOf(13, 20, 27), { replaces: false });

  await removeOldest();
  expect(shownBy(app)).toEqual({ workday: '02-13 02-20 02-27' });
  await removeOldest();
  expect(shownBy(app)).toEqual({ workday: '02-27' });
});
