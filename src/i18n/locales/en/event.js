export default {
  types: {
    title: 'Event types',
    empty: 'No event types yet',
    explanation: 'Make a type for each kind of plan that you have, such as Hospital or Dinner out.',
    howToPlace: 'To put an event on the calendar, open its day and choose Add event.',
    noReminder: 'No reminder',
    add: 'Add event type',
    new: 'New event type',
    edit: 'Edit event type',
    name: 'Name',
    nameExample: 'e.g. Hospital',
    mark: 'Mark',
    markHint: 'One or two characters for the calendar. Left empty, it is the name’s first.',
    delete: {
      title: 'Delete “{{name}}”?',
      unused: 'No event uses this type.',
      withEvents_one: 'Its {{count}} event and any reminders go with it. This cannot be undone.',
      withEvents_other: 'Its {{count}} events and any reminders go with it. This cannot be undone.',
      action: 'Delete type',
      done: 'Event type deleted',
    },
  },
};
