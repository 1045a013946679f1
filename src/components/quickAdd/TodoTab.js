import { View } from 'react-native';
import { useSettingControl } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Rows } from '../common/rows/RowGroup.js';
import { ReminderRow } from '../reminders/ReminderRow.js';

export function TodoTab({ form }) {
  const t = useT();
  return (
    <View>
      <Rows>
        <DateRow title={t('event.quickAdd.due')} {...form.control('date')} />
        <ReminderRow
          detail={t('event.quickAdd.forAllTodos')}
          {...useSettingControl('todoNotify')}
        />
      </Rows>
    </View>
  );
}
