import { strToU8, zipSync } from 'fflate';
import { allDay, calendarOf } from '../support/calendarFiles.js';
import { aRule } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const TOWN = [
  '地名,センター,燃やすごみ,びん・缶,古紙,有害ごみ',
  '本町一丁目,東部,月 木,水1 水3,金2,金4',
  '緑ヶ丘三丁目,西部,毎週火・金曜日,第２・第４木曜,隔月20270104,隔金20270198',
].join('\r\n');

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('a town is imported with a reminder and a year-end break, and a second time adds nothing', async ({
  page,
  user,
}) => {
  await user.open('/settings/import');
  await chooseFile(page, 'area_days.csv', TOWN);
  await page.getByRole('searchbox', { name: 'Search areas' }).fill('緑が丘3');
  await expect(user.button(/本町/)).toBeHidden();
  await user.button(/緑ヶ丘三丁目/).click();

  await expect(user.checkbox(/燃やすごみ/)).toContainText('Every Tue, Fri Next: Jan 8 · 12 · 15');
  await expect(user.text('有害ごみ · 隔金20270198')).toBeVisible();
  await expect(user.text('Line 3 This is not a real date')).toBeVisible();
  await user.radio('Day before').click();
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
  await user.button(/緑ヶ丘三丁目/).click();
  await expect(user.text('There is nothing new to add')).toBeVisible();
  await expect(user.button('Import')).toBeDisabled();

  await user.restart('/');
  await expect(user.day('2027-01-08')).toHaveAccessibleName(/燃やすごみ/);
  await expect(user.day('2027-01-01')).not.toHaveAccessibleName(/燃やすごみ/);
});

test('a rule that is already there is updated from today, and Undo on the month restores it', async ({
  page,
  user,
}) => {
  const mine = aRule();
  await user.openWith({ rules: [mine] }, '/settings/import');
  await chooseFile(page, 'area_days.csv', TOWN);
  await user.button(/緑ヶ丘三丁目/).click();
  await expect(
    user.text('Updates your “Burnable” from Jan 7, 2027. No longer on Jan 7 · 11'),
  ).toBeVisible();
  await user.checkbox(/古紙/).click();
  await user.button('Import').click();
  await expect(user.text('1 rule added 1 updated')).toBeVisible();

  await user.button('View calendar').click();
  await expect(user.day('2027-01-04')).toHaveAccessibleName(/燃やすごみ/);
  await expect(user.day('2027-01-12')).toHaveAccessibleName(/燃やすごみ/);
  await user.button('Undo').click();
  await expect(user.day('2027-01-11')).toHaveAccessibleName(/Burnable/);
  expect(await user.stored('rules')).toEqual([mine]);
});

test('each title of a calendar becomes what the user chooses', async ({ page, user }) => {
  await user.open('/settings/import');
  const events = [
    allDay('早番', '2027-01-12', 'RRULE:FREQ=WEEKLY;COUNT=2'),
    allDay('Stocktaking', '2027-01-29', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=-3'),
    allDay('Stand-up', '2027-01-04', 'RRULE:FREQ=DAILY'),
    allDay('Dentist', '2027-01-20'),
    allDay('Ping', '2027-01-20', 'RRULE:FREQ=SECONDLY'),
  ];
  await chooseFile(page, 'work.ics', calendarOf(events));
  await expect(user.text('two years of dates are added, until Jan 29, 2029')).toBeVisible();
  await expect(user.text('It repeats by the hour, minute or second')).toBeVisible();
  await user.button(/Stand-up/).click();
  await user.radio('Leave out').click();
  await user.button(/Stocktaking/).click();
  await user.radio('Company holidays').click();
  await user.button('Import').click();
  await user.button('View calendar').click();

  await expect(user.day('2027-01-19')).toHaveAccessibleName(/早番/);
  await expect(user.day('2027-01-20')).toHaveAccessibleName(/2027, Imported · Dentist$/);
  await expect(user.day('2027-01-29')).toHaveAccessibleName(/Stocktaking \(self-set\)/);
});

test('pasted holidays are corrected, imported and undone', async ({ user }) => {
  await user.open('/settings/import');
  const list = user.field('Or paste a list');
  await list.fill('令和9年8月13日〜16日 夏季休暇\n03/04/2027 創立記念日');
  await user.button('Preview').click();
  await expect(user.text('Line 2 This date is ambiguous')).toBeVisible();

  await user.button('Back').click();
  await user.button('Keep editing').click();
  await user.button('Edit the text').click();
  await list.fill((await list.inputValue()).replace('03/04/2027', '2027/3/4'));
  await user.button('Preview').click();
  await user.button('Import').click();
  await expect(user.text('5 company holidays added')).toBeVisible();
  expect(await user.stored('companyHolidays')).toContainEqual({
    date: '2027-03-04',
    name: '創立記念日',
  });

  await user.button('Undo').click();
  await expect(user.toast).toHaveText('Import undone');
  expect(await user.stored('companyHolidays')).toEqual([]);
});

test('a workbook, a backup and text without dates each say what to do instead', async ({
  page,
  user,
}) => {
  await user.open('/settings/import');
  const zip = zipSync({ 'data.json': strToU8('{}') });
  await chooseFile(page, 'holidays.xlsx', zip);
  await expect(page.getByRole('alert')).toContainText('save it as CSV');
  await chooseFile(page, 'backup.zip', zip);
  await expect(user.button('Open Backup and restore')).toBeVisible();
  await user.field('Or paste a list').fill('Summer break');
  await user.button('Preview').click();
  await expect(user.text('No dates or collection days were found')).toBeVisible();
});
