import { StyleSheet, View } from 'react-native';
import { lengthText } from '../../calendar/leave/leaveText.js';
import { isOwed } from '../../calendar/leave/lengths.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';

function Tile({ label, length, date }) {
  const t = useT();
  return (
    <Card accessible style={styles.tile}>
      <AppText size="caption" weight="semibold" colour="secondary">
        {label}
      </AppText>
      <AppText size="title" weight="bold" colour={isOwed(length) ? 'red' : 'ink'}>
        {lengthText(length, t)}
      </AppText>
      <AppText size="caption" colour="secondary">
        {formatDate(date, 'shortWithYear', t)}
      </AppText>
    </Card>
  );
}

export function BalanceTiles({ carriedOver, grants }) {
  const t = useT();
  const today = useToday();
  const latest = grants.findLast(({ date, replaces }) => replaces && date <= today);
  const next = grants.find(({ date, days }) => days > 0 && date > today);
  return (
    <View style={styles.tiles}>
      {latest && (
        <Tile label={t('leave.balance.carriedOver')} length={carriedOver} date={latest.date} />
      )}
      <Tile
        label={t('leave.balance.nextGrant')}
        length={{ days: next.days, hours: 0 }}
        date={next.date}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.medium,
  },
});
