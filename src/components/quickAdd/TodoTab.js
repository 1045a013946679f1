import { View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Rows } from '../common/rows/RowGroup.js';
import { ReminderRow } from '../reminders/ReminderRow.js';
import { useReminderSetting } from '../reminders/useReminderSetting.js';

export function TodoTab({ form }) {
  const t = useT();
  return (
    <View>
      <Rows>
        <DateRow title={t('event.quickAdd.due')} {...form.control('date')} />
        <ReminderRow
          detail={t('event.quickAdd.forAllTodos')}
          {...useReminderSetting('todoNotify')}
        />
      </Rows>
    </View>
  );
}
