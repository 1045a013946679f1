export default {
  plans: 'Plans',
  add: 'Add to this day',
  addEvent: 'Add event',
  empty: 'Nothing on this day.',
  finished_one: '{{count}} to-do done',
  finished_other: '{{count}} to-dos done',
  previous: 'Previous day',
  next: 'Next day',
  nthWeekday: '{{nth}} {{weekday}}',
  inBreak: 'Day {{day}} of a {{days}}-day break',
  nextHoliday: 'Next holiday: {{name}}, {{date}}',
};
