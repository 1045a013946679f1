import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/tokens.js';
import { Section } from '../common/rows/Section.js';

// One line of chips that scrolls sideways, as the keyboard leaves no room for a second.
export function ChipStrip({ role, label, children }) {
  return (
    <Section label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        <View role={role} aria-label={label} style={styles.chips}>
          {children}
        </View>
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GAP.large },
  chips: { flexDirection: 'row', gap: GAP.small, paddingHorizontal: GAP.large },
});
