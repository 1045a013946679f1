import { useAsk } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { optionsOf } from '../../utils/collections.js';

// Asks when a change applies. Resolves to one of `scopes`, or to null on cancel.
export function useScopeQuestion() {
  const t = useT();
  const ask = useAsk();
  return (scopes) =>
    ask({
      icon: 'calendar-outline',
      title: t('schedule.scope.question'),
      message: t('schedule.scope.explanation'),
      actions: optionsOf(scopes, (value) => t(`schedule.scope.${value}`)),
    });
}
