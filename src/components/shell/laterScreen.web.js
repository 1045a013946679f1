import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { NotLoaded } from '../common/display/NotLoaded.js';
import { Screen } from '../common/screens/Screen.js';

function Awaited({ hasFailed, load }) {
  const t = useT();
  const { colours } = useTheme();
  useEffect(() => void load(), [load]);

  if (!hasFailed) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colours.accent}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Screen title={t('common.notLoaded.title')}>
      <NotLoaded title={t('common.notLoaded.heading')} onRetry={load} />
    </Screen>
  );
}

// A route whose code is fetched by `load()`, or else when its `Screen` is opened.
export function laterScreen(importRoute) {
  const useRoute = create(() => ({ Route: null, hasFailed: false }));

  function load() {
    useRoute.setState({ hasFailed: false });
    importRoute().then(
      (route) => useRoute.setState({ Route: route.default }),
      () => useRoute.setState({ hasFailed: true }),
    );
  }

  function LaterScreen() {
    const { Route, hasFailed } = useRoute();
    return Route ? <Route /> : <Awaited hasFailed={hasFailed} load={load} />;
  }

  return { Screen: LaterScreen, load };
}
