// The store files repeating events under this name instead of a month.
export const REPEATING = 'repeating';

export const eventTypeLook = ({ mark, colour }) => ({ mark, colour });

// Each event as `{ kind, record, type }`. One whose type has gone is left out.
export const withTypes = ({ eventTypes }, events) =>
  events
    .map((record) => ({ kind: 'event', record, type: eventTypes.get(record.typeId) }))
    .filter(({ type }) => type);
