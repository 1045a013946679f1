export default {
  title: '書き出し',
  calendar: {
    title: 'カレンダー（.ics）',
    about: 'ほかのアプリで使える終日の予定',
    include: '含めるもの',
    everything: 'すべて',
    some: '{{all}}種類中{{chosen}}種類',
    action: 'カレンダーを書き出す',
    hint: '繰り返しの予定には、{{year}}年末までの祝日や休みを反映します。予定を変更したときは、もう一度書き出してください。',
    empty: 'ごみの日や当番、予定、誕生日を登録すると、ここから書き出せます。',
  },
  leave: {
    title: '有給休暇（.csv）',
    about: 'Excelなどで開ける、1日1行の一覧',
    year: '年度',
    action: '有給休暇を書き出す',
    empty: '有給休暇を登録すると、ここから年度ごとに書き出せます。',
  },
  working: 'ファイルを作成しています…',
  done: '{{name}} を作成しました',
  errors: {
    nothing: '書き出す予定がありません。日付のあるものを選んでください。',
    failed: 'ファイルを作成できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  },
  companyHoliday: '会社の休日',
};
