import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppContext } from '../../hooks/useApp.js';
import { TranslatorContext } from '../../hooks/useT.js';
import { ThemeContext } from '../../hooks/useTheme.js';
import { translatorOf } from '../../services/settings.js';
import { THEMES } from '../../theme/themes.js';
import { GestureRoot } from '../common/gestures';
import { KeyboardProvider } from '../common/screens/keyboard';
import { BareCrashNotice } from './BareCrashNotice.js';
import { CrashBoundary } from './CrashBoundary.js';
import { DataUnavailable } from './DataUnavailable.js';
import { SystemBars } from './SystemBars';
import { TextScaleProvider } from './TextScaleProvider.js';
import { useFontsReady } from './useFontsReady';
import { useStrayClickGuard } from './useStrayClickGuard';

// Gives everything below it the app, the theme and the language, once data and fonts are there.
function Providers({ app, children }) {
  const areFontsReady = useFontsReady();
  const status = useStore(app.store, (state) => state.status);
  const t = useStore(app.store, translatorOf);
  const chosenTheme = useStore(app.store, (state) => state.data.settings.theme);
  const deviceTheme = useColorScheme();
  const theme = THEMES[chosenTheme] ?? THEMES[deviceTheme] ?? THEMES.light;
  const loaded = status !== 'loading' && areFontsReady;
  useStrayClickGuard();

  useEffect(() => {
    app.device.setPageLanguage(t.lng);
  }, [app, t]);

  useEffect(() => {
    if (loaded) hideSplash();
  }, [loaded]);

  return (
    <AppContext value={app}>
      <ThemeContext value={theme}>
        <TranslatorContext value={t}>
          <GestureRoot style={[styles.frame, theme.fill.page]}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <TextScaleProvider>
                  {loaded && (status === 'ready' ? children : <DataUnavailable status={status} />)}
                </TextScaleProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
            <SystemBars chosenTheme={chosenTheme} theme={theme} />
          </GestureRoot>
        </TranslatorContext>
      </ThemeContext>
    </AppContext>
  );
}

export function AppFrame({ app, children }) {
  return (
    <CrashBoundary app={app} Notice={BareCrashNotice}>
      <Providers app={app}>{children}</Providers>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
