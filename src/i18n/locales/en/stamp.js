export default {
  title: 'Stamp mode',
  hints: {
    choose: 'Choose a stamp, then tap days.',
    tap: 'Tap days to put it on or take it off.',
    inOrder: 'A key fills this day and moves on.',
  },
  way: { label: 'Way of entry', tap: 'Tap days', inOrder: 'In date order' },
  companyHoliday: 'Company holiday',
  leave: 'Leave',
  erase: 'Erase',
  skip: 'Skip',
  undo: 'Undo the last key',
  newDuty: 'New duty',
  removed: 'Removed “{{words}}”',
};
