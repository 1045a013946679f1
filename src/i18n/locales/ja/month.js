export default {
  jump: '年月を選ぶ',
  stamp: {
    title: 'スタンプ入力',
    hint: '日付をタップして追加・削除',
    companyHoliday: '会社の休日',
    newDuty: '当番を追加',
    removed: '「{{words}}」を削除しました',
  },
};
