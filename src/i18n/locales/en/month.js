export default {
  jump: 'Go to a month',
};
