import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { birthdayDraft, deleteBirthday, saveBirthday } from '../../services/birthdays.js';
import { FormScreen } from '../common/FormScreen.js';
import { TextField } from '../common/TextField.js';
import { BirthDateField } from './BirthDateField.js';

export function BirthdayForm({ birthday }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const form = useForm(birthdayDraft(birthday), (draft) => saveBirthday(app, draft));
  const { draft, errors, change } = form;

  const textField = (name) => ({
    label: t(`birthday.form.${name}`),
    initialText: draft[name],
    error: errors[name],
    onChangeText: (text) => change({ [name]: text }),
  });

  function remove() {
    const deleted = deleteBirthday(app, birthday.id);
    if (deleted) announce(t('birthday.deleted', { name: birthday.name }), deleted);
    form.finish();
  }

  return (
    <FormScreen
      title={birthday ? t('birthday.form.editTitle') : t('birthday.form.newTitle')}
      form={form}
      onDelete={birthday && remove}
    >
      <TextField {...textField('name')} autoCapitalize="words" />
      <BirthDateField
        value={draft.born}
        error={errors.born}
        onChange={(born) => change({ born })}
      />
      <TextField
        {...textField('relation')}
        autoCapitalize="none"
        placeholder={t('birthday.form.relationExample')}
      />
      <TextField {...textField('memo')} multiline placeholder={t('birthday.form.memoExample')} />
    </FormScreen>
  );
}
