import { View } from 'react-native';
import { repeatChoices, repeatFrom, repeatName } from '../../calendar/todos/todoRepeats.js';
import { useT } from '../../hooks/useT.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Rows } from '../common/rows/RowGroup.js';
import { TodoReminderRow } from '../todo/TodoReminderRow.js';

export function TodoTab({ form }) {
  const t = useT();
  const { date: due, todoRepeat } = form.draft;
  const repeat = repeatFrom(due, todoRepeat);
  return (
    <View>
      <Rows>
        <DateRow title={t('event.quickAdd.due')} {...form.control('date')} />
        <ChoiceRow
          title={t('todo.repeat')}
          options={repeatChoices({ due, repeat }, t)}
          value={repeatName(repeat)}
          onChange={form.control('todoRepeat').onChange}
        />
        <TodoReminderRow />
      </Rows>
    </View>
  );
}
