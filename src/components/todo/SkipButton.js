import { firstDueFrom } from '../../calendar/todos/todoRepeats.js';
import { isOverdue, todoDate } from '../../calendar/todos/todos.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { skipMissedDates } from '../../services/todos.js';
import { Button } from '../common/controls/Button.js';

// For an overdue repeat whose missed dates will not be made up for.
export function SkipButton({ todo }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const announce = useAnnounce();
  const due = todo.repeat && isOverdue(todo, today) && firstDueFrom(todo, today);
  if (!due) return null;

  const date = todoDate(due, today, t);
  return (
    <Button
      variant="outline"
      icon="play-skip-forward-outline"
      label={t('todo.skip')}
      onPress={() => announce(t('todo.skipped', { date }), skipMissedDates(app, todo.id))}
    />
  );
}
