import { strToU8, zipSync } from 'fflate';
import { allDay, calendarOf } from '../support/calendarFiles.js';
import { expect, test } from './support/fixtures.js';

const TOWN = [
  '地名,センター,燃やすごみ,びん・缶,古紙,有害ごみ',
  '本町一丁目,東部,月 木,水1 水3,金2,金4',
  '緑ヶ丘三丁目,西部,毎週火・金曜日,第２・第４木曜,（隔週）月,隔金20270198',
].join('\r\n');

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('a town’s table is imported for one area, and then put right with another', async ({
  page,
  user,
}) => {
  await user.open('/settings/import');
  await chooseFile(page, 'area_days.csv', TOWN);
  await user.button(/本町/).click();
  await expect(user.button(/燃やすごみ/)).toContainText('Every Mon, Thu');
  await user.button('Back').click();
  await page.getByRole('searchbox', { name: 'Search areas' }).fill('緑が丘3');
  await expect(user.button(/本町/)).toBeHidden();
  await user.button(/緑ヶ丘三丁目/).click();

  await expect(user.button('Preview')).toBeDisabled();
  await user.radio('Mon, Jan 18').click();
  await user.button('Preview').click();
  await user.button(/^Your answers/).click();
  await user.button('Back').click();
  await expect(user.button(/古紙/)).toContainText('Next: Jan 18 · Feb 1 · 15');
  await expect(user.text('Line 3 This is not a real date')).toBeVisible();
  await user.button(/Year-end break/).click();
  await user.turnWheels({});
  expect(await user.stored('rules')).toEqual([]);
  await user.button('Import').click();
  await expect(user.text('3 rules added')).toBeVisible();
  expect((await user.stored('rules')).map(({ notify }) => notify.dayBefore)).toEqual(
    Array(3).fill('20:00'),
  );

  await user.button('Import something else').click();
  await chooseFile(page, 'area_days.csv', TOWN);
  await user.button(/本町/).click();
  await expect(user.radio('Replace')).toBeChecked();
  await expect(user.text('Removed: Jan 8 · 12 · 15…')).toBeVisible();
  await user.button('Import').click();
  await user.button('View calendar').click();
  await expect(user.day('2027-01-11')).toHaveAccessibleName(/燃やすごみ/);
  await user.button('Undo').click();
  await expect(user.day('2027-01-08')).toHaveAccessibleName(/燃やすごみ/);
  await expect(user.day('2027-01-01')).not.toHaveAccessibleName(/燃やすごみ/);
});

test('a corrected calendar lists its changes, is stored at once, and is removed whole', async ({
  page,
  user,
}) => {
  await user.open('/settings/import');
  const club = allDay('Club', '2027-01-04', 'RRULE:FREQ=DAILY');
  const first = [club, allDay('Open day', '2027-01-20', 'UID:a'), allDay('Trip', '2027-01-27')];
  await chooseFile(page, 'school.ics', calendarOf(first));
  await user.button(/Club/).click();
  await user.radio('Leave out').click();
  await user.button('Import').click();
  await user.button('Import something else').click();

  await chooseFile(
    page,
    'school.ics',
    calendarOf([club, allDay('Open day', '2027-01-22', 'UID:a')]),
  );
  await expect(user.text('Moved from Jan 20, 2027 to Jan 22, 2027')).toBeVisible();
  await expect(user.text('Removed: Jan 27')).toBeVisible();
  await user.button('Import').click();
  await expect(user.text('1 updated 1 removed')).toBeVisible();

  await user.open('/settings/import');
  expect(await user.stored('events')).toMatchObject([{ title: 'Open day', date: '2027-01-22' }]);
  await user.button('Remove school.ics').click();
  await user.button('Remove').click();
  await expect(user.toast).toContainText('Import removed');
  expect(await user.stored('events')).toEqual([]);
});

test('a roster of working days stands in for the user’s shifts, which then come back', async ({
  page,
  user,
}) => {
  const roster = (row) => `2027年1月 勤務表\n氏名,4,5,6,7,8,12\n山田,${row}\n佐藤,夜勤,,,,,`;
  const expectOn = (day, shift) =>
    expect(user.day(`2027-01-${day}`)).toHaveAccessibleName(new RegExp(`2027${shift}$`));
  await user.open('/rule/roster');
  await user.button(/^Days and nights/).click();
  await user.button('Enter shifts').click();
  await user.day('2027-01-04').click();
  for (const key of [/^Day \d/, /^Rest \d/]) await user.button(key).click();

  await user.restart('/settings/import');
  await chooseFile(page, 'roster.csv', roster('早番,遅番,早番,早番,遅番,遅番'));
  await user.button(/山田/).click();
  await user.button('Import').click();
  await user.button('Import something else').click();
  await chooseFile(page, 'roster.csv', roster('早番,,早番,早番,遅番,遅番'));
  await user.button(/山田/).click();
  await user.button('Import').click();
  await user.button('View calendar').click();
  await expectOn('04', ', 早番');
  await expectOn('05', ', Rest');
  await expectOn('12', ', 遅番');

  await user.open('/settings/import');
  await user.button('Remove roster.csv').click();
  await user.button('Remove').click();
  await expect(user.toast).toContainText('Import removed');
  await user.open('/');
  await expectOn('04', ', Day');
  await expectOn('05', ', Rest');
  await expectOn('12', '');
});

test('wrong files say what to do, and pasted dates become what the user chooses', async ({
  page,
  user,
}) => {
  await user.open('/settings/import');
  const zip = zipSync({ 'data.json': strToU8('{}') });
  await chooseFile(page, 'holidays.docx', zip);
  await expect(page.getByRole('alert')).toContainText('copy its text');
  await chooseFile(page, 'tsukimekuri.json', '{"app":"tsukimekuri"}');
  await expect(user.button('Open Backup and restore')).toBeVisible();

  const text = user.field('Or paste a notice or a table');
  await text.fill('Dear all');
  await user.button('Preview').click();
  await expect(user.text('No dates or collection days were found')).toBeVisible();
  await text.fill('令和9年8月13日〜16日 Summer\n2027/3/4 Spring');
  await user.button('Preview').click();
  await expect(user.button('Import')).toBeDisabled();
  await user.button('Edit the text').click();
  await user.button('Back').click();
  await user.button('Keep editing').click();
  await user.button('Preview').click();
  await user.button(/Choose for all 2/).click();
  await user.radio('Company holiday').click();
  await user.button('Import').click();
  await expect(user.text('5 company holidays added')).toBeVisible();

  await user.button('Undo').click();
  await expect(user.toast).toHaveText('Import undone');
  expect(await user.stored('companyHolidays')).toEqual([]);
  await user.button('Edit the text').click();
  await expect(text).toHaveValue(/Spring/);
});

test('one site’s list of holidays is imported, and Undo goes once it cannot work', async ({
  page,
  user,
  otherTab,
}) => {
  await user.open('/settings/import?of=holidays');
  const text = user.field('Or paste a notice or a table');
  await text.fill('名称,本社,工場\nお盆,2027/8/13,2027/8/16\nリフレッシュ,2027/10/1,2027/10/4');
  await user.button('Preview').click();
  await user.button(/工場/).click();
  await user.button('Import').click();
  await expect(page.getByRole('alert')).toContainText('2 company holidays added');
  await expect(user.button('Undo')).toBeVisible();

  const [{ id }] = await user.stored('companyHolidays');
  await otherTab.open(`/settings/company-holidays/form?id=${id}`);
  await otherTab.button('Delete').click();
  await expect(user.button('Undo')).toBeHidden();
  await user.button('Import something else').click();
  await expect(text).toHaveValue('');
});
