import { useLocalSearchParams } from 'expo-router';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { DayScreen } from '../../src/components/day/DayScreen.js';
import { isDate } from '../../src/utils/dates.js';

export default function DayRoute() {
  const { date } = useLocalSearchParams();
  return isDate(date) ? <DayScreen key={date} date={date} /> : <NotFound />;
}
