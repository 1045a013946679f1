import { StyleSheet, View } from 'react-native';
import { useT } from '../../../hooks/useT.js';
import { GAP } from '../../../theme/tokens.js';
import { Button } from '../controls/Button.js';
import { AppText } from './AppText.js';
import { Bar } from './Bar.js';

// It stands in the page and not in a modal, as iOS cannot open the share sheet while a modal
// closes. Cancel sits below where the button was, out of reach of a double tap.
export function JobProgress({ label, running: { fraction, cancel } }) {
  const t = useT();
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <AppText size="small" weight="semibold" style={styles.label}>
          {label}
        </AppText>
        <AppText size="small" colour="secondary">
          {t('common.percent', { percent: Math.round(100 * fraction) })}
        </AppText>
      </View>
      <Bar fraction={fraction} label={label} />
      <AppText phrased size="caption" colour="secondary">
        {t('common.keepOpen')}
      </AppText>
      <Button variant="outline" label={t('common.cancel')} onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: GAP.small },
  heading: { flexDirection: 'row', gap: GAP.small },
  label: { flex: 1 },
});
