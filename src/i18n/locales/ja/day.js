export default {
  plans: '予定',
  add: 'この日に追加',
  addEvent: '予定を追加',
  empty: 'この日の予定はありません。',
  finished_other: 'やることを{{count}}件完了',
  previous: '前の日',
  next: '次の日',
  nthWeekday: '{{nth}}{{weekday}}',
  inBreak: '{{days}}連休の{{day}}日目',
  nextHoliday: '次の祝日は{{date}}（{{name}}）',
};
