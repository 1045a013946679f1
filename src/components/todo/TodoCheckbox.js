import { todoDate } from '../../calendar/todos/todos.js';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { setTodoDone } from '../../services/todos.js';
import { IconButton } from '../common/controls/IconButton.js';

// A ticked to-do is about to move, perhaps out of sight, so the toast offers Undo.
// `beforeTick` stores text that is being typed, which the next of a repeat must have too.
export function TodoCheckbox({ todo: { id, text, done }, ignoresPress, beforeTick }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();

  function toggle() {
    beforeTick?.();
    const { next, withdrawn, undo } = setTodoDone(app, id, !done);
    const dateOf = ({ due }) => ({ date: todoDate(due, app.store.getState().today, t) });
    if (next) announce(t('todo.finishedWithNext', dateOf(next)), { undo });
    else if (withdrawn) announce(t('todo.nextWithdrawn', dateOf(withdrawn)), { undo });
    else if (!done) announce(t('todo.finished'), { undo });
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={done}
      label={t('todo.doneLabel', { text })}
      icon={done ? 'checkmark-circle' : 'ellipse-outline'}
      colour={done ? 'green' : 'secondary'}
      size={26}
      onPress={() => ignoresPress || toggle()}
    />
  );
}
