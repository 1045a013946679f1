import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

// Tells the system of a theme chosen in the app, so that its bars, sheets and keyboard follow.
export function SystemBars({ chosenTheme, theme }) {
  const symbols = theme.scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    Appearance.setColorScheme(chosenTheme === 'system' ? 'unspecified' : chosenTheme);
  }, [chosenTheme]);

  return (
    <>
      <StatusBar style={symbols} />
      <NavigationBar style={symbols} />
    </>
  );
}
