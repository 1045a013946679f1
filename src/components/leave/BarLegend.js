import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { LeaveBar } from './LeaveBar.js';

const SAMPLES = { taken: { taken: 1, planned: 0 }, planned: { taken: 0, planned: 1 } };

export function BarLegend() {
  const t = useT();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(SAMPLES).map(([state, sample]) => (
        <View key={state} style={styles.entry}>
          <View style={styles.sample}>
            <LeaveBar {...sample} scale={1} />
          </View>
          <AppText size="caption" colour="secondary">
            {t(`leave.states.${state}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'center', gap: GAP.large, marginTop: -GAP.small },
  entry: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  sample: { width: GAP.section },
});
