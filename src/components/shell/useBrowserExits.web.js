import { useNavigation } from 'expo-router';
import { usePreventRemoveContext, useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { hasUnsaved } from '../../store/state.js';

// Guards a form's changes, and any that are not stored yet, at the ways out that only a browser has.
export function useBrowserExits() {
  const navigation = useNavigation();
  const { store } = useApp();
  const { key } = useRoute();
  const isGuarded = usePreventRemoveContext().preventedRoutes[key]?.preventRemove;

  useEffect(() => {
    function askFirst(event) {
      if (isGuarded || hasUnsaved(store.getState())) event.preventDefault();
    }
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
    if (isGuarded)
      window.navigation?.addEventListener('navigate', reroute, { signal: guard.signal });
    return () => guard.abort();
  }, [isGuarded, navigation, store]);
}
