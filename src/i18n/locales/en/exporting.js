export default {
  title: 'Export',
  calendar: {
    title: 'Calendar (.ics)',
    about: 'All-day events for other calendars',
    include: 'Include',
    everything: 'Everything',
    some: '{{chosen}} of {{all}}',
    action: 'Export calendar',
    hint: 'Repeats allow for holidays and breaks until the end of {{year}}. Later changes here need a new export.',
    empty: 'Once your calendar has fixed events, events or birthdays, you can export them here.',
  },
  leave: {
    title: 'Paid leave (.csv)',
    about: 'A row for each day, ready for Excel',
    year: 'Fiscal year',
    action: 'Export leave',
    empty: 'Once you have marked a day as paid leave, you can export its year here.',
  },
  working: 'Making the file…',
  done: 'File made: {{name}}',
  errors: {
    nothing: 'There is nothing to export. Include something that has dates.',
    failed: 'The file could not be made. Check that this device has free space, then try again.',
  },
};
