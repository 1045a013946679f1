export default {
  title: 'Shifts and duty',
  add: 'Add shifts or a rota',
  choices: {
    roster: { title: 'Shift roster', detail: 'Your own shifts and days off, one tap for each day' },
    rota: { title: 'Rota', detail: 'People or households who take turns' },
    plain: { title: 'Single duty', detail: 'One duty on set weekdays or dates' },
  },
  counts: {
    label: 'Days by month',
    own: 'Your days by month',
  },
};
