import { useAsk } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';

// askReach('change' or 'delete') resolves to 'thisYear' or 'onward', or to null on cancel.
export function useYearlyReach() {
  const t = useT();
  const ask = useAsk();
  return (action) =>
    ask({
      icon: 'repeat',
      title: t(`holidays.reach.${action}`),
      message: t('holidays.reach.message'),
      actions: ['thisYear', 'onward'].map((value) => ({
        value,
        label: t(`holidays.reach.${value}`),
        danger: action === 'delete',
      })),
    });
}
