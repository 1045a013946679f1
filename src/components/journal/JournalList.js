import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { journalDays } from '../../calendar/month/journal.js';
import { useAgenda } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { firstOfMonth, lastOfMonth } from '../../utils/dates.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { ScreenList } from '../common/screens/ScreenList.js';
import { JournalDay } from './JournalDay.js';

// Enough to fill a screen below today, so that today can stand at its top.
const DAYS_BELOW = 11;

// The days of one month. In this month, it opens at today.
export function JournalList({ month, showsGarbage }) {
  const t = useT();
  const today = useToday();
  const allDays = useAgenda(firstOfMonth(month), lastOfMonth(month));
  const days = useMemo(
    () => journalDays(allDays, { showsGarbage, today }),
    [allDays, showsGarbage, today],
  );
  const [openedOn] = useState(today);
  const list = useRef(null);
  const hasScrolled = useRef(false);

  // Days differ in height, so today's place is known only once it has been laid out.
  const Cell = useCallback(
    ({ item, onLayout, children }) => {
      function measure(event) {
        onLayout?.(event);
        if (item.date !== openedOn || hasScrolled.current) return;
        const { y, height } = event.nativeEvent.layout;
        // In a browser, a screen beneath another measures as nothing.
        hasScrolled.current = height > 0;
        list.current?.scrollToOffset({ offset: y, animated: false });
      }
      return <View onLayout={measure}>{children}</View>;
    },
    [openedOn],
  );

  return (
    <ScreenList
      ref={list}
      testID="journal"
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <JournalDay day={item} />}
      CellRendererComponent={Cell}
      initialNumToRender={days.findIndex(({ date }) => date === openedOn) + DAYS_BELOW}
      ListEmptyComponent={
        <EmptyState
          icon="book-outline"
          title={t('journal.emptyTitle')}
          message={t('journal.emptyMessage')}
        />
      }
    />
  );
}
