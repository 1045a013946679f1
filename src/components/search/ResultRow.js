import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { itemLink, itemLook, itemTitle, kindOf } from '../../calendar/items.js';
import { passagesOf } from '../../calendar/search/passages.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { IconTile } from '../common/display/IconTile.js';
import { Excerpt } from './Excerpt.js';

const LINES_OF_A_LONG_TEXT = 3;
// Past the tile, in line with the words above.
const INDENT = 48;

function dateLine(entry, today, t) {
  const { date } = entry;
  return (
    kindOf(entry).search?.dateLine?.(entry, today, t) ??
    joinDetails([formatDate(date, 'shortFull', t), relativeDay(date, today, t)], t)
  );
}

// `onShowEarlier` is given for a repeat whose earlier days are not listed yet.
export function ResultRow({ entry, words, onShowEarlier }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const below = [styles.below, useTheme().edge.line];
  const earlierCount = useMemo(() => entry.earlier?.().length, [entry]);
  const { title, note } = entry;
  const linkToMatch = kindOf(entry).search?.linkToMatch;
  const [best, ...others] = passagesOf(note, words, linkToMatch ? LINES_OF_A_LONG_TEXT : 1);

  function open({ match }) {
    Keyboard.dismiss();
    router.navigate((match && linkToMatch?.(entry, match)) ?? entry.link ?? itemLink(entry));
  }

  return (
    <>
      <Touchable testID="search-result" onPress={() => open(best)} style={styles.row}>
        <IconTile {...itemLook(entry)} />
        <View style={styles.words}>
          {title.text ? (
            <Excerpt passage={passagesOf(title, words)[0]} words={words} weight="semibold" />
          ) : (
            <AppText weight="semibold">{itemTitle(entry, t)}</AppText>
          )}
          {Boolean(note.text) && <Excerpt passage={best} words={words} size="small" />}
          <AppText size="caption" colour="secondary">
            {dateLine(entry, today, t)}
          </AppText>
        </View>
      </Touchable>
      {others.map((passage, index) => (
        <Touchable key={index} onPress={() => open(passage)} style={below}>
          <Excerpt passage={passage} words={words} size="small" />
        </Touchable>
      ))}
      {onShowEarlier && earlierCount > 0 && (
        <Touchable onPress={onShowEarlier} style={below}>
          <AppText size="small" weight="semibold" colour="accent">
            {t('search.showEarlier', { number: earlierCount })}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, paddingVertical: GAP.medium },
  words: { flex: 1 },
  below: {
    minHeight: TARGET,
    justifyContent: 'center',
    marginLeft: INDENT,
    paddingVertical: GAP.small,
    borderTopWidth: 1,
  },
});
