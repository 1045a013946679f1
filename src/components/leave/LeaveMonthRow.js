import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { Touchable } from '../common/controls/Touchable.js';
import { LeaveBar } from './LeaveBar.js';
import { LeaveDates } from './LeaveDates.js';

const COLUMN_WIDTH = 40;

export function LeaveMonthRow({ month, days, total, taken, planned, scale }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  // Even columns keep the bars comparable at any text size.
  const column = { minWidth: COLUMN_WIDTH * Math.min(2, useWindowDimensions().fontScale) };
  const spoken = [
    formatDate(month, 'monthWithYear', t),
    t('leave.days', { count: total }),
    planned > 0 && t('leave.plannedDays', { planned }),
  ];

  return (
    <>
      <Touchable
        aria-label={spoken.filter(Boolean).join(t('common.comma'))}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <AppText weight="semibold" style={column}>
          {formatDate(month, 'monthShort', t)}
        </AppText>
        <View style={styles.bar}>
          <LeaveBar taken={taken} planned={planned} scale={scale} />
        </View>
        <AppText
          size="small"
          weight="semibold"
          colour={total > 0 ? 'ink' : 'secondary'}
          style={[column, styles.total]}
        >
          {total}
        </AppText>
        <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={18} colour="secondary" />
      </Touchable>
      {open && <LeaveDates days={days} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  bar: { flex: 1 },
  total: { textAlign: 'right' },
});
