export default {
  title: 'メニュー',
  garbage: 'ごみ{{number}}件',
  duty: '当番{{number}}件',
  noRules: '未登録',
  photos_other: '写真{{count}}枚',
  dayByDay: '日ごとの記録',
  backedUp: 'バックアップ {{date}}',
  noBackup: 'バックアップなし',
};
