import { markOf } from '../../calendar/automaticLook.js';
import { useApp } from '../../hooks/useApp.js';
import { useConfirm } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import {
  deleteEventType,
  eventsOfType,
  eventTypeDraft,
  saveEventType,
} from '../../services/eventTypes.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { TextField } from '../common/controls/TextField.js';
import { ReminderField } from '../reminders/ReminderField.js';

// Without a `type` it adds one.
export function EventTypeForm({ type }) {
  const t = useT();
  const app = useApp();
  const confirm = useConfirm();
  const form = useForm({
    read: ({ eventTypes }) => eventTypes.get(type?.id),
    draftOf: (stored, data) => eventTypeDraft(data, stored),
    save: (fields) => saveEventType(app, { ...fields, id: type?.id }),
  });
  const { draft, change } = form;

  async function confirmDelete() {
    const count = eventsOfType(app.store.data(), type.id).length;
    const confirmed = await confirm({
      title: t('event.types.delete.title', { name: type.name }),
      message:
        count > 0 ? t('event.types.delete.withEvents', { count }) : t('event.types.delete.unused'),
      action: t('event.types.delete.action'),
    });
    if (confirmed) form.finishWith(() => deleteEventType(app, type.id), t('event.types.deleted'));
  }

  return (
    <FormScreen
      title={type ? t('event.types.edit') : t('event.types.new')}
      form={form}
      onDelete={type && confirmDelete}
    >
      <TextField
        label={t('event.types.name')}
        placeholder={t('event.types.nameExample')}
        autoFocus={!type}
        {...form.text('name')}
      />
      <TextField
        label={t('event.types.mark')}
        hint={t('event.types.markHint')}
        placeholder={markOf({ name: draft.name, mark: '' })}
        autoCorrect={false}
        {...form.text('mark')}
      />
      <RowGroup>
        <ColourRow
          look={{ mark: markOf(draft) || '●', colour: draft.colour }}
          onChange={(colour) => change({ colour })}
        />
      </RowGroup>
      <ReminderField {...form.control('notify')} />
    </FormScreen>
  );
}
