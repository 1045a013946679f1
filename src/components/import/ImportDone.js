import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppState } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { Headline } from '../common/display/Headline.js';
import { Screen } from '../common/screens/Screen.js';
import { resultText } from './importText.js';

export function ImportDone({ plan, undo, onUndone, onStartOver }) {
  const t = useT();
  const router = useRouter();
  const announce = useAnnounce();
  const canUndo = useAppState(undo.isPossible);
  const title = t('importing.done.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // The month is where a mistake shows, so Undo comes along.
  function viewCalendar() {
    router.dismissTo('/');
    announce(title, { undo });
  }

  function takeBack() {
    undo();
    onUndone();
    announce(t('importing.done.undone'));
  }

  return (
    <Screen
      title={t('importing.title')}
      mainAction={{ label: t('importing.done.view'), onPress: viewCalendar }}
    >
      <View role="alert" style={styles.result}>
        <Headline icon="checkmark" colour="green" title={title} message={resultText(plan, t)} />
      </View>
      <Button large variant="outline" label={t('importing.done.again')} onPress={onStartOver} />
      {canUndo && (
        <Button variant="quiet" icon="arrow-undo" label={t('common.undo')} onPress={takeBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: 2 * GAP.section, paddingBottom: GAP.section },
});
