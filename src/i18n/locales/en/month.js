export default {
  jump: 'Go to a month',
  stamp: {
    title: 'Stamp mode',
    hint: 'Tap days to put one on or take it off.',
    companyHoliday: 'Company holiday',
    newDuty: 'New duty',
    removed: 'Removed “{{words}}”',
  },
};
