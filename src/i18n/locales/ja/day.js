export default {
  plans: '予定',
  addEvent: '予定を追加',
};
