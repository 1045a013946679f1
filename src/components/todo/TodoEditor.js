import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useAutosave } from '../../hooks/useAutosave.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useT } from '../../hooks/useT.js';
import { rewordTodo, todoTextProblem } from '../../services/todos.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { FieldError } from '../common/controls/FieldError.js';
import { TodoLine } from './TodoLine.js';
import { TodoTiming } from './TodoTiming.js';
import { WrappingInput } from './WrappingInput.js';

export function TodoEditor({ todo, error, onError, onDelete, onClose }) {
  const t = useT();
  const app = useApp();
  const textAtOpening = useRef(todo.text);
  const autosave = useAutosave((text) => rewordTodo(app, todo.id, text));
  useDiscardGuard(error !== null);

  function change(text) {
    const problem = todoTextProblem(text);
    if (problem?.key !== error?.key) onError(problem);
    // Erasing letter by letter must not leave a stump of the text in storage.
    autosave.change(text.trim() === '' ? textAtOpening.current : text);
  }

  function remove() {
    autosave.flush();
    onClose();
    onDelete();
  }

  return (
    <>
      <TodoLine todo={todo} beforeTick={autosave.flush}>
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
        <TodoTiming todo={todo} />
        <View style={styles.actions}>
          <Button
            variant="quietDanger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={remove}
            style={styles.delete}
          />
          <Button
            variant={error ? 'outline' : 'main'}
            label={error ? t('common.cancel') : t('todo.finishEditing')}
            onPress={onClose}
            style={styles.close}
          />
        </View>
      </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  close: { marginLeft: 'auto' },
  delete: { paddingHorizontal: GAP.small },
});
