export default {
  title: 'Memo',
  pages: 'Memo pages',
  blankCaption: 'Three pages',
  defaultTitle: 'Memo {{number}}',
  titleField: 'Title',
  bodyField: 'Memo text',
  placeholder: 'Write anything, at any length.',
  savesItself: 'Saves as you type',
  edited: 'Edited {{date}}',
  clear: {
    title: 'Clear “{{name}}”?',
    message: 'All its text goes, and its title stays.',
    action: 'Clear page',
  },
  cleared: 'Page cleared',
  hideKeyboard: 'Hide keyboard',
};
