import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from './useFeedback.js';
import { useT } from './useT.js';

// Asks before the screen is left with unsaved input, unless `mayLeave()` holds at that moment.
export function useDiscardGuard(hasUnsaved, mayLeave) {
  const t = useT();
  const confirm = useConfirm();
  const navigation = useNavigation();

  const confirmDiscard = () =>
    confirm({
      icon: 'create-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      cancelLabel: t('common.discard.cancel'),
      action: t('common.discard.action'),
    });

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (mayLeave?.() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
