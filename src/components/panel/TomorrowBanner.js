import { StyleSheet, View } from 'react-native';
import { itemLook, itemTitle } from '../../calendar/items.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { clipped, joinDetails, listSome } from '../../i18n/sentences.js';
import { GAP, RADIUS } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Banner } from '../common/display/Banner.js';
import { Icon } from '../common/display/Icon.js';

const MOST_NAMED = 4;
const NOTE_LENGTH = 80;

const namesOf = (items, t) => listSome(items, MOST_NAMED, (item) => itemTitle(item, t), t);

function detailOf({ items, later }, t) {
  const notes = items.slice(0, MOST_NAMED).map(({ record }) => clipped(record.note, NOTE_LENGTH));
  const next =
    later &&
    t('panel.nextCollection', {
      date: formatDate(later.date, 'shortWithWeekday', t),
      names: namesOf(later.items, t),
    });
  return joinDetails([...new Set(notes), next], t);
}

// `coming` is from comingUp. A `brief` one has one line of names, for the folded panel.
export function TomorrowBanner({ coming, brief }) {
  const t = useT();
  const { items } = coming;
  const icon = items.length === 1 && itemLook(items[0]).icon;
  const detail = brief ? '' : detailOf(coming, t);
  const limits = { maxFontSizeMultiplier: brief ? 1.3 : 1.5, numberOfLines: brief ? 1 : 2 };
  return (
    <Banner style={[styles.banner, brief && styles.brief]}>
      <View style={styles.words}>
        <AppText size="caption" weight="bold" colour="onSummaryAccent" maxFontSizeMultiplier={1.15}>
          {t('dates.tomorrow')}
        </AppText>
        {icon && !brief && <Icon name={icon} size={18} colour="onSummary" />}
        <AppText phrased weight="bold" colour="onSummary" style={styles.line} {...limits}>
          {items.length > 0 ? namesOf(items, t) : t('panel.noCollection')}
        </AppText>
        {detail !== '' && (
          <AppText size="caption" colour="onSummary" style={styles.line} {...limits}>
            {detail}
          </AppText>
        )}
      </View>
      {!brief && <Icon name="chevron-forward" size={18} colour="onSummary" />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    paddingHorizontal: GAP.medium,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  // Reaches into the margin that the header keeps for words.
  brief: { marginLeft: -6, paddingVertical: 2 },
  // Names or a detail that do not fit on the line take the next.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.small,
  },
  line: { maxWidth: '100%' },
});
