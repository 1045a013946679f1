import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { translatorOf } from '../../services/settings.js';
import { COLOURS } from '../../theme/colours.js';
import { GAP, RADIUS, TYPE } from '../../theme/tokens.js';

// For a crash in the providers themselves, so it uses none of them and nothing from the kit.
export function BareCrashNotice({ app, onRetry }) {
  const t = translatorOf(app.store.getState());
  useEffect(() => void hideSplash(), []);
  return (
    <View role="main" style={styles.screen}>
      <Text role="heading" style={[TYPE.title, styles.words]}>
        {t('settings.crash.title')}
      </Text>
      <Text style={[TYPE.body, styles.words]}>{t('settings.crash.message')}</Text>
      <Pressable role="button" onPress={onRetry} style={styles.button}>
        <Text style={[TYPE.body, styles.label]}>{t('common.tryAgain')}</Text>
      </Pressable>
    </View>
  );
}

const { page, ink, onInk } = COLOURS.light;

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.large,
    padding: GAP.section,
    backgroundColor: page,
  },
  words: { color: ink, textAlign: 'center' },
  button: { padding: GAP.large, borderRadius: RADIUS.pill, backgroundColor: ink },
  label: { color: onInk },
});
