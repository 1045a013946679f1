export default {
  title: 'ごみの日をまとめて登録',
  existing: '登録済み',
  often: {
    weekly: '毎週',
    firstAndThird: '第1・第3',
    secondAndFourth: '第2・第4',
    chosen: '第何週かを選ぶ',
  },
  fortnightly: '隔週（{{date}}から）',
  nothingChosen: 'ごみの種類ごとに、収集の曜日を選んでください。',
  saved: 'ごみの日を保存しました',
};
