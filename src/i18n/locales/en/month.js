export default {
  jump: 'Go to a month',
  openDay: 'Add to this day',
  emptyDay: 'Nothing on this day.',
  addGarbage: {
    title: 'Add garbage days',
    detail: 'See what goes out, and get a reminder the evening before.',
  },
  view: { label: 'View', grid: 'Calendar', journal: 'Journal' },
  menu: {
    title: 'Menu',
    search: 'Search',
    todo: 'To-do',
    memo: 'Memo',
    birthday: 'Birthdays',
    leave: 'Leave summary',
    settings: 'Settings',
  },
  stamp: { title: 'Stamp mode' },
};
