export default {
  stamp: 'スタンプ',
  fold: '予定欄をたたむ',
  unfold: '予定欄を開く',
  noCollection: 'ごみの収集なし',
  nextCollection: '次回：{{date}}{{names}}',
  yearEnd: {
    title: '年末年始の休みを設定',
    detail: '年末年始は、多くの自治体で収集がお休みです。',
  },
  backup: {
    title: 'そろそろバックアップを',
    detail: '{{date}}以降の変更は、この端末にしかありません。',
    dismiss: '今はしない',
  },
};
