export default {
  jump: 'Go to a month',
  openDay: 'Add to this day',
  emptyDay: 'Nothing on this day.',
  addGarbage: {
    title: 'Add garbage days',
    detail: 'See what goes out, and get a reminder the evening before.',
  },
  view: { label: 'View', grid: 'Calendar', journal: 'Journal' },
  menu: { title: 'Menu' },
  yearEnd: {
    title: 'Set the year-end break',
    detail: 'Most towns collect nothing around New Year.',
  },
  stamp: {
    title: 'Stamp mode',
    hint: 'Tap days to put one on or take it off.',
    companyHoliday: 'Company holiday',
    newDuty: 'New duty',
    removed: 'Removed “{{words}}”',
  },
  journal: {
    garbage: 'Garbage days',
    emptyTitle: 'Nothing this month',
    emptyMessage: 'Open a day in the calendar to add an event, leave or a photo.',
  },
};
