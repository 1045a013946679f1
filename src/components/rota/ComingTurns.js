import { StyleSheet, View } from 'react-native';
import { turnDates } from '../../calendar/rota/rotaText.js';
import { turnKey } from '../../calendar/rota/turns.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Banner } from '../common/display/Banner.js';
import { Icon } from '../common/display/Icon.js';
import { Section } from '../common/rows/Section.js';

export function ComingTurns({ turns }) {
  const t = useT();
  const today = useToday();
  return (
    <Section hint={t('rota.comingHint')}>
      <Banner style={styles.banner}>
        <AppText size="caption" weight="semibold" colour="onSummarySecondary">
          {t('rota.coming')}
        </AppText>
        <View role="list" aria-label={t('rota.coming')} style={styles.banner}>
          {turns.map((turn) => {
            const colour = turn.isOwn ? 'onSummaryAccent' : 'onSummary';
            return (
              <View key={turnKey(turn)} accessible role="listitem" style={styles.turn}>
                <View style={styles.who}>
                  <AppText size="small" weight="bold" colour={colour} style={styles.name}>
                    {turn.name}
                  </AppText>
                  {turn.isOwn && <Icon name="star" size={14} colour={colour} />}
                </View>
                <AppText size="small" colour="onSummary" style={styles.dates}>
                  {turnDates(turn, today, t)}
                </AppText>
              </View>
            );
          })}
        </View>
      </Banner>
    </Section>
  );
}

const styles = StyleSheet.create({
  banner: { gap: GAP.small },
  turn: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.hair },
  who: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.hair },
  name: { flexShrink: 1 },
  dates: { marginLeft: 'auto' },
});
