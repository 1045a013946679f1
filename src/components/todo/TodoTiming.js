import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { repeatChoices, repeatName } from '../../calendar/todos/todoRepeats.js';
import { repeatText, todoDate } from '../../calendar/todos/todos.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { setTodoDue, setTodoRepeat } from '../../services/todos.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { ChoiceSheet } from '../common/overlays/ChoiceSheet.js';
import { DateSheet } from '../common/overlays/DateSheet.js';
import { SkipButton } from './SkipButton.js';
import { TodoReminderRow } from './TodoReminderRow.js';

// When a to-do is due, how it repeats, and the setting that reminds of it.
export function TodoTiming({ todo }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const { id, due, repeat, done } = todo;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const opening = (name) => () => {
    Keyboard.dismiss();
    setSheet(name);
  };

  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant="outline"
          icon="calendar-outline"
          label={due ? t('todo.due.on', { date: todoDate(due, today, t) }) : t('todo.dueDate')}
          onPress={opening('due')}
          style={styles.button}
        />
        {!done && (
          <Button
            variant="outline"
            icon="repeat"
            label={repeatText({ repeat }, t) ?? t('todo.repeat')}
            onPress={opening('repeat')}
            style={styles.button}
          />
        )}
      </View>
      <SkipButton todo={todo} />
      {due && !done && (
        <View style={styles.reminder}>
          <TodoReminderRow />
        </View>
      )}
      {sheet === 'due' && (
        <DateSheet
          title={t('todo.dueDate')}
          value={due}
          onPick={(date) => setTodoDue(app, id, date)}
          onClear={due ? () => setTodoDue(app, id, null) : undefined}
          onClose={close}
        />
      )}
      {sheet === 'repeat' && (
        <ChoiceSheet
          title={t('todo.repeat')}
          options={repeatChoices({ due: due ?? today, repeat }, t)}
          value={repeatName(repeat)}
          onPick={(every) => setTodoRepeat(app, id, every)}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: GAP.medium },
  reminder: { paddingHorizontal: GAP.small },
});
