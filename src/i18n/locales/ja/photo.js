export default {
  section: '写真',
  sectionWithCount: '写真（{{taken}}/{{max}}枚）',
  take: '写真を撮る',
  limit: '写真は1日3枚まで',
  outcomes: {
    cameraDenied: {
      title: 'カメラへのアクセスがオフです',
      message: '写真を撮るには、端末の設定で月めくりにカメラの使用を許可してください。',
    },
    cameraFailed: {
      title: 'カメラを起動できませんでした',
      message: 'カメラを使っているほかのアプリを閉じて、もう一度お試しください。',
    },
    notAnImage: {
      title: 'このファイルは写真ではありません',
      message: '画像として開けませんでした。JPEG、PNG、WebPのファイルを選んでください。',
    },
    dayFull: {
      title: '写真を追加できませんでした',
      message: 'この日はすでに3枚あります。追加するには1枚削除してください。',
    },
    cameraRollDenied: {
      title: 'アプリ内にのみ保存しました',
      message: 'カメラロールにも保存するには、端末の設定で写真の追加を許可してください。',
    },
    cameraRollFailed: {
      title: 'アプリ内にのみ保存しました',
      message: 'カメラロールには追加できませんでした。',
    },
    onlyInCameraRoll: {
      title: 'カメラロールにのみ保存しました',
      message: 'アプリ内には保存できませんでした。空き容量を増やして、もう一度お試しください。',
    },
    notSaved: {
      title: '写真を保存できませんでした',
      message: '空き容量を増やして、もう一度お試しください。',
    },
  },
  position: '{{number}} / {{total}}',
  previous: '前の写真',
  next: '次の写真',
  caption: 'ひとこと',
  addCaption: 'ひとことを添える',
  unreadable: 'この写真のファイルを開けませんでした。',
  delete: {
    action: '削除する',
    numbered: '{{number}}枚目の写真を削除',
    title: 'この写真を削除しますか？',
    copyStays: 'アプリからのみ削除されます。カメラロールの写真は残ります。',
    onlyCopy: 'この写真はカメラロールに保存されていません。削除すると元に戻せません。',
    done: '写真を削除しました',
  },
};
