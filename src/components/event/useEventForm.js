import { useMemo } from 'react';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { draftOfVisits, eventOfVisits, saveVisits } from '../../services/events/visitEdits.js';

// The day beneath may no longer show the event, so a moved one says where it is.
function savedText({ date, reach }, draft, opened, t) {
  if (draft.repeat === 'never' && draft.date !== opened.date) {
    return t('event.nowOn', { date: formatDate(draft.date, 'shortFull', t) });
  }
  if (reach === 'all') return t('event.saved');
  return t(`event.reach.saved.${reach}`, { date: formatDate(date, 'shortWithWeekday', t) });
}

// A form for those visits, or for a new event. `stored` is what it edits, as it is now.
export function useEventForm(visits, begun) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const announce = useAnnounce();
  const data = useData((all) => all);
  const stored = useMemo(() => eventOfVisits(data, visits), [data, visits]);

  const form = useForm({
    read: (latest) => eventOfVisits(latest, visits),
    draftOf: (_, latest) => draftOfVisits({ data: latest, today }, visits),
    begun,
    save(draft, opened) {
      const result = saveVisits(app, draft, visits);
      if (result.undo) announce(savedText(visits, draft, opened, t), result);
      return result;
    },
  });
  return { ...form, stored };
}
