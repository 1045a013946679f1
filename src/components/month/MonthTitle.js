import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { TARGET } from '../../theme/tokens.js';
import { firstOfMonth, monthOf } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { DateSheet } from '../common/overlays/DateSheet.js';
import { Touchable } from '../common/controls/Touchable.js';

// What "September 2027" needs beside the four buttons.
const FULL_NAME_FROM_WIDTH = 375;

export const MonthTitle = memo(function MonthTitle({ month, onJump }) {
  const t = useT();
  const { width, fontScale } = useWindowDimensions();
  const [jumping, setJumping] = useState(false);
  const style = width / fontScale >= FULL_NAME_FROM_WIDTH ? 'month' : 'monthShort';

  return (
    <View role="heading" aria-live="polite" style={styles.heading}>
      <Touchable
        accessibilityHint={t('month.jump')}
        onPress={() => setJumping(true)}
        style={styles.button}
      >
        <AppText size="title" weight="bold" maxFontSizeMultiplier={1.2}>
          {formatDate(month, style, t)}{' '}
          <AppText colour="secondary" maxFontSizeMultiplier={1.2}>
            {formatDate(month, 'year', t)}
          </AppText>
        </AppText>
      </Touchable>
      {jumping && (
        <DateSheet
          title={t('month.jump')}
          parts={['year', 'month']}
          value={firstOfMonth(month)}
          onPick={(date) => onJump(monthOf(date))}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'flex-start' },
  button: { maxWidth: '100%', minHeight: TARGET, justifyContent: 'center' },
});
