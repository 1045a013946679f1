import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { itemLook } from '../../calendar/itemLook.js';
import { itemTitle, joinDetails } from '../../calendar/itemText.js';
import { memoTitle } from '../../calendar/memos.js';
import { todoDateLine } from '../../calendar/todos.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { IconTile } from '../common/display/IconTile.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Excerpt } from './Excerpt.js';

const MEMO_LOOK = { icon: 'document-text', colour: 'gold' };

function placeOf({ kind, record, date }) {
  switch (kind) {
    case 'photo':
      return { pathname: '/photo/[id]', params: { id: record.id } };
    case 'birthday':
      return { pathname: '/birthday/form', params: { id: record.id } };
    case 'todo':
    case 'doneTodo':
      return { pathname: '/todo', params: { id: record.id } };
    case 'memo':
      return `/memo?page=${record.index + 1}`;
    default:
      return `/day/${date}`;
  }
}

function dateLine({ kind, record, date }, today, t) {
  if (kind === 'memo') return t('memo.edited', { date: formatDate(date, 'shortWithYear', t) });
  if (kind === 'todo' || kind === 'doneTodo') {
    return (
      todoDateLine(record, today, t)?.text ??
      t('search.added', { date: formatDate(date, 'shortWithYear', t) })
    );
  }
  return joinDetails([formatDate(date, 'shortFull', t), relativeDay(date, today, t)], t);
}

export const ResultRow = memo(function ResultRow({ entry, words }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const { kind, record, title, note } = entry;

  function open() {
    Keyboard.dismiss();
    router.navigate(placeOf(entry));
  }

  return (
    <Touchable testID="search-result" onPress={open} style={styles.row}>
      <IconTile {...(kind === 'memo' ? MEMO_LOOK : itemLook(entry))} />
      <View style={styles.words}>
        {title.text ? (
          <Excerpt source={title} words={words} weight="semibold" />
        ) : (
          <AppText weight="semibold">
            {kind === 'memo' ? memoTitle(record, t) : itemTitle(entry, t)}
          </AppText>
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
