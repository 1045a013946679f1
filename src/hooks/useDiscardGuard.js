import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useAsk } from './useFeedback.js';
import { useT } from './useT.js';

// Asks before the screen is left with unsaved input, unless `mayLeave()` holds at that moment.
export function useDiscardGuard(hasUnsaved, mayLeave) {
  const t = useT();
  const ask = useAsk();
  const navigation = useNavigation();

  const confirmDiscard = () =>
    ask({
      icon: 'create-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      cancelLabel: t('common.discard.cancel'),
      actions: [{ label: t('common.discard.action'), danger: true }],
    });

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (mayLeave?.() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
