export default {
  eyebrow: '月めくり',
  title: 'Welcome to Tsukimekuri',
  message:
    'What goes out, who is on duty and what you did, on one page. It all stays on this device.',
  nextSteps: 'More to set up',
  dismiss: 'Dismiss the welcome',
  restore: 'Restore from a backup',
  steps: {
    garbage: { title: 'Add garbage days', caption: 'Your leaflet' },
    duty: { title: 'Shifts and duty', caption: 'Roster or rota' },
    leave: { title: 'Paid leave', caption: 'Days left' },
  },
};
