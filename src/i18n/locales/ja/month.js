export default {
  jump: '年月を選ぶ',
  openDay: 'この日に追加',
  emptyDay: 'この日の予定はありません。',
  addGarbage: {
    title: 'ごみの日を登録',
    detail: '収集日をカレンダーに表示し、前日の夜にお知らせします。',
  },
  view: { label: '表示', grid: 'カレンダー', journal: '日誌' },
  menu: {
    title: 'メニュー',
    search: '検索',
    todo: 'やること',
    memo: 'メモ',
    birthday: '誕生日',
    leave: '有給休暇の集計',
    settings: '設定',
  },
  stamp: { title: 'スタンプ入力' },
};
