export default {
  title: 'Stamp mode',
  hints: {
    choose: 'Choose a stamp, then tap days.',
    tap: 'Tap days to put it on or take it off.',
    inOrder: 'Each key moves on a day.',
  },
  way: { label: 'Way of entry', tap: 'Tap days', inOrder: 'In date order' },
  leave: 'Leave',
  erase: 'Erase',
  skip: 'Skip',
  undo: 'Undo the last key',
  newDuty: 'New duty',
  keptLeave: 'That day still has its paid leave.',
  removed: 'Removed “{{words}}”',
};
