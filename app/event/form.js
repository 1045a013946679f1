import { useLocalSearchParams } from 'expo-router';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { EventScreen } from '../../src/components/event/EventScreen.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';
import { isDate } from '../../src/utils/dates.js';

export default function EventFormRoute() {
  const { date } = useLocalSearchParams();
  const { record, isMissing } = useRouteRecord('events');
  if (isMissing || (date !== undefined && !isDate(date))) return <NotFound />;
  return <EventScreen key={`${record?.id} ${date}`} event={record} date={date} />;
}
