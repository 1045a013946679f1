export default {
  title: '検索',
  placeholder: '歯医者、名前、場所など',
  filter: '検索する対象',
  all: 'すべて',
  sections: { past: 'これまで', upcoming: 'これから', notes: 'やること・メモ' },
  showAll: '{{total}}件をすべて表示',
  showEarlier: 'これより前の{{number}}回を表示',
  added: '{{date}}に追加',
  start: {
    title: 'あれ、いつだっけ？',
    message: '予定、ごみの日、当番、写真、誕生日、やること、メモをまとめて探せます。',
  },
  nothing: {
    title: '見つかりませんでした',
    message: '短い言葉や別の言葉でお試しください。',
    elsewhere: '検索する対象が絞り込まれています。',
    action: 'すべてから探す',
  },
};
