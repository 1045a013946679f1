import { eventLook } from '../../calendar/events/events.js';
import { colourForTitle } from '../../calendar/events/recentEvents.js';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { editsForAnyReach } from '../../services/events/visitEdits.js';
import { TextField } from '../common/controls/TextField.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { EventDays } from './EventDays.js';
import { EventReminderRow } from './EventReminderRow.js';
import { EventTypeField } from './EventTypeField.js';
import { reachOptions } from './reachOptions.js';
import { useDeleteVisits } from './useDeleteVisits.js';
import { useEventForm } from './useEventForm.js';

function OwnColourRow({ form }) {
  const { title, date, colour: chosen } = form.draft;
  const colour = useData((data) => chosen ?? colourForTitle(data, title, date));
  const look = eventLook({ record: { title: title.trim() || '●', colour } });
  return <ColourRow look={look} onChange={form.control('colour').onChange} />;
}

// Edits `visits`, or adds an event when they have no `id`. Where it was opened from one day of a
// repeat, `onReopen({ reach, begun })` starts it over for other visits.
export function EventForm({ visits, begun, onReopen }) {
  const t = useT();
  const form = useEventForm(visits, begun);
  const { draft, opened } = form;
  const hasType = useData(({ eventTypes }) => Boolean(eventTypes.get(draft.typeId)));
  const remove = useDeleteVisits(onReopen ? { ...visits, reach: null } : visits, form.finishWith);

  return (
    <FormScreen
      title={visits.id ? t('event.edit') : t('event.new')}
      form={form}
      onDelete={visits.id && remove}
    >
      {onReopen && (
        <RowGroup>
          <ChoiceRow
            title={t('event.reach.label')}
            options={reachOptions(visits.date, t)}
            value={visits.reach}
            onChange={(reach) => onReopen({ reach, begun: editsForAnyReach(draft, opened) })}
          />
        </RowGroup>
      )}
      <TextField
        label={t('event.title')}
        placeholder={t('event.titleExample')}
        autoFocus={!visits.id && !begun?.title && !begun?.typeId}
        autoComplete="off"
        {...form.text('title')}
      />
      <EventDays form={form} canRepeat={visits.reach !== 'one'} isWhole={visits.reach === 'all'} />
      <TextField
        multiline
        label={t('event.note')}
        placeholder={t('event.noteExample')}
        {...form.text('note')}
      />
      <EventTypeField form={form} />
      <RowGroup>
        <EventReminderRow form={form} />
        {!hasType && <OwnColourRow form={form} />}
      </RowGroup>
    </FormScreen>
  );
}
