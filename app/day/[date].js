import { Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { DayScreen } from '../../src/components/day/DayScreen.js';
import { addDays, isDate } from '../../src/utils/dates.js';

// iOS would take a swipe from anywhere for Back. Its edge still is.
const OPTIONS = { fullScreenGestureEnabled: false };

export default function DayRoute() {
  const navigation = useNavigation();
  const { date } = useLocalSearchParams();
  const turn = useCallback(
    (days) => navigation.setParams({ date: addDays(date, days) }),
    [date, navigation],
  );
  if (!isDate(date)) return <NotFound />;
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <DayScreen date={date} onTurn={turn} />
    </>
  );
}
