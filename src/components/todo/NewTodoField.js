import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../../hooks/useApp.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { addTodo } from '../../services/todos.js';
import { COLUMN, GAP, MAIN_TARGET, RADIUS } from '../../theme/tokens.js';
import { FieldError } from '../common/controls/FieldError.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Input } from '../common/controls/Input.js';
import { KeyboardStickyView } from '../common/screens/keyboard';

// Rides on the keyboard and keeps it up, so that several to-dos can be typed in a row.
export function NewTodoField({ onAdded }) {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const announce = useAnnounce();
  const insets = useSafeAreaInsets();
  const input = useRef(null);
  // Null from an add until the next keystroke, so that a double tap is not told off.
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  useDiscardGuard(Boolean(text?.trim()));

  function change(typed) {
    setText(typed);
    setError(null);
  }

  function add() {
    input.current.focus();
    if (text === null) return;
    const { errors, todo } = addTodo(app, text);
    if (errors) return setError(errors.text);
    input.current.clear();
    change(null);
    announce(t('todo.added'));
    onAdded(todo);
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.dock, theme.fill.page]}>
      <View style={[styles.column, { paddingBottom: insets.bottom + GAP.large }]}>
        {error && <FieldError error={error} />}
        <View style={styles.line}>
          <Input
            ref={input}
            label={t('todo.newTodo')}
            placeholder={t('todo.newTodo')}
            invalid={error !== null}
            autoComplete="off"
            enterKeyHint="done"
            blurOnSubmit={false}
            onChangeText={change}
            onSubmitEditing={() => (text ? add() : input.current.blur())}
            style={styles.input}
          />
          <IconButton
            icon="add"
            label={t('todo.add')}
            size={28}
            colour="onInk"
            fill="ink"
            onPress={add}
            style={styles.add}
          />
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', bottom: 0, width: '100%' },
  column: { ...COLUMN, gap: GAP.small, paddingHorizontal: GAP.large, paddingTop: GAP.small },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  input: {
    flex: 1,
    minHeight: MAIN_TARGET,
    paddingHorizontal: GAP.section,
    borderRadius: RADIUS.pill,
  },
  add: { width: MAIN_TARGET, height: MAIN_TARGET },
});
