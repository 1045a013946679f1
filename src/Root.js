import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment } from 'react';
import { AppFrame } from './components/shell/AppFrame.js';
import './i18n/pluralRules';

const routes = require.context('../app', true, /\.js$/);

// Starts the app and returns its root component. `Surround` wraps the screens.
export function createRoot(app, Surround = Fragment) {
  preventAutoHideAsync();
  app.start();

  return function Root() {
    return (
      <AppFrame app={app}>
        <Surround>
          <ExpoRoot context={routes} />
        </Surround>
      </AppFrame>
    );
  };
}
