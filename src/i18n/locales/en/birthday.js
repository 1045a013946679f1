export default {
  title: 'Birthdays',
  add: 'Add birthday',
  deleted: 'Birthday deleted',
  empty: {
    title: 'No birthdays yet',
    message: 'Add family and friends once, and their day shows on the calendar every year.',
  },
  summary: { next: 'Next', thisMonth: 'This month', all: 'All' },
  form: {
    newTitle: 'New birthday',
    editTitle: 'Edit birthday',
    name: 'Name',
    parts: { month: 'Month', day: 'Day', year: 'Year (optional)' },
    yearHint: 'Add the year of birth to see their age.',
    relation: 'Relationship',
    relationExample: 'friend, family, colleague…',
    memo: 'Memo',
    memoExample: 'Gift ideas, what they like…',
  },
  errors: {
    month: 'Enter a month from 1 to 12.',
    day: 'Enter a day from 1 to {{lastDay}} for that month.',
    year: 'Enter a four-digit year from {{first}}, or leave it empty.',
    leapDay: '{{year}} has no February 29.',
    future: 'A birth date cannot be in the future.',
  },
};
