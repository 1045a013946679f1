import { useLocalSearchParams } from 'expo-router';
import { NotFound } from '../src/components/common/NotFound.js';
import { MonthScreen } from '../src/components/month/MonthScreen.js';
import { isDate } from '../src/utils/dates.js';

export default function MonthRoute() {
  const { date } = useLocalSearchParams();
  return date === undefined || isDate(date) ? <MonthScreen linkedDate={date} /> : <NotFound />;
}
