import { expect, test } from './support/fixtures.js';

test('a yearly break joins a founding day and skips a year, and a Saturday is worked', async ({
  user,
  page,
}) => {
  async function pick(row, date) {
    await user.button(row).click();
    await user.pickDate(date);
  }

  await user.open('/settings/company-holidays');
  await user.button('Add company holiday').click();
  await pick(/^Date/, '2099-12-31');
  await user.radio('Several days').click();
  await pick(/^Last day/, '2099-12-31');
  await user.radio('One day').click();
  await user.button(/^Date/).click();
  await user.button('Tomorrow').click();
  await user.field('Name (optional)').fill('Founding day');
  await user.button('Save').click();

  await user.button('Add company holiday').click();
  await user.radio('Several days').click();
  await user.field('Name (optional)').fill('Stocktaking');
  await page.getByRole('switch', { name: 'Repeat every year' }).click();
  await user.button('Save').click();

  await user.button('Add company holiday').click();
  await user.radio('Working day').click();
  await pick(/^Date/, '2027-01-16');
  await user.button('Save').click();
  await expect(user.text('2 days off · 1 working day')).toBeVisible();

  await user.button('Next year').click();
  await user.button(/^Stocktaking.*Every year/).click();
  await user.button('Delete').click();
  await user.button('Only this one').click();
  await expect(user.text('None in 2028')).toBeVisible();
  await user.button('Next year').click();
  await expect(user.button(/^Stocktaking/)).toBeVisible();

  await user.restart('/?date=2027-01-16');
  await expect(user.day('2027-01-08')).toHaveAccessibleName(
    /Founding day, Stocktaking \(self-set\)/,
  );
  await expect(user.day('2027-01-16')).toContainText('Work');
  await user.day('2027-01-16').click();
  await user.radio('Full day').click();
  await expect(user.field('Leave note')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
