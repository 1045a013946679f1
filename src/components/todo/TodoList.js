import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP, MAIN_TARGET, TARGET } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { AppText } from '../common/display/AppText.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { KeyboardAwareScrollView } from '../common/screens/keyboard';
import { ScreenList } from '../common/screens/ScreenList.js';
import { FinishedHeading } from './FinishedHeading.js';
import { NewTodoField } from './NewTodoField.js';
import { TodoRow } from './TodoRow.js';
import { TodoSummary } from './TodoSummary.js';
import { useScrollToRow } from './useScrollToRow.js';
import { useTodoOrder } from './useTodoOrder.js';

const FURTHEST_SCROLL_ROWS = 40;
const ROWS_KEPT_ABOVE = 3;

// Scrolling to a row draws all those above it. For a far one, most of them are folded away.
function rowsToFold(index, folded = 0) {
  if (folded <= index && index < folded + FURTHEST_SCROLL_ROWS) return folded;
  return index < FURTHEST_SCROLL_ROWS ? 0 : index - ROWS_KEPT_ABOVE;
}

// Keeps the row being edited, with its buttons, above the keyboard and the field for a new one.
const renderScroller = (props) => (
  <KeyboardAwareScrollView {...props} bottomOffset={MAIN_TARGET + 2 * (TARGET + GAP.section)} />
);

export function TodoList({ linkedId }) {
  const t = useT();
  const todos = useTodoOrder();
  const list = useRef(null);
  const [editingId, setEditingId] = useState(null);
  const [sought, seek] = useState(() => ({
    id: linkedId,
    folded: rowsToFold(todos.findIndex(({ id }) => id === linkedId)),
  }));
  const folded = sought.folded < todos.length ? sought.folded : 0;
  const listed = useMemo(() => todos.slice(folded), [todos, folded]);
  const soughtIndex = listed.findIndex(({ id }) => id === sought.id);
  const scrollFurther = useScrollToRow(list, sought.id, soughtIndex);

  // A new to-do comes after all the open ones.
  const show = ({ id }) =>
    seek({ id, folded: rowsToFold(todos.filter(({ done }) => !done).length, folded) });

  // The open ones share a card, and so do the finished ones.
  function renderItem({ item: { id, done }, index }) {
    const [first, last] = [-1, 1].map((step) => listed[index + step]?.done !== done);
    return (
      <>
        {done && first && <FinishedHeading />}
        <TodoRow
          {...{ id, first, last }}
          highlighted={id === linkedId}
          editing={id === editingId}
          onEdit={setEditingId}
        />
      </>
    );
  }

  const header = (
    <>
      <TodoSummary />
      {folded > 0 && (
        <Button
          variant="outline"
          icon="chevron-up"
          label={t('todo.showAbove', { number: folded })}
          onPress={() => seek({ id: null, folded: 0 })}
        />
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
    <>
      <ScreenList
        strictMode
        ref={list}
        data={listed}
        renderItem={renderItem}
        renderScrollComponent={renderScroller}
        onScrollToIndexFailed={scrollFurther}
        automaticallyAdjustKeyboardInsets={false}
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        windowSize={3}
        ListHeaderComponent={todos.length > 0 ? header : empty}
        ListFooterComponent={todos.length > 0 ? hint : null}
      />
      <NewTodoField onAdded={show} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { padding: GAP.large } });
