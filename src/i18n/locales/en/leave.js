export default {
  fiscalYear: 'FY{{year}}',
  span: '{{from}} – {{to}}',
  field: {
    none: 'None',
    whichHalf: 'Which half',
    halves: { morning: 'Morning', afternoon: 'Afternoon' },
    note: 'Leave note',
    noteExample: 'Trip home, city office…',
    removed: 'Paid leave and its note removed',
    dayOff: {
      weekend: 'This day is on a weekend. The leave still counts.',
      holiday: 'This day is a holiday. The leave still counts.',
    },
  },
};
