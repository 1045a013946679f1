import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

// On a screen of several steps, Back goes one step back and leaves only from the first.
export function useStepBack(isPastFirst, stepBack) {
  const navigation = useNavigation();
  usePreventRemove(isPastFirst, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) stepBack();
    else navigation.dispatch(action);
  });
}
