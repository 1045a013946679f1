import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useAsk } from './useFeedback.js';
import { useT } from './useT.js';

export const discardQuestion = (t) => ({
  icon: 'create-outline',
  title: t('common.discard.title'),
  message: t('common.discard.message'),
  cancelLabel: t('common.discard.cancel'),
  actions: [{ label: t('common.discard.action'), danger: true }],
});

// Asks before the screen is left with unsaved input, unless `mayLeave()` holds at that moment.
export function useDiscardGuard(hasUnsaved, mayLeave) {
  const t = useT();
  const ask = useAsk();
  const navigation = useNavigation();

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (mayLeave?.() || (await ask(discardQuestion(t)))) navigation.dispatch(data.action);
  });
}
