import { markOf } from '../../calendar/automaticLook.js';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce, useConfirm } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import {
  deleteEventType,
  eventTypeDraft,
  saveEventType,
  usesOfType,
} from '../../services/events/eventTypes.js';
import { TextField } from '../common/controls/TextField.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { ReminderField } from '../reminders/ReminderField.js';

function whatGoesText({ oneOffs, repeats, pastVisits }, t) {
  if (oneOffs + repeats === 0) return t('event.types.delete.unused');
  return [
    oneOffs > 0 && t('event.types.delete.withEvents', { count: oneOffs }),
    repeats > 0 && t('event.types.delete.withRepeats', { count: repeats }),
    repeats > 0 && pastVisits > 0 && t('event.types.delete.withPast', { count: pastVisits }),
  ]
    .filter(Boolean)
    .join('\n');
}

// Without a `type` it adds one.
export function EventTypeForm({ type }) {
  const t = useT();
  const app = useApp();
  const confirm = useConfirm();
  const announce = useAnnounce();
  const form = useForm({
    read: ({ eventTypes }) => eventTypes.get(type?.id),
    draftOf: (stored, data) => eventTypeDraft(data, stored),
    save(fields) {
      const result = saveEventType(app, { ...fields, id: type?.id });
      if (result.undo) announce(t('event.types.saved'), result);
      return result;
    },
  });
  const { draft, change } = form;

  async function confirmDelete() {
    const confirmed = await confirm({
      title: t('event.types.delete.title', { name: type.name }),
      message: whatGoesText(usesOfType(app, type.id), t),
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
        placeholder={markOf({ name: draft.name })}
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
