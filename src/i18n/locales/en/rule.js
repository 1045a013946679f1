export default {
  title: 'Fixed events',
  add: 'Add rule',
  new: 'New rule',
  edit: 'Edit rule',
  kind: 'Kind',
  kinds: { garbage: 'Garbage', duty: 'Duty' },
  type: 'Type',
  moreTypes: 'More types',
  label: 'Label',
  mark: 'Mark',
  markExample: '1–2 characters',
  next: 'Next: {{date}}',
  empty: {
    title: 'No fixed events yet',
    message: 'Enter garbage days and duty shifts once, and they appear on every month.',
  },
  delete: {
    title: 'Delete “{{name}}”?',
    message:
      'All its days, past ones too, leave the calendar, and its reminders are cancelled. To keep the past, set a last date under More options instead.',
    action: 'Delete rule',
    done: 'Rule deleted',
  },
  yearEnd: {
    title: 'Year-end break',
    suggestion: 'Not set. Most towns stop collecting from Dec 31 to Jan 3.',
    span: 'No collection from {{from}} to {{to}}',
    explanation:
      'No garbage is collected on these days, every year. Dates chosen one by one, such as make-up days, still show.',
    ends: { from: 'First day', to: 'Last day' },
  },
};
