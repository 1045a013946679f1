import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { journalDays } from '../../calendar/journal.js';
import { useAgenda } from '../../hooks/useAgenda.js';
import { useApp, useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { changeSetting } from '../../services/settings.js';
import { GAP } from '../../theme/tokens.js';
import { firstOfMonth, lastOfMonth } from '../../utils/dates.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { ScreenList } from '../common/screens/ScreenList.js';
import { JournalDay } from './JournalDay.js';

export function Journal({ month }) {
  const t = useT();
  const app = useApp();
  const showsGarbage = useSetting('journalShowsGarbage');
  const allDays = useAgenda(firstOfMonth(month), lastOfMonth(month));
  const days = useMemo(() => journalDays(allDays, showsGarbage), [allDays, showsGarbage]);

  return (
    <ScreenList
      key={month}
      testID="journal"
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <JournalDay day={item} />}
      ListHeaderComponent={
        <View style={styles.tools}>
          <Chip
            icon="flame"
            label={t('month.journal.garbage')}
            selected={showsGarbage}
            onPress={() => changeSetting(app, 'journalShowsGarbage', !showsGarbage)}
          />
          <Button
            variant="outline"
            icon="calendar-outline"
            label={t('month.view.grid')}
            onPress={() => changeSetting(app, 'monthView', 'grid')}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="book-outline"
          title={t('month.journal.emptyTitle')}
          message={t('month.journal.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: GAP.small,
  },
});
