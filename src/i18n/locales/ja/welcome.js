export default {
  eyebrow: 'TSUKIMEKURI',
  title: '月めくりへようこそ',
  message: 'ごみの日も当番も、日々の記録もこの1枚に。\nデータはこの端末だけに保存されます。',
  nextSteps: 'ほかにも設定できます',
  dismiss: '案内を閉じる',
  restore: 'バックアップから復元',
  steps: {
    garbage: { title: 'ごみの日を登録', caption: '前の晩に通知' },
    duty: { title: 'シフト・当番', caption: 'シフト表や当番' },
    leave: { title: '有給休暇', caption: '残日数を管理' },
  },
};
