export default {
  title: '定期予定',
  add: '定期予定を追加',
  new: '定期予定を追加',
  edit: '定期予定を編集',
  kind: '区分',
  kinds: { garbage: 'ごみ', duty: '当番' },
  type: 'ごみの種類',
  moreTypes: 'ほかの種類',
  label: '表示名',
  mark: 'マーク',
  markExample: '早、夜など1〜2文字',
  next: '次回：{{date}}',
  empty: {
    title: '定期予定はまだありません',
    message: 'ごみの日や当番を一度登録すると、毎月のカレンダーに表示されます。',
  },
  delete: {
    title: '「{{name}}」を削除しますか？',
    message:
      '過去の分も含めてカレンダーから消え、通知も取り消されます。過去の分を残すには、詳細設定で終了日を指定してください。',
    action: '削除する',
    done: '定期予定を削除しました',
  },
  yearEnd: {
    title: '年末年始の休み',
    suggestion: '未設定です。多くの自治体では12月31日〜1月3日の収集がありません。',
    span: '{{from}}〜{{to}}は収集なし',
    explanation:
      '毎年この期間は、ごみの収集を休みにします。振替収集など、日付指定の日はそのまま表示されます。',
    ends: { from: '休みの初日', to: '休みの最終日' },
  },
};
