import { StyleSheet, View } from 'react-native';
import { leftAfterText, lengthText } from '../../calendar/leave/leaveText.js';
import { isOwed } from '../../calendar/leave/lengths.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Banner } from '../common/display/Banner.js';
import { SmallUnits } from './SmallUnits.js';

const colourOf = (length) => (isOwed(length) ? 'onSummaryRed' : 'onSummary');

// Its dark ground keeps red readable on the plum end of the banner.
function Pill({ colour = 'onSummary', children }) {
  const theme = useTheme();
  return (
    <View style={[styles.pill, theme.fill.summary, theme.edge.summaryGlow]}>
      <AppText size="caption" weight="semibold" colour={colour}>
        {children}
      </AppText>
    </View>
  );
}

export function BalanceBanner({ balance, planned, afterPlans }) {
  const t = useT();
  return (
    <Banner accessible style={styles.banner}>
      <View>
        <AppText size="caption" weight="semibold" colour="onSummaryAccent" style={styles.label}>
          {t('leave.balance.today')}
        </AppText>
        <AppText size="display" weight="bold" colour={colourOf(balance)}>
          <SmallUnits text={lengthText(balance, t)} negative={isOwed(balance)} />
        </AppText>
      </View>
      {afterPlans && (
        <View style={styles.pills}>
          <Pill>{t('leave.planned', { length: lengthText(planned, t) })}</Pill>
          <Pill colour={colourOf(afterPlans)}>{leftAfterText(afterPlans, t)}</Pill>
        </View>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { gap: GAP.medium },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.hair,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
