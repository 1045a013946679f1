import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../hooks/useT.js';
import { GAP, TARGET } from '../../../theme/tokens.js';
import { FIRST_YEAR, LAST_YEAR, toDate, yearOf } from '../../../utils/dates.js';
import { AppText } from '../display/AppText.js';
import { MonthSheet } from '../overlays/MonthSheet.js';
import { IconButton } from './IconButton.js';
import { Touchable } from './Touchable.js';

// Arrows on either side of a year's `title`, which opens a wheel for longer jumps.
export function YearStepper({ year, title, detail, previousLabel, nextLabel, onChange }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        disabled={year <= FIRST_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <Touchable aria-live="polite" onPress={() => setChoosing(true)} style={styles.name}>
        <AppText weight="bold" centred>
          {title}
        </AppText>
        <AppText size="caption" colour="secondary" centred>
          {detail}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        disabled={year >= LAST_YEAR}
        onPress={() => onChange(year + 1)}
      />
      {choosing && (
        <MonthSheet
          title={t('dates.year')}
          parts={['year']}
          value={toDate(year, 1, 1)}
          onPick={(date) => onChange(yearOf(date))}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Sits close to the card that it heads.
  stepper: { flexDirection: 'row', alignItems: 'center', marginBottom: -GAP.small },
  name: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
});
