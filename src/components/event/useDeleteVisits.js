import { useApp } from '../../hooks/useApp.js';
import { useAsk } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { deleteVisits } from '../../services/events/visitEdits.js';
import { reachOptions } from './reachOptions.js';

// Gives the bin's action, which asks for the `reach` if `visits` has none.
// `finishWith(act, message)` carries it out and leaves the screen.
export function useDeleteVisits(visits, finishWith) {
  const t = useT();
  const app = useApp();
  const ask = useAsk();
  const { id, date } = visits;

  const askForReach = () =>
    ask({
      icon: 'trash-outline',
      title: t('event.reach.deleteQuestion'),
      message: formatDate(date, 'longWithWeekday', t),
      actions: reachOptions(date, t).map(({ label, value }) => ({ label, value, danger: true })),
    });

  function messageFor(reach) {
    if (reach !== 'all') {
      return t(`event.reach.deleted.${reach}`, { date: formatDate(date, 'shortWithWeekday', t) });
    }
    return t(app.store.data().events.get(id)?.schedule ? 'event.repeatDeleted' : 'event.deleted');
  }

  return async () => {
    const reach = visits.reach ?? (await askForReach());
    if (reach) finishWith(() => deleteVisits(app, { id, date, reach }), messageFor(reach));
  };
}
