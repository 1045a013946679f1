import { StyleSheet, View } from 'react-native';
import { ruleLabel } from '../../calendar/rules/rules.js';
import { useData } from '../../hooks/useApp.js';
import { useColumnWidth } from '../../hooks/useScreenWidth.js';
import { useT } from '../../hooks/useT.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatDate } from '../../i18n/formatDate.js';
import { textEms } from '../../theme/textWidth.js';
import { GAP, TYPE } from '../../theme/tokens.js';
import { range } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';

const LARGEST_SCALE = 1.4;
const SMALL_PRINT = {
  size: 'caption',
  centred: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: LARGEST_SCALE,
};

// The first round of a rotation, a week to a row. A name that does not fit gives way to its mark.
export function SequenceGrid({ start, sequence }) {
  const t = useT();
  const theme = useTheme();
  const rules = useData((data) => data.rules);
  const fontSize = TYPE.caption.fontSize * Math.min(useTextScale(), LARGEST_SCALE);
  const room = (useColumnWidth() - 2 * GAP.section) / 7;
  const fits = (name) => textEms(name) * fontSize <= room - GAP.hair;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {range(0, 6).map((index) => (
          <AppText key={index} weight="semibold" style={styles.day} {...SMALL_PRINT}>
            {formatDate(addDays(start, index), 'weekdayShort', t)}
          </AppText>
        ))}
      </View>
      <View role="list" aria-label={t('roster.rotation.sequence')} style={styles.week}>
        {sequence.map((id, index) => {
          const rule = rules.get(id);
          const name = rule ? ruleLabel(rule, t) : '–';
          const day = formatDate(addDays(start, index), 'day', t);
          const colour = rule?.colour ?? 'grey';
          const isSolid = rule?.shift?.isOff === false;
          return (
            <View
              key={index}
              accessible
              role="listitem"
              aria-label={`${day} ${name}`}
              style={styles.day}
            >
              <AppText colour="secondary" {...SMALL_PRINT}>
                {day}
              </AppText>
              <View style={[styles.shift, (isSolid ? theme.fill : theme.tint)[colour]]}>
                <AppText weight="bold" colour={isSolid ? 'onInk' : colour} {...SMALL_PRINT}>
                  {fits(name) ? name : rule.mark}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingVertical: GAP.small },
  week: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: '14.28%', gap: 2, paddingHorizontal: 1, paddingBottom: GAP.hair },
  shift: { paddingVertical: 6, borderRadius: GAP.small },
});
