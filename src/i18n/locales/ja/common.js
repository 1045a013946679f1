export default {
  appName: '月めくり',
  dot: '・',
  comma: '、',
  andMore: 'ほか{{number}}件',
  back: '戻る',
  save: '保存',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  delete: '削除',
  clear: 'クリア',
  undo: '元に戻す',
  notSavedYet: 'まだ保存されていません',
  notSet: '未設定',
  tryAgain: 'もう一度試す',
  openSystemSettings: '端末の設定を開く',
  colour: '色',
  colours: {
    orange: 'オレンジ',
    gold: 'からし色',
    green: '緑',
    teal: '青緑',
    blue: '青',
    violet: '紫',
    plum: '梅紫',
    red: '赤',
    grey: 'グレー',
    ink: '墨色',
  },
  errors: {
    required: '入力してください。',
    tooLong: '{{max}}文字以内で入力してください。',
  },
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容は保存されません。',
    action: '破棄する',
    cancel: '編集を続ける',
  },
  loading: '読み込み中',
  notLoaded: {
    title: '接続できません',
    heading: 'この画面を読み込めませんでした',
    message: '通信状況を確認して、もう一度お試しください。',
  },
  notFound: {
    title: '見つかりません',
    heading: 'このページはありません',
    message: 'リンクが正しくないか、すでに削除された可能性があります。',
    action: 'カレンダーへ',
  },
  unavailable: {
    unreadable: {
      title: 'データを開けませんでした',
      message: 'データは変更も削除もされていません。もう一度試すか、アプリを再起動してください。',
    },
    notUpgraded: {
      title: 'データを更新できませんでした',
      message:
        'データは変更も削除もされていません。端末の空き容量を確認して、もう一度お試しください。',
    },
    newer: {
      title: '新しいバージョンのデータです',
      message:
        'データは変更も削除もされていません。月めくりを更新してから、もう一度お試しください。',
    },
  },
};
