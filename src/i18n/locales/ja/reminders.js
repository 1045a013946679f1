export default {
  title: '通知',
  text: {
    today: '今日：{{names}}',
    tomorrow: '明日：{{names}}',
    betweenDays: '／',
    due: '{{name}}（期限）',
    openApp: '引き続き通知を受け取るには、月めくりを開いてください。',
  },
  field: {
    label: '通知',
    modes: { off: 'なし', dayBefore: '前日', sameDay: '当日', both: '両方' },
    time: '時刻',
    times: { dayBefore: '前日の時刻', sameDay: '当日の時刻' },
    silent: {
      denied: '端末の設定で許可するまで、通知は届きません。',
      unavailable: '通知はスマートフォンのアプリでのみ届きます。',
    },
  },
  row: {
    dayBefore: '前日 {{time}}',
    sameDay: '当日 {{time}}',
    when: '通知のタイミング',
  },
  permission: {
    granted: '許可されています',
    denied: '端末の設定でオフになっています',
    undetermined: 'まだ許可されていません',
    unavailable: 'ブラウザでは利用できません',
  },
  banner: {
    denied: {
      title: '通知がオフになっています',
      message:
        '通知の設定は保存されています。受け取るには、端末の設定で月めくりの通知を許可してください。',
    },
    undetermined: {
      title: '通知の許可が必要です',
      message: '通知の設定は保存されていますが、許可するまで届きません。',
    },
    unavailable: {
      title: '通知にはアプリ版が必要です',
      message:
        'ブラウザでは通知を受け取れません。設定は保存され、バックアップでスマートフォンに引き継げます。',
    },
    allow: '通知を許可する',
  },
  pending: {
    count: '予約中の通知',
    through: '予約済みの最終日',
    topUp: 'アプリを開くたびに、最大{{days}}日先まで予約します。',
    list: '今後の通知',
    when: '{{date}}{{time}}',
    none: '予約中の通知はありません',
    noneHint: 'ごみの日や当番、予定の通知をオンにすると、ここに表示されます。',
    noneAllowed: 'スマートフォンで通知を許可すると予約されます。',
    noneDue: 'この先{{days}}日間に通知する予定はありません。',
    toRules: 'ごみの日・当番を開く',
    incomplete: '一部の通知を予約できませんでした。しばらくしてから自動でやり直します。',
  },
  birthdays: '誕生日',
  todos: 'やることの期限',
  test: {
    send: 'テスト通知を送る',
    title: 'テスト通知',
    body: '通知はこのように届きます。',
    sent: 'テスト通知を送りました',
    notAllowed: 'テストするには通知を許可してください',
    failed: 'テスト通知を送れませんでした。もう一度お試しください。',
  },
};
