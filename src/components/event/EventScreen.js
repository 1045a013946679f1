import { useEffect, useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { visitOn } from '../../services/events/visitEdits.js';
import { EventForm } from './EventForm.js';
import { ReachQuestion } from './ReachQuestion.js';

// Adds an event on `date`, or edits `event`. From one day of a repeat, it first asks which visits.
export function EventScreen({ event, date }) {
  const { store } = useApp();
  const [isVisit] = useState(() => Boolean(date && visitOn(store.data(), event, date)));
  const [{ reach, begun }, open] = useState(() => ({
    reach: isVisit ? null : 'all',
    begun: store.getState().begunEvent,
  }));
  useEffect(() => store.setState({ begunEvent: null }), [store]);

  if (!reach) return <ReachQuestion event={event} date={date} onAnswer={open} />;
  return (
    <EventForm
      key={reach}
      visits={{ id: event?.id, date, reach }}
      begun={begun}
      onReopen={isVisit ? open : null}
    />
  );
}
