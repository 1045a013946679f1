import { useEffect, useState } from 'react';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import {
  deleteEvent,
  draftOfEvent,
  newEventDraft,
  saveEvent,
  scheduleOfDraft,
} from '../../services/events.js';
import { DateRow } from '../common/rows/DateRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { TextField } from '../common/controls/TextField.js';
import { ScheduleEditor } from '../schedule/ScheduleEditor.js';
import { EventTypeField } from './EventTypeField.js';

// Edits `event`, or adds one. `date` is where the form starts.
export function EventForm({ event, date }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const announce = useAnnounce();

  const [begun] = useState(() => app.store.getState().begunEvent);
  useEffect(() => app.store.setState({ begunEvent: null }), [app]);

  function save(fields) {
    const result = saveEvent(app, fields);
    // The day beneath may no longer show the event, so say where it is.
    if (result.event && !fields.repeats && (fields.date !== date || event?.schedule)) {
      const day = formatDate(fields.date, 'shortFull', t);
      announce(t('event.nowOn', { date: day }), { undo: event && result.undo });
    }
    return result;
  }
  const form = useForm({
    read: ({ events }) => events.get(event?.id),
    draftOf: (stored, data) => (stored ? draftOfEvent(stored, today) : newEventDraft(data, date)),
    begun,
    save,
  });
  const { draft, errors, change } = form;

  const remove = () =>
    form.finishWith(
      () => deleteEvent(app, event.id),
      event.schedule ? t('event.repeatDeleted') : t('event.deleted'),
    );

  return (
    <FormScreen
      title={event ? t('event.edit') : t('event.new')}
      form={form}
      onDelete={event && remove}
    >
      <TextField label={t('event.title')} {...form.text('title')} />
      <EventTypeField error={errors.typeId} {...form.control('typeId')} />
      <TextField
        multiline
        label={t('event.note')}
        placeholder={t('event.noteExample')}
        {...form.text('note')}
      />
      <RowGroup>
        <DateRow
          title={draft.repeats ? t('event.starts') : t('event.date')}
          {...form.control('date')}
        />
        <SwitchRow title={t('event.repeat')} {...form.control('repeats')} />
      </RowGroup>
      {draft.repeats && (
        <ScheduleEditor
          kind="event"
          stored={event?.schedule}
          value={scheduleOfDraft(draft)}
          error={errors.schedule}
          onChange={(schedule) => change({ schedule })}
        />
      )}
    </FormScreen>
  );
}
