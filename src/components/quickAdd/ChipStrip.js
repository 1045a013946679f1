import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/tokens.js';
import { ChipScroll } from '../common/controls/ChipScroll.js';
import { Section } from '../common/rows/Section.js';

export function ChipStrip({ role, label, children }) {
  return (
    <Section label={label}>
      <ChipScroll>
        <View role={role} aria-label={label} style={styles.chips}>
          {children}
        </View>
      </ChipScroll>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
});
