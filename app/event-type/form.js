import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { EventTypeForm } from '../../src/components/event/EventTypeForm.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';

export default function EventTypeFormRoute() {
  const { record, isMissing } = useRouteRecord('eventTypes');
  return isMissing ? <NotFound /> : <EventTypeForm key={record?.id} type={record} />;
}
