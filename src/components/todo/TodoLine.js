import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { setTodoImportant } from '../../services/todos.js';
import { GAP } from '../../theme/tokens.js';
import { IconButton } from '../common/controls/IconButton.js';
import { TodoCheckbox } from './TodoCheckbox.js';

// The done checkbox and the star, with the text or its field between them.
export function TodoLine({ todo, swiping, highlighted, beforeTick, children }) {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const { id, text, done, important } = todo;

  return (
    <View style={[styles.line, highlighted && theme.tint.accent]}>
      <TodoCheckbox todo={todo} ignoresPress={swiping} beforeTick={beforeTick} />
      <View style={styles.middle}>{children}</View>
      <IconButton
        role="checkbox"
        aria-checked={important}
        label={t('todo.importantLabel', { text })}
        icon={important ? 'star' : 'star-outline'}
        colour={important && !done ? 'accent' : 'secondary'}
        size={20}
        onPress={() => swiping || setTodoImportant(app, id, !important)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: GAP.hair },
  middle: { flex: 1 },
});
