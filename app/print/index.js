import { useLocalSearchParams } from 'expo-router';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { PrintScreen } from '../../src/components/print/PrintScreen.js';
import { useToday } from '../../src/hooks/useApp.js';
import { firstOfMonth, isDate, monthOf } from '../../src/utils/dates.js';

export default function PrintRoute() {
  const today = useToday();
  const { month = monthOf(today) } = useLocalSearchParams();
  return isDate(firstOfMonth(month)) ? <PrintScreen key={month} month={month} /> : <NotFound />;
}
