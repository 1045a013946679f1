import { useApp } from '../../hooks/useApp.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { birthdayDraft, deleteBirthday, saveBirthday } from '../../services/birthdays.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { TextField } from '../common/controls/TextField.js';
import { BirthDateField } from './BirthDateField.js';

export function BirthdayForm({ birthday }) {
  const t = useT();
  const app = useApp();
  const form = useForm({
    read: ({ birthdays }) => birthdays.get(birthday?.id),
    draftOf: birthdayDraft,
    save: (draft) => saveBirthday(app, draft),
  });
  const textField = (name) => ({ label: t(`birthday.form.${name}`), ...form.text(name) });
  const remove = () =>
    form.finishWith(() => deleteBirthday(app, birthday.id), t('birthday.deleted'));

  return (
    <FormScreen
      title={birthday ? t('birthday.form.editTitle') : t('birthday.form.newTitle')}
      form={form}
      onDelete={birthday && remove}
    >
      <TextField {...textField('name')} autoCapitalize="words" />
      <BirthDateField error={form.errors.born} {...form.control('born')} />
      <TextField
        {...textField('relation')}
        autoCapitalize="none"
        placeholder={t('birthday.form.relationExample')}
      />
      <TextField {...textField('memo')} multiline placeholder={t('birthday.form.memoExample')} />
    </FormScreen>
  );
}
