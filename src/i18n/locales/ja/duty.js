export default {
  title: 'シフト・当番',
  add: 'シフト・当番を追加',
  choices: {
    roster: { title: 'シフト表', detail: '自分の勤務と休みを、1日1タップで入力' },
    rota: { title: '持ち回り当番', detail: '掃除やごみ当番を順番に交代' },
    plain: { title: '決まった日の当番', detail: '曜日や日付が決まっている自分の当番' },
  },
  counts: {
    label: '月ごとの日数',
    own: '月ごとの担当日数',
  },
};
