import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { range } from '../../src/utils/collections.js';
import {
  aBirthday,
  anEvent,
  anEventType,
  aPhoto,
  aTitledEvent,
  aTodo,
  weekly,
} from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('one word tells when I last went to the dentist, and opens that day', async ({
  page,
  user,
}) => {
  const type = anEventType();
  const events = range(2016, 2027).map((year) =>
    anEvent({ typeId: type.id, date: `${year}-10-21`, note: 'Dentist, check-up' }),
  );
  await user.openWith({ eventTypes: [type], events });
  await user.openFromMenu('Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('dentist');

  const results = page.getByTestId('search-result');
  await expect(results.first()).toContainText('Wed, Oct 21, 2026 · 78 days ago');
  await expect(results.first().getByTestId('match')).toHaveText('Dentist');
  await user.button('Show all 11').click();
  await expect(results).toHaveCount(12);

  await results.first().click();
  await expect(page).toHaveURL('/day/2026-10-21');
  await expect(user.text('Dentist, check-up')).toBeVisible();
});

test('width and kana do not matter, and each result opens its own place', async ({
  page,
  user,
}) => {
  await user.openWith(
    {
      photos: [aPhoto({ id: 'lunch', caption: 'パスタ' })],
      birthdays: [aBirthday({ id: 'hana', memo: 'ぱすたが好き' })],
      memos: [{ index: 1, title: '', body: 'ｶﾞｽのﾊﾟｽﾜｰﾄﾞ', updatedAt: '2027-01-01T00:00:00.000Z' }],
      todos: [aTodo({ id: 'renew', text: 'パスポートを更新' })],
    },
    '/search',
  );
  await page.getByRole('searchbox').fill('ﾊﾟｽ');
  await expect(page.getByTestId('match')).toHaveText(['パス', 'ぱす', 'ﾊﾟｽ', 'パス']);

  await user.radio('Events').click();
  await expect(user.text('No results')).toBeVisible();
  await user.button('Search everything').click();

  const places = [
    '/photo/lunch',
    '/birthday/form?id=hana',
    '/memo?page=2&start=4&end=7',
    '/todo?id=renew',
  ];
  for (const [index, place] of places.entries()) {
    await page.getByTestId('search-result').nth(index).click();
    await expect(page).toHaveURL(place);
    await user.button('Back').click();
  }

  await user.button(/^Memo 2/).click();
  await user.field('Memo text').fill('Something else');
  await user.button('Back').click();
  await expect(page.getByTestId('search-result')).toHaveCount(3);
});

test('a memo opens at its best line with the match selected, and a repeat lists its past', async ({
  page,
  user,
}) => {
  const lines = range(1, 90).map((number) => `Line ${number}`);
  Object.assign(lines, { 1: 'Pump up the bike tyres', 44: 'Bike lock code: 4821' });
  const body = lines.join('\n');
  const schedule = scheduleOf([weekly(2)], { first: '2026-12-01' });
  await user.openWith(
    {
      memos: [{ index: 0, title: '', body, updatedAt: '2027-01-01T00:00:00.000Z' }],
      events: [aTitledEvent({ title: 'Piano', date: '2026-12-01', schedule })],
    },
    '/search',
  );
  const results = page.getByTestId('search-result');
  await page.getByRole('searchbox').fill('piano');
  await user.button('Show 5 earlier').click();
  await expect(results).toHaveCount(7);

  await page.getByRole('searchbox').fill('bike lock code');
  await expect(results).toContainText(['Bike lock code: 4821']);
  await results.click();
  await expect(user.field('Memo text')).toBeFocused();
  const view = await user.field('Memo text').evaluate((field) => ({
    selected: field.value.slice(field.selectionStart, field.selectionEnd),
    middleLine: (90 * (field.scrollTop + field.clientHeight / 2)) / field.scrollHeight,
  }));
  expect(view).toEqual({ selected: 'Bike lock code', middleLine: expect.closeTo(45, -1) });
});
