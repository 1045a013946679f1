export default {
  fiscalYear: '{{year}}年度',
  span: '{{from}}〜{{to}}',
  field: {
    none: 'なし',
    whichHalf: '半休の時間帯',
    halves: { morning: '午前', afternoon: '午後' },
    note: '休暇のメモ',
    noteExample: '帰省、市役所の手続きなど',
    removed: '有給休暇とメモを削除しました',
    dayOff: {
      weekend: 'この日は土日です。有給休暇として集計されます。',
      holiday: 'この日は休日です。有給休暇として集計されます。',
    },
  },
};
