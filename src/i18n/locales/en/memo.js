export default {
  title: 'Memo',
  pages: 'Memo pages',
  defaultTitle: 'Memo {{number}}',
  titleField: 'Title',
  bodyField: 'Memo text',
  placeholder: 'Write anything, at any length.',
  savesItself: 'Saves as you type',
  edited: 'Edited {{date}}',
  cleared: 'Page cleared',
  hideKeyboard: 'Hide keyboard',
};
