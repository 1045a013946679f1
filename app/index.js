import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { NotFound } from '../src/components/common/screens/NotFound.js';
import { MonthScreen } from '../src/components/month/MonthScreen.js';
import { isDate } from '../src/utils/dates.js';

export default function MonthRoute() {
  const navigation = useNavigation();
  const { date } = useLocalSearchParams();
  const isBadDate = date !== undefined && !isDate(date);

  // Month inherits the date of a linked screen above it, and that screen reports a bad one.
  useEffect(() => {
    if (isBadDate && !navigation.isFocused()) navigation.setParams({ date: undefined });
  }, [isBadDate, navigation]);

  return isBadDate ? <NotFound /> : <MonthScreen linkedDate={date} />;
}
