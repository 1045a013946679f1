export default {
  title: 'Journal',
  calendar: 'Calendar',
  garbage: 'Garbage days',
  emptyTitle: 'Nothing this month',
  emptyMessage: 'Open a day in the calendar to add an event, leave or a photo.',
};
