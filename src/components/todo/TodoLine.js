import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { setTodoDone, setTodoImportant } from '../../services/todos.js';
import { GAP } from '../../theme/tokens.js';
import { IconButton } from '../common/controls/IconButton.js';

// The done checkbox and the star, with the text or its field between them.
export function TodoLine({ todo: { id, text, done, important }, swiping, children }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();

  function toggleDone() {
    const { undo } = setTodoDone(app, id, !done);
    // It is about to move to the end of the list, which may be far away.
    if (!done) announce(t('todo.finished'), { undo });
  }

  return (
    <View style={styles.line}>
      <IconButton
        role="checkbox"
        aria-checked={done}
        label={t('todo.doneLabel', { text })}
        icon={done ? 'checkmark-circle' : 'ellipse-outline'}
        colour={done ? 'green' : 'secondary'}
        size={26}
        onPress={() => swiping || toggleDone()}
      />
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
