import { StyleSheet, View } from 'react-native';
import { ruleLabel } from '../../calendar/rules/rules.js';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { addDays } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';

const SMALL_PRINT = {
  size: 'caption',
  centred: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.15,
};

// The first round of a rotation, seven days to a row.
export function SequenceGrid({ start, sequence }) {
  const t = useT();
  const theme = useTheme();
  const rules = useData((data) => data.rules);

  return (
    <Card role="list" aria-label={t('roster.rotation.sequence')} style={styles.grid}>
      {sequence.map((id, index) => {
        const rule = rules.get(id);
        const colour = rule?.colour ?? 'grey';
        const isSolid = rule?.shift?.isOff === false;
        return (
          <View key={index} accessible role="listitem" style={styles.day}>
            <AppText colour="secondary" {...SMALL_PRINT}>
              {formatDate(addDays(start, index), 'day', t)}
            </AppText>
            <View style={[styles.shift, (isSolid ? theme.fill : theme.tint)[colour]]}>
              <AppText weight="bold" colour={isSolid ? 'onInk' : colour} {...SMALL_PRINT}>
                {rule ? ruleLabel(rule, t) : '–'}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 6,
    paddingVertical: GAP.small,
  },
  day: { width: '14.28%', gap: 2, paddingHorizontal: 1, paddingBottom: GAP.hair },
  shift: { paddingVertical: 6, borderRadius: GAP.small },
});
