import { useLocalSearchParams } from 'expo-router';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { EventForm } from '../../src/components/event/EventForm.js';
import { useToday } from '../../src/hooks/useApp.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';
import { isDate } from '../../src/utils/dates.js';

export default function EventFormRoute() {
  const today = useToday();
  const { date = today } = useLocalSearchParams();
  const { record, isMissing } = useRouteRecord('events');
  if (isMissing || !isDate(date)) return <NotFound />;
  return <EventForm key={record?.id} event={record} date={record?.date ?? date} />;
}
