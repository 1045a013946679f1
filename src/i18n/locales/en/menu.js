export default {
  title: 'Menu',
  garbage: '{{number}}\u00A0garbage',
  duty: '{{number}}\u00A0duty',
  noRules: 'Garbage and duty',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
  dayByDay: 'Day by day',
  backedUp: 'Backed up {{date}}',
  noBackup: 'No backup yet',
};
