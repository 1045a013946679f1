import { aLeaveDay, aPhoto } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { deliveredReminder, pendingReminders, skipTo } from './support/reminders.js';

const TODAY = '2027-01-07';
const AT_NOON = { dayBefore: null, sameDay: '12:00' };

// Twenty characters as a person counts them, which is the most that a type's name takes.
const awkward = (letter) => `${letter}👨‍👩‍👧\0"'<b>&{{names}}\\`;
const MARK = '<👨‍👩‍👧';
const [
  label,
  typeName,
  eventNote,
  name,
  relation,
  memo,
  todo,
  holiday,
  title,
  body,
  leaveNote,
  caption,
] = [...'ABCDEFGHIJKL'].map(awkward);

test('awkward text in any field comes back unchanged after a restart and in a reminder', async ({
  page,
  user,
}) => {
  test.slow();
  const fields = {
    rule: { Label: label, Mark: MARK },
    type: { Name: typeName, Mark: MARK },
    event: { Note: eventNote },
    birthday: { Name: name, Month: '1', Day: '7', Relationship: relation, Memo: memo },
    holiday: { 'Name (optional)': holiday },
    memo: { Title: title, 'Memo text': `${body}\n$t(common.save) &amp; %s` },
    leave: { 'Leave note': leaveNote },
    photo: { Caption: caption },
  };
  async function type(values) {
    for (const [field, text] of Object.entries(values)) await user.field(field).fill(text);
  }
  async function save(values) {
    await type(values);
    await user.button('Save').click();
    await expect(page).toHaveURL(({ pathname }) => pathname === '/');
  }
  async function expectFields(values) {
    for (const [field, text] of Object.entries(values)) {
      await expect(user.field(field)).toHaveValue(text);
    }
  }
  const rowWith = (text) => page.getByRole('main').getByRole('button').filter({ hasText: text });

  await user.openWith({
    leave: [aLeaveDay({ date: TODAY })],
    photos: [aPhoto({ id: 'photo', date: TODAY })],
    settings: { birthdayNotify: AT_NOON, todoNotify: AT_NOON },
  });

  await test.step('type it', async () => {
    async function remindAtNoon() {
      await user.radio('Same day').click();
      await user.button(/07:00/).click();
      await user.turnWheels({ Hour: '12' });
    }
    await user.goTo('/rule/form?kind=duty', 'New rule');
    await user.radio('Weekly').click();
    await user.checkbox('Thu').click();
    await remindAtNoon();
    await save(fields.rule);
    await user.goTo('/event-type/form', 'New event type');
    await remindAtNoon();
    await save(fields.type);
    await user.goTo('/event/form', 'New event');
    await page.getByRole('radio').filter({ hasText: typeName }).click();
    await save(fields.event);
    await user.goTo('/birthday/form', 'New birthday');
    await save(fields.birthday);
    await user.goTo('/settings/company-holidays/form', 'New company holiday');
    await save(fields.holiday);

    await user.goTo('/todo', 'To-do');
    await type({ 'New to-do': todo });
    await user.button('Add').click();
    await rowWith(todo).click();
    await expectFields({ 'To-do text': todo });
    await type({ 'To-do text': todo + todo });
    await user.button(/^Due date/).click();
    await user.pickDate('2027-01-07');

    await user.goTo('/memo', 'Memo');
    await type(fields.memo);
    await user.goTo('/photo/photo', 'Jan 7, 2027');
    await type(fields.photo);
    await user.goTo(`/day/${TODAY}`, 'January 7');
    await type(fields.leave);
    await user.button('Back').click();
  });

  await test.step('read it after a restart', async () => {
    await user.restart('/');
    const onMonth = [
      label,
      typeName,
      eventNote,
      name,
      relation,
      todo + todo,
      holiday,
      leaveNote,
      caption,
    ];
    for (const text of [...onMonth, MARK]) await expect(user.panel).toContainText(text);

    for (const [path, heading, text, values] of [
      ['/rule', 'Fixed events', label, fields.rule],
      ['/event-type', 'Custom event types', typeName, fields.type],
      ['/birthday', 'Birthdays', name, fields.birthday],
      ['/settings/company-holidays', 'Company holidays', holiday, fields.holiday],
      ['/memo', 'Memo', null, fields.memo],
      ['/photo/photo', 'Jan 7, 2027', null, fields.photo],
      [`/day/${TODAY}`, 'January 7', null, fields.leave],
    ]) {
      await user.goTo(path, heading);
      if (text) await rowWith(text).click();
      await expectFields(values);
    }

    await user.goTo('/search', 'Search');
    await page.getByRole('searchbox').fill(eventNote);
    await expect(rowWith(eventNote)).toHaveCount(1);
  });

  await test.step('read it in the reminder', async () => {
    const reminder = `Today: ${label}, ${typeName}, ${name}’s birthday, ${todo}${todo} (due)`;
    await expect.poll(() => pendingReminders(page)).toContain(`${TODAY} 12:00 ${reminder}`);
    await skipTo(page, `${TODAY}T12:00:00+09:00`);
    await expect(deliveredReminder(page)).toContainText(reminder);
  });
});
