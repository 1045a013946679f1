export default {
  title: 'メモ',
  pages: 'メモのページ',
  blankCaption: '3ページ使えます',
  defaultTitle: 'メモ{{number}}',
  titleField: 'タイトル',
  bodyField: '本文',
  placeholder: '文字数を気にせず書けます',
  savesItself: '自動で保存されます',
  edited: '{{date}} 更新',
  clear: {
    title: '「{{name}}」をクリアしますか？',
    message: '本文がすべて消えます。タイトルは残ります。',
    action: 'クリアする',
  },
  cleared: '本文をクリアしました',
  hideKeyboard: 'キーボードを閉じる',
};
