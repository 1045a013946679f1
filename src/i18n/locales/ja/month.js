export default {
  jump: '年月を選ぶ',
};
