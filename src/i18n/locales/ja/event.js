export default {
  types: {
    title: '予定の種類',
    empty: '予定の種類はまだありません',
    explanation: '「病院」「食事会」など、よくある予定を種類として登録しましょう。',
    howToPlace: 'カレンダーに予定を入れるには、日付を開いて「予定を追加」を選びます。',
    noReminder: '通知なし',
    add: '予定の種類を追加',
    new: '新しい予定の種類',
    edit: '予定の種類を編集',
    name: '名前',
    nameExample: '例：病院',
    mark: 'マーク',
    markHint: 'カレンダーに表示する1〜2文字です。空欄なら名前の1文字目になります。',
    delete: {
      title: '「{{name}}」を削除しますか？',
      unused: 'この種類の予定はありません。',
      withEvents_other: 'この種類の予定{{count}}件と通知も削除されます。元に戻すことはできません。',
      action: '種類を削除',
      done: '予定の種類を削除しました',
    },
  },
};
