import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { itemLink, itemLook, itemTitle, kindOf } from '../../calendar/items.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { IconTile } from '../common/display/IconTile.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Excerpt } from './Excerpt.js';

function dateLine(entry, today, t) {
  const { date } = entry;
  return (
    kindOf(entry).search?.dateLine?.(entry, today, t) ??
    joinDetails([formatDate(date, 'shortFull', t), relativeDay(date, today, t)], t)
  );
}

export const ResultRow = memo(function ResultRow({ entry, words }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const { title, note } = entry;

  function open() {
    Keyboard.dismiss();
    router.navigate(entry.link ?? itemLink(entry));
  }

  return (
    <Touchable testID="search-result" onPress={open} style={styles.row}>
      <IconTile {...itemLook(entry)} />
      <View style={styles.words}>
        {title.text ? (
          <Excerpt source={title} words={words} weight="semibold" />
        ) : (
          <AppText weight="semibold">{itemTitle(entry, t)}</AppText>
        )}
        {Boolean(note.text) && <Excerpt source={note} words={words} size="small" />}
        <AppText size="caption" colour="secondary">
          {dateLine(entry, today, t)}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, paddingVertical: GAP.medium },
  words: { flex: 1 },
});
