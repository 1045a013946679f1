export default {
  title: 'スタンプ入力',
  hints: {
    choose: 'スタンプを選んでから、日付をタップ',
    tap: '日付をタップして追加・削除',
    inOrder: '押すと入力して、次の日へ進みます',
  },
  way: { label: '入力方法', tap: '日を選んで押す', inOrder: '日付順に入力' },
  leave: '有給',
  erase: '消す',
  skip: 'とばす',
  undo: '1つ戻す',
  newDuty: '当番を追加',
  keptLeave: 'その日の有給休暇は残っています。',
  removed: '「{{words}}」を削除しました',
};
