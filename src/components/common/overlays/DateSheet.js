import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useApp.js';
import { useT } from '../../../hooks/useT.js';
import { relativeDay } from '../../../i18n/formatDate.js';
import { GAP } from '../../../theme/tokens.js';
import { addDays, isDate } from '../../../utils/dates.js';
import { Button } from '../controls/Button.js';
import { MiniCalendar } from '../controls/MiniCalendar.js';
import { Sheet } from './Sheet.js';

// One tap picks a day, from `min` on. Without a `value`, it opens at `suggested` or today.
export function DateSheet({ title, value, suggested, min, onPick, onClear, onClose }) {
  const t = useT();
  const today = useToday();

  function pick(date) {
    onClose();
    onPick(date);
  }

  function clear() {
    onClose();
    onClear();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <MiniCalendar
          single
          around={value ?? suggested ?? today}
          min={min}
          chosen={[value]}
          onPress={pick}
        />
      </View>
      <View style={styles.shortcuts}>
        {[today, addDays(today, 1)].filter(isDate).map((date) => (
          <Button
            key={date}
            variant="outline"
            label={relativeDay(date, today, t)}
            disabled={date < min}
            onPress={() => pick(date)}
            style={styles.shortcut}
          />
        ))}
        {onClear && (
          <Button
            variant="quietDanger"
            label={t('common.clear')}
            onPress={clear}
            style={styles.shortcut}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets fit the narrowest phone only by reaching into the sheet's margins.
  calendar: { marginHorizontal: -GAP.medium },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  shortcut: { flexGrow: 1 },
});
