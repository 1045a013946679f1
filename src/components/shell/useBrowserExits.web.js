import { useNavigation } from 'expo-router';
import { usePreventRemoveContext, useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';

// Extends a screen's guard against discarding changes to the ways out that only a browser has.
export function useBrowserExits() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isGuarded = usePreventRemoveContext().preventedRoutes[key]?.preventRemove;

  useEffect(() => {
    if (!isGuarded) return undefined;
    const askFirst = (event) => event.preventDefault();
    // The router follows the back button without asking the guard, so it becomes the app's Back.
    function reroute(event) {
      const { userInitiated, cancelable, destination, target } = event;
      const isBack = destination.sameDocument && destination.index < target.currentEntry.index;
      if (!(isBack && userInitiated && cancelable && navigation.isFocused())) return;
      event.preventDefault();
      navigation.goBack();
    }
    const guard = new AbortController();
    window.addEventListener('beforeunload', askFirst, { signal: guard.signal });
    window.navigation?.addEventListener('navigate', reroute, { signal: guard.signal });
    return () => guard.abort();
  }, [isGuarded, navigation]);
}
