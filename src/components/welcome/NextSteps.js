import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Tiles } from '../common/controls/Tiles.js';
import { AppText } from '../common/display/AppText.js';
import { DismissButton } from './DismissButton.js';

// What is left of the welcome once the calendar has something on it.
export function NextSteps({ tiles }) {
  const t = useT();
  return (
    <View style={styles.steps}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={3} size="caption" weight="bold" colour="secondary">
          {t('welcome.nextSteps')}
        </AppText>
        <DismissButton colour="secondary" size={18} />
      </View>
      <Tiles tiles={tiles} />
    </View>
  );
}

const REACH = 6;

const styles = StyleSheet.create({
  steps: { marginHorizontal: -REACH, paddingBottom: GAP.hair },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: REACH,
  },
});
