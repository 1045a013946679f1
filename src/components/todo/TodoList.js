import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP, MAIN_TARGET, TARGET } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { Section } from '../common/rows/Section.js';
import { KeyboardAwareScrollView } from '../common/screens/keyboard';
import { ScreenList } from '../common/screens/ScreenList.js';
import { FinishedHeading } from './FinishedHeading.js';
import { QuickEntry } from './QuickEntry.js';
import { TodoRow } from './TodoRow.js';
import { TodoSummary } from './TodoSummary.js';
import { useScrollToRow } from './useScrollToRow.js';
import { useTodoOrder } from './useTodoOrder.js';

const FURTHEST_SCROLL_ROWS = 60;

// Keeps the row being edited, with its buttons, above the keyboard and the quick entry.
const renderScroller = (props) => (
  <KeyboardAwareScrollView {...props} bottomOffset={MAIN_TARGET + 2 * (TARGET + GAP.section)} />
);

export function TodoList({ linkedId }) {
  const t = useT();
  const todos = useTodoOrder();
  const list = useRef(null);
  const [editingId, setEditingId] = useState(null);
  const [addedId, setAddedId] = useState(null);
  // Scrolling to a row draws all those above it, so one that may be far down is lifted to the top.
  const [lifted, setLifted] = useState({ id: linkedId, label: 'todo.linked' });
  const listed = useMemo(() => todos.filter(({ id }) => id !== lifted.id), [todos, lifted]);
  const addedIndex = listed.findIndex(({ id }) => id === addedId);
  const scrollFurther = useScrollToRow(list, addedId, addedIndex);

  function show({ id }) {
    if (todos.filter(({ done }) => !done).length < FURTHEST_SCROLL_ROWS) return setAddedId(id);
    setLifted({ id, label: 'todo.justAdded' });
    list.current.scrollToOffset({ offset: 0 });
  }

  const row = (id, first, last) => (
    <TodoRow id={id} first={first} last={last} editing={id === editingId} onEdit={setEditingId} />
  );

  // The open ones share a card, and so do the finished ones.
  function renderItem({ item: { id, done }, index }) {
    const [first, last] = [-1, 1].map((step) => listed[index + step]?.done !== done);
    return (
      <>
        {done && first && <FinishedHeading />}
        {row(id, first, last)}
      </>
    );
  }

  const header = (
    <>
      <TodoSummary />
      {listed.length < todos.length && (
        <Section key={lifted.id} label={t(lifted.label)}>
          {row(lifted.id, true, true)}
        </Section>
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
      <QuickEntry onAdded={show} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { padding: GAP.large } });
