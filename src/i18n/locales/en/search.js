export default {
  title: 'Search',
  placeholder: 'Dentist, a name, a place…',
  filter: 'Search in',
  all: 'All',
  sections: { past: 'Most recent', upcoming: 'Coming up', notes: 'Open to-dos and memos' },
  showAll: 'Show all {{total}}',
  showEarlier: 'Show {{number}} earlier',
  added: 'Added {{date}}',
  start: {
    title: 'When was that?',
    message:
      'One word finds it in your events, garbage days, duties, photo captions, birthdays, to-dos and memos.',
  },
  nothing: {
    title: 'No results',
    message: 'Try a shorter or a different word.',
    elsewhere: 'Only one kind of record is being searched.',
    action: 'Search everything',
  },
};
