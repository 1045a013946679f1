import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Chip } from '../common/controls/Chip.js';
import { AppText } from '../common/display/AppText.js';
import { DismissButton } from './DismissButton.js';

// What is left of the welcome once the calendar has something on it.
export function NextSteps({ tiles }) {
  const t = useT();
  return (
    <View style={styles.steps}>
      <AppText role="heading" aria-level={3} size="caption" weight="bold" colour="accent">
        {t('welcome.nextSteps')}
      </AppText>
      <View style={styles.line}>
        <View style={styles.chips}>
          {tiles.map(({ title, look: { icon, mark }, onPress }) => (
            <Chip
              key={title}
              role="button"
              label={title}
              icon={icon}
              mark={mark}
              onPress={onPress}
            />
          ))}
        </View>
        <DismissButton colour="secondary" size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: GAP.hair, paddingTop: GAP.hair },
  line: { flexDirection: 'row', marginRight: -GAP.medium },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
});
