import { StyleSheet } from 'react-native';
import { AppText } from '../common/display/AppText.js';

const UNIT = /([^-\d.]+)/;

// Goes inside a large figure on a dark card, and sets the units of 12日3時間 smaller.
export function SmallUnits({ text, negative }) {
  return text.split(UNIT).map((part, index) =>
    UNIT.test(part) ? (
      <AppText
        key={index}
        weight="semibold"
        style={styles.unit}
        colour={negative ? 'onSummaryRed' : 'onSummary'}
      >
        {part}
      </AppText>
    ) : (
      part
    ),
  );
}

// On a phone, a unit's own line height would clip the digits beside it.
const styles = StyleSheet.create({ unit: { lineHeight: undefined } });
