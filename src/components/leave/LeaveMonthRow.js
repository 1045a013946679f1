import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lengthFigure, lengthText } from '../../calendar/leave/leaveText.js';
import { isNothing } from '../../calendar/leave/lengths.js';
import { useT } from '../../hooks/useT.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { LeaveBar } from './LeaveBar.js';
import { LeaveDates } from './LeaveDates.js';

const COLUMN_WIDTH = 40;

export function LeaveMonthRow({ month, days, total, planned, bar, hasWideTotal }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  // Even columns keep the bars comparable at any text size.
  const minWidth = COLUMN_WIDTH * useTextScale();
  const spoken = [
    formatDate(month, 'monthWithYear', t),
    lengthText(total, t),
    !isNothing(planned) && t('leave.planned', { length: lengthText(planned, t) }),
  ];

  return (
    <>
      <Touchable
        aria-label={spoken.filter(Boolean).join(t('common.comma'))}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <AppText weight="semibold" style={{ minWidth }}>
          {formatDate(month, 'monthShort', t)}
        </AppText>
        <View style={styles.bar}>
          <LeaveBar {...bar} />
        </View>
        <AppText
          size="small"
          weight="semibold"
          colour={isNothing(total) ? 'secondary' : 'ink'}
          style={[styles.total, { minWidth: hasWideTotal ? 2 * minWidth : minWidth }]}
        >
          {lengthFigure(total, t)}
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
