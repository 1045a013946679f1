import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { formatDate, monthName } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { range } from '../../utils/collections.js';
import { lengthOfMonth, toDate, twoDigits } from '../../utils/dates.js';
import { Wheel } from '../common/controls/Wheel.js';
import { AppText } from '../common/display/AppText.js';
import { WheelSheet } from '../common/overlays/WheelSheet.js';
import { SheetRow } from '../common/rows/SheetRow.js';

const SUGGESTED = '04-01';
// It has only the days that every year has.
const COMMON_YEAR = 2001;

function CommonDateSheet({ value, onChange, onClose }) {
  const t = useT();
  const [[month, wantedDay], setWanted] = useState((value ?? SUGGESTED).split('-').map(Number));
  const days = range(1, lengthOfMonth(COMMON_YEAR, month));
  const day = Math.min(wantedDay, days.length);
  return (
    <WheelSheet
      title={t('leave.rules.commonDate')}
      onDone={() => onChange(`${twoDigits(month)}-${twoDigits(day)}`)}
      onClear={value ? () => onChange(null) : undefined}
      onClose={onClose}
    >
      <View style={styles.content}>
        <AppText size="small" colour="secondary">
          {t('leave.rules.commonDateHint')}
        </AppText>
        <View style={styles.wheels}>
          <Wheel
            label={t('dates.month')}
            options={range(1, 12).map((each) => ({ value: each, label: monthName(each, t) }))}
            value={month}
            onChange={(chosen) => setWanted((wanted) => [chosen, wanted[1]])}
          />
          <Wheel
            label={t('dates.day')}
            options={days.map((each) => ({
              value: each,
              label: formatDate(toDate(COMMON_YEAR, month, each), 'day', t),
            }))}
            value={day}
            onChange={(chosen) => setWanted((wanted) => [wanted[0], chosen])}
          />
        </View>
      </View>
    </WheelSheet>
  );
}

// `value` is an MM-DD, or null for none.
export function CommonDateRow({ value, onChange }) {
  const t = useT();
  return (
    <SheetRow
      title={t('leave.rules.commonDate')}
      value={
        value ? formatDate(`${COMMON_YEAR}-${value}`, 'short', t) : t('leave.rules.noCommonDate')
      }
      sheet={(close) => <CommonDateSheet value={value} onChange={onChange} onClose={close} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: GAP.medium },
  wheels: { flexDirection: 'row', justifyContent: 'center', gap: GAP.small },
});
