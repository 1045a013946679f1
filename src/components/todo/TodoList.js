import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { useTodoOrder } from './useTodoOrder.js';
import { GAP, MAIN_TARGET, TARGET } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { ScreenList } from '../common/screens/ScreenList.js';
import { Section } from '../common/rows/Section.js';
import { TodoRow } from './TodoRow.js';
import { TodoSummary } from './TodoSummary.js';
import { KeyboardAwareScrollView } from '../common/screens/keyboard';

// Keeps the row being edited, with its buttons, above the keyboard and the quick entry.
const renderScroller = (props) => (
  <KeyboardAwareScrollView {...props} bottomOffset={MAIN_TARGET + TARGET + 2 * GAP.section} />
);

export function TodoList({ linkedId }) {
  const t = useT();
  const todos = useTodoOrder();
  const [editingId, setEditingId] = useState(null);
  // A linked to-do is lifted to the top, as rows of uneven height cannot be scrolled to unseen.
  const listed = useMemo(() => todos.filter(({ id }) => id !== linkedId), [todos, linkedId]);

  const row = (id, first, last) => (
    <TodoRow id={id} first={first} last={last} editing={id === editingId} onEdit={setEditingId} />
  );

  const header = (
    <>
      <TodoSummary />
      {listed.length < todos.length && (
        <Section label={t('todo.linked')}>{row(linkedId, true, true)}</Section>
      )}
    </>
  );
  const hint = (
    <AppText size="caption" colour="secondary" centred style={styles.hint}>
      {t('todo.hint')}
    </AppText>
  );
  const empty = (
    <EmptyState
      icon="checkmark-done"
      title={t('todo.empty.title')}
      message={t('todo.empty.message')}
    />
  );

  return (
    <ScreenList
      strictMode
      data={listed}
      renderItem={({ item, index }) => row(item.id, index === 0, index === listed.length - 1)}
      renderScrollComponent={renderScroller}
      automaticallyAdjustKeyboardInsets={false}
      removeClippedSubviews={false}
      keyboardDismissMode="interactive"
      windowSize={3}
      ListHeaderComponent={todos.length > 0 ? header : empty}
      ListFooterComponent={todos.length > 0 ? hint : null}
    />
  );
}

const styles = StyleSheet.create({ hint: { padding: GAP.large } });
