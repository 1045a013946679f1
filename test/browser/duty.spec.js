import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { aLineup, aRota, weekly } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { pendingReminders } from './support/reminders.js';
import { countTaps } from './support/taps.js';

const HOUSEHOLDS = ['Sato', 'Suzuki', 'Tanaka', 'Ito', 'Kato', 'Mori'];

test('a rota of six households takes at most 16 taps, and its turns can change hands', async ({
  page,
  user,
}) => {
  const answer = (question, name) =>
    page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click();
  const expectOn = (date, name) =>
    expect(user.day(date)).toHaveAccessibleName(new RegExp(`Cleaning \\(${name}\\)`));

  await user.open();
  const taps = await countTaps(page, async () => {
    await user.button(/^Shifts and duty/).click();
    await user.button(/^Rota/).click();
    await user.field('Label').fill('Cleaning');
    await user.field('Names, in order').fill(HOUSEHOLDS.join('\n'));
    await answer('Whose turn is it now?', 'Suzuki');
    await answer('Which name is yours?', 'Ito');
    await user.radio('Day before').click();
    await user.button('Save').click();
  });
  // The counter takes the whole list for one tap.
  expect(taps - 1 + HOUSEHOLDS.length).toBeLessThanOrEqual(16);
  await expectOn('2027-01-10', 'Suzuki');
  await expect(user.day('2027-01-11').getByTestId('band').first()).toHaveText('Tanaka');
  await expect
    .poll(async () => (await pendingReminders(page)).slice(0, 2))
    .toEqual([
      '2027-01-17 20:00 Tomorrow: Cleaning (Ito)',
      '2027-02-28 20:00 Tomorrow: Cleaning (Ito)',
    ]);

  await user.day('2027-01-20').click();
  await user.panel.getByRole('button', { name: /^Cleaning \(Ito\)/ }).click();
  await user.button('Swap with another turn').click();
  await user.button(/^Kato/).click();
  await expectOn('2027-01-18', 'Kato');
  await expectOn('2027-01-31', 'Ito');

  await user.panel.getByRole('button', { name: /^Cleaning \(Kato\)/ }).click();
  await user.button('Skip this one').click();
  await expect(user.day('2027-01-20')).not.toHaveAccessibleName(/Cleaning/);
  await expectOn('2027-01-18', 'Kato');

  await user.openFromMenu('Fixed events');
  await user.button(/Your next turn: Jan 25 – Jan 31/).click();
  await user.field('Names, in order').fill('Sato, Suzuki, Tanaka, Ito, Kato, Abe, Mori');
  await user.radio('From a date').click();
  await answer('Whose turn is next?', 'Abe');
  await expect(page.getByRole('list', { name: 'Coming turns' })).toHaveText(
    /^AbeFeb 1 – Feb 7Mori/,
  );
  await user.button('Save').click();
  await expect(user.heading('Fixed events')).toBeVisible();
  await user.button('Back').click();
  await expectOn('2027-01-07', 'Suzuki');
  await expectOn('2027-01-31', 'Ito');
  await expectOn('2027-02-01', 'Abe');
});

test('a rota asks about the turn that the answer changes, and shows who really takes it', async ({
  page,
  user,
}) => {
  const schedule = scheduleOf([weekly(1)], {
    exceptions: [{ from: '2027-01-04', to: '2027-01-08' }],
  });
  const lineups = [aLineup({ handovers: [{ turn: 1, name: 'Tanaka' }] })];
  const rule = aRota({ schedule, rota: { lineups, ownName: 'Sato' } });
  const answerTo = (name) =>
    page.getByRole('radiogroup', { name }).getByRole('radio', { checked: true });
  await user.openWith({ rules: [rule] }, `/rule/rota?id=${rule.id}`);
  await expect(answerTo('Whose turn is next?')).toHaveAccessibleName('Tanaka');

  await user.field('Names, in order').fill('Abe, Suzuki, Tanaka');
  await user.radio('From a date').click();
  await expect(answerTo('Which name is yours?')).toHaveAccessibleName('Sato');
});

test('a month of shifts is 31 taps, and a fixed rotation carries on from there', async ({
  page,
  user,
}) => {
  const ROUND = ['Day', 'Day', 'Night', 'Rest', 'Off'];
  const key = (name) => user.button(new RegExp(`^${name} \\d`));
  const expectOn = (date, shift) =>
    expect(user.day(date)).toHaveAccessibleName(new RegExp(`2027, ${shift}$`));

  await page.setViewportSize({ width: 320, height: 568 });
  await user.open('/rule/roster');
  await user.button(/^Days and nights/).click();
  await user.button('Enter shifts').click();
  await expect(user.heading('Fri, Jan 1')).toBeVisible();
  await expect(user.button('Undo the last key')).toBeInViewport({ ratio: 1 });
  // A thumb does not look for each key again, so they must stay where they are.
  const places = await Promise.all(ROUND.map((name) => key(name).boundingBox()));
  const taps = await countTaps(page, async () => {
    await key(ROUND[0]).click();
    for (let day = 1; day < 31; day += 1) {
      const { x, y, width, height } = places[day % ROUND.length];
      await page.mouse.click(x + width / 2, y + height / 2);
    }
  });
  expect(taps).toBe(31);
  await expect(user.panel).toContainText('Day13 daysNight6 daysRest6 daysOff6 days');
  await expectOn('2027-01-31', 'Day');

  await user.day('2027-01-13').click();
  await key('Off').click();
  await user.button('Skip').click();
  await user.button('Erase').click();
  await user.button('Leave').click();
  await expectOn('2027-01-13', 'Off');
  await expectOn('2027-01-14', 'Rest');
  await expect(user.day('2027-01-15')).toHaveText('15');
  await expectOn('2027-01-16', 'Paid leave.*');
  await expect(user.panel).toContainText('This is a weekend.');
  for (let step = 0; step < 4; step += 1) await user.button('Undo the last key').click();
  await expect(user.heading('Wed, Jan 13')).toBeVisible();
  await expect(user.panel).toContainText('Day13 daysNight6 daysRest6 daysOff6 days');

  await user.radio('Tap days').click();
  await user.radio(/^Off/).click();
  await user.day('2027-02-02').click();
  await user.button('Shift roster').click();
  await user.button(/^Fixed rotation/).click();
  await user.button(/^First day/).click();
  await user.pickDate('2027-02-01');
  for (const shift of ['Day', 'Night', 'Rest', 'Off']) await user.button(shift).click();
  await user.button('Save').click();
  await user.button('Keep them').click();
  await key('Night').click();
  await expect(page.getByRole('list', { name: 'Days by month' })).toHaveText(/^Jan6Feb6Mar8/);

  await user.field('Name').fill('Graveyard');
  await user.button('Save').click();
  await user.button('From a date').click();
  await user.button('Close').click();
  await user.button('Save').click();
  await user.button('From a date').click();
  await user.pickDate('2027-02-01');
  await user.button(/^Fixed rotation/).click();
  await expect(page.getByRole('list', { name: 'Sequence' })).toHaveText('1Day2G3Rest4Off');
  await user.button('Back').click();
  await user.button('Back').click();
  await expectOn('2027-02-06', 'Graveyard');
  await expectOn('2027-01-28', 'Night');
});
