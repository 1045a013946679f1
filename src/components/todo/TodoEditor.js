import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useAutosave } from '../../hooks/useAutosave.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { rewordTodo, setTodoDue, todoTextProblem } from '../../services/todos.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { DateSheet } from '../common/overlays/DateSheet.js';
import { FieldError } from '../common/controls/FieldError.js';
import { IconButton } from '../common/controls/IconButton.js';
import { TodoLine } from './TodoLine.js';
import { WrappingInput } from './WrappingInput.js';

export function TodoEditor({ todo, error, onError, onDelete, onClose }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const [pickingDate, setPickingDate] = useState(false);
  const textAtOpening = useRef(todo.text);
  const autosave = useAutosave((text) => rewordTodo(app, todo.id, text));
  useDiscardGuard(error !== null);

  function change(text) {
    const problem = todoTextProblem(text);
    if (problem?.key !== error?.key) onError(problem);
    // Erasing letter by letter must not leave a stump of the text in storage.
    autosave.change(text.trim() === '' ? textAtOpening.current : text);
  }

  function pickDate() {
    Keyboard.dismiss();
    setPickingDate(true);
  }

  function remove() {
    autosave.flush();
    onClose();
    onDelete();
  }

  return (
    <>
      <TodoLine todo={todo}>
        <WrappingInput
          label={t('todo.text')}
          initialText={todo.text}
          invalid={error !== null}
          onChangeText={change}
          onBlur={autosave.flush}
          onSubmitEditing={() => error || onClose()}
        />
      </TodoLine>
      <View style={styles.below}>
        {error && <FieldError error={error} />}
        <View style={styles.actions}>
          <Button
            variant="outline"
            icon="calendar-outline"
            label={
              todo.due
                ? t('todo.due.on', { date: formatDate(todo.due, 'short', t) })
                : t('todo.dueDate')
            }
            onPress={pickDate}
            style={styles.due}
          />
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            colour="red"
            onPress={remove}
          />
          {error ? (
            <IconButton icon="close" label={t('common.cancel')} fill="page" onPress={onClose} />
          ) : (
            <IconButton
              icon="checkmark"
              label={t('todo.finishEditing')}
              colour="onInk"
              fill="ink"
              onPress={onClose}
            />
          )}
        </View>
      </View>
      {pickingDate && (
        <DateSheet
          title={t('todo.dueDate')}
          value={todo.due ?? today}
          onPick={(due) => setTodoDue(app, todo.id, due)}
          onClear={todo.due ? () => setTodoDue(app, todo.id, null) : undefined}
          onClose={() => setPickingDate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  below: {
    gap: GAP.small,
    paddingHorizontal: GAP.small,
    paddingTop: GAP.hair,
    paddingBottom: GAP.medium,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  due: { flexShrink: 1, marginRight: 'auto' },
});
