import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../hooks/useT.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { Tiles } from '../common/controls/Tiles.js';
import { AppText } from '../common/display/AppText.js';
import { Banner } from '../common/display/Banner.js';
import { DismissButton } from './DismissButton.js';

// On a lower screen the greeting would push the tiles out of sight, so they come first, lying flat.
const GREETS_FIRST_FROM_HEIGHT = 755;

// Greets someone who has entered nothing yet.
export function Welcome({ tiles }) {
  const t = useT();
  const router = useRouter();
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const greetsFirst = height / useTextScale() >= GREETS_FIRST_FROM_HEIGHT;
  const steps = <Tiles upright={greetsFirst} tiles={tiles} />;
  return (
    <View style={styles.welcome}>
      {!greetsFirst && steps}
      <Banner style={styles.banner}>
        <AppText size="caption" weight="bold" colour="onSummaryAccent" style={styles.eyebrow}>
          {t('welcome.eyebrow')}
        </AppText>
        <AppText role="heading" aria-level={3} size="title" weight="bold" colour="onSummary">
          {t('welcome.title')}
        </AppText>
        <AppText phrased size="small" colour="onSummary">
          {t('welcome.message')}
        </AppText>
        <DismissButton colour="onSummary" style={styles.dismiss} />
      </Banner>
      {greetsFirst && steps}
      <Button
        variant="quiet"
        label={t('welcome.restore')}
        onPress={() => router.navigate('/settings/backup')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: GAP.small },
  banner: { gap: 2, paddingHorizontal: 20, paddingVertical: GAP.large },
  eyebrow: { marginRight: TARGET, letterSpacing: 1.5 },
  dismiss: { position: 'absolute', top: GAP.hair, right: GAP.small },
});
