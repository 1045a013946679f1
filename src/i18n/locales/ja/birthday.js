export default {
  title: '誕生日',
  add: '誕生日を追加',
  deleted: '誕生日を削除しました',
  empty: {
    title: '誕生日はまだありません',
    message: '家族や友人の誕生日を登録すると、毎年カレンダーに表示されます。',
  },
  summary: { next: '次の誕生日', thisMonth: '今月', all: '登録数' },
  form: {
    newTitle: '誕生日を追加',
    editTitle: '誕生日を編集',
    name: '名前',
    parts: { month: '月', day: '日', year: '年（任意）' },
    yearHint: '生まれた年を西暦で入力すると、年齢が表示されます。',
    relation: '間柄',
    relationExample: '友人、家族、同僚など',
    memo: 'メモ',
    memoExample: 'プレゼントの候補、好きなものなど',
  },
  errors: {
    month: '月は1〜12で入力してください。',
    day: '日は1〜{{lastDay}}で入力してください。',
    year: '年は{{first}}以降の西暦4桁で入力するか、空欄にしてください。',
    leapDay: '{{year}}年に2月29日はありません。',
    future: '未来の生年月日は登録できません。',
  },
};
