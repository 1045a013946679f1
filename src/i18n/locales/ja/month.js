export default {
  jump: '年月を選ぶ',
  openDay: 'この日に追加',
  emptyDay: 'この日の予定はありません。',
  addGarbage: {
    title: 'ごみの日を登録',
    detail: '収集日をカレンダーに表示し、前日の夜にお知らせします。',
  },
  view: { label: '表示', grid: 'カレンダー', journal: '日誌' },
  menu: { title: 'メニュー' },
  yearEnd: {
    title: '年末年始の休みを設定',
    detail: '年末年始は、多くの自治体で収集がお休みです。',
  },
  stamp: {
    title: 'スタンプ入力',
    hint: '日付をタップして追加・削除',
    companyHoliday: '会社の休日',
    newDuty: '当番を追加',
    removed: '「{{words}}」を削除しました',
  },
  journal: {
    garbage: 'ごみの日',
    emptyTitle: 'この月の記録はありません',
    emptyMessage: 'カレンダーで日付を開くと、予定や有給休暇、写真を追加できます。',
  },
};
