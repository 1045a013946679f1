import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fiscalYearName, fiscalYearSpan } from '../../calendar/fiscalYear.js';
import { useT } from '../../hooks/useT.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { FIRST_YEAR, LAST_YEAR, toDate, yearOf } from '../../utils/dates.js';
import { AppText } from '../common/AppText.js';
import { DateSheet } from '../common/DateSheet.js';
import { IconButton } from '../common/IconButton.js';
import { Touchable } from '../common/Touchable.js';

export function FiscalYearStepper({ year, startMonth, onChange }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('leave.year.previous')}
        disabled={year <= FIRST_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <Touchable aria-live="polite" onPress={() => setChoosing(true)} style={styles.name}>
        <AppText weight="bold" centred>
          {fiscalYearName(year, t)}
        </AppText>
        <AppText size="caption" colour="secondary" centred>
          {fiscalYearSpan(year, startMonth, t)}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('leave.year.next')}
        disabled={year >= LAST_YEAR}
        onPress={() => onChange(year + 1)}
      />
      {choosing && (
        <DateSheet
          title={t('leave.views.year')}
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
