import { OCCASIONS } from '../../calendar/birthdays/birthdays.js';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { birthdayDraft, deleteBirthday, saveBirthday } from '../../services/birthdays.js';
import { optionsOf } from '../../utils/collections.js';
import { Segmented } from '../common/controls/Segmented.js';
import { TextField } from '../common/controls/TextField.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { ReminderRow } from '../reminders/ReminderRow.js';
import { useReminderSetting } from '../reminders/useReminderSetting.js';
import { BirthDateField } from './BirthDateField.js';

export function BirthdayForm({ birthday }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const reminder = useReminderSetting('birthdayNotify');
  const form = useForm({
    read: ({ birthdays }) => birthdays.get(birthday?.id),
    draftOf: birthdayDraft,
    save(draft) {
      const result = saveBirthday(app, draft);
      // Its place in the list may be far out of sight.
      if (result.undo) announce(t('birthday.saved', { name: result.birthday.name }), result);
      return result;
    },
  });
  const { occasion } = form.draft;
  const textField = (name) => ({
    label: t(`birthday.form.${name}`),
    placeholder: t(`birthday.form.examples.${occasion}.${name}`),
    ...form.text(name),
  });
  const remove = () =>
    form.finishWith(
      () => deleteBirthday(app, birthday.id),
      t(`birthday.deleted.${birthday.occasion}`),
    );

  return (
    <FormScreen
      title={t(`birthday.form.${birthday ? 'editTitle' : 'newTitle'}.${occasion}`)}
      form={form}
      onDelete={birthday && remove}
    >
      <Segmented
        label={t('birthday.form.occasion')}
        options={optionsOf(Object.keys(OCCASIONS), (value) => t(`birthday.occasions.${value}`))}
        {...form.control('occasion')}
      />
      <TextField {...textField('name')} autoCapitalize="words" />
      <BirthDateField occasion={occasion} error={form.errors.born} {...form.control('born')} />
      <TextField {...textField('relation')} autoCapitalize="none" />
      <TextField {...textField('memo')} multiline />
      <Section hint={t('birthday.form.reminderHint')}>
        <RowGroup>
          <ReminderRow {...reminder} />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
