export default {
  title: 'Garbage days',
  existing: 'Already on your calendar',
  often: {
    weekly: 'Every week',
    firstAndThird: '1st and 3rd',
    secondAndFourth: '2nd and 4th',
    chosen: 'Chosen weeks',
  },
  fortnightly: 'Every two weeks from {{date}}',
  nothingChosen: 'Tap the days on which each type goes out.',
  saved: 'Garbage days saved',
};
