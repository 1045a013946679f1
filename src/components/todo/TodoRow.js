import { memo, useState } from 'react';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { deleteTodo } from '../../services/todos.js';
import { CardSlice } from '../common/display/CardSlice.js';
import { SwipeToDelete } from './SwipeToDelete.js';
import { TodoEditor } from './TodoEditor.js';
import { TodoLine } from './TodoLine.js';
import { TodoText } from './TodoText.js';

// Each row follows its own record, so a tick redraws one row and not the list.
export const TodoRow = memo(function TodoRow({ id, first, last, highlighted, editing, onEdit }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const todo = useData((data) => data.todos.get(id));
  // Refused text keeps its editor open, even while another row is edited.
  const [error, setError] = useState(null);
  const isOpen = editing || error !== null;

  function remove() {
    const { undo } = deleteTodo(app, id);
    if (undo) announce(t('todo.deleted'), { undo });
  }

  function showError(problem) {
    setError(problem);
    onEdit(id);
  }

  function close() {
    setError(null);
    if (editing) onEdit(null);
  }

  if (!todo) return null;
  return (
    <CardSlice first={first} last={last}>
      <SwipeToDelete enabled={!isOpen} onDelete={remove}>
        {(swiping) =>
          isOpen ? (
            <TodoEditor
              todo={todo}
              error={error}
              onError={showError}
              onDelete={remove}
              onClose={close}
            />
          ) : (
            <TodoLine todo={todo} swiping={swiping} highlighted={highlighted}>
              <TodoText todo={todo} onPress={() => swiping || onEdit(id)} />
            </TodoLine>
          )
        }
      </SwipeToDelete>
    </CardSlice>
  );
});
