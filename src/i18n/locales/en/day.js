export default {
  plans: 'Plans',
  addEvent: 'Add event',
};
