import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, useEffect, useLayoutEffect } from 'react';
import { AppFrame } from './components/shell/AppFrame.js';
import './i18n/pluralRules';
import { fetchLaterScreens, routes } from './routes';

function Screens() {
  useEffect(() => void fetchLaterScreens(), []);
  return <ExpoRoot context={routes} />;
}

// Returns the app's root component. `Surround` wraps the screens.
export function createRoot(app, Surround = Fragment) {
  preventAutoHideAsync();

  return function Root() {
    // Only a screen starts the app. Android also runs this file to update the widget.
    useLayoutEffect(() => void app.start(), []);
    return (
      <AppFrame app={app}>
        <Surround>
          <Screens />
        </Surround>
      </AppFrame>
    );
  };
}
