import { useAsk } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';

// Wraps `save(draft, scope)` for useForm. When it answers `{ needsScope }`, this asks and saves again.
export function useSaveWithScope(save) {
  const t = useT();
  const ask = useAsk();
  return async (draft) => {
    const result = await save(draft);
    if (!result?.needsScope) return result;
    const scope = await ask({
      icon: 'calendar-outline',
      title: t('schedule.scope.title'),
      message: t('schedule.scope.message'),
      actions: ['fromToday', 'allDates'].map((value) => ({
        value,
        label: t(`schedule.scope.${value}`),
      })),
    });
    return scope ? save(draft, scope) : { cancelled: true };
  };
}
