import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayColour, gridRange } from '../../calendar/monthGrid.js';
import { useAgenda } from '../../hooks/useAgenda.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { addMonths, dayOf, firstOfMonth, isDate, monthOf } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { IconButton } from '../common/controls/IconButton.js';
import { WeekdayHeader } from '../month/WeekdayHeader.js';
import { ToggleGrid } from './ToggleGrid.js';

const cellOf = (day, around, t) => ({
  value: day.date,
  label: String(dayOf(day.date)),
  name: formatDate(day.date, 'longFull', t),
  colour: dayColour(day),
  ringed: day.date === around,
});

// A small month for tapping dates. It opens at `around`, and rings that date.
export function MiniCalendar({ around, chosen, onPress, single }) {
  const t = useT();
  const [month, setMonth] = useState(monthOf(around));
  const { from, to } = gridRange(month, useSetting('weekStart'));
  const days = useAgenda(from, to);
  const cells = useMemo(
    () =>
      days.map((day) =>
        monthOf(day.date) === month ? cellOf(day, around, t) : { value: day.date },
      ),
    [days, month, around, t],
  );
  const title = formatDate(month, 'monthWithYear', t);
  const turning = (step) => ({
    size: 18,
    disabled: !isDate(firstOfMonth(addMonths(month, step))),
    onPress: () => setMonth(addMonths(month, step)),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('dates.previousMonth')} {...turning(-1)} />
        <View aria-live="polite" style={styles.title}>
          <AppText weight="semibold" centred>
            {title}
          </AppText>
        </View>
        <IconButton icon="chevron-forward" label={t('dates.nextMonth')} {...turning(1)} />
      </View>
      <WeekdayHeader />
      <ToggleGrid
        plain
        single={single}
        label={title}
        cells={cells}
        chosen={chosen}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: GAP.hair },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAP.hair },
  title: { flex: 1 },
});
