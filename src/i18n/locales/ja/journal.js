export default {
  title: '日誌',
  calendar: 'カレンダー',
  garbage: 'ごみの日',
  emptyTitle: 'この月の記録はありません',
  emptyMessage: 'カレンダーで日付を開くと、予定や有給休暇、写真を追加できます。',
};
