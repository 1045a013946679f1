export default {
  stamp: 'Stamp',
  fold: 'Fold the panel',
  unfold: 'Unfold the panel',
  noCollection: 'No collection',
  nextCollection: 'Next: {{names}} on {{date}}',
  yearEnd: {
    title: 'Set the year-end break',
    detail: 'Most towns collect nothing around New Year.',
  },
  backup: {
    title: 'Time for a backup',
    detail: 'Changes since {{date}} are on this device only.',
    dismiss: 'Not now',
  },
};
