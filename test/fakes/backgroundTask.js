export function createFakeBackgroundTask() {
  let work;
  const task = {
    isRegistered: false,

    onWake(given) {
      work = given;
    },

    async register() {
      task.isRegistered = true;
    },

    async wake() {
      if (!task.isRegistered) throw new Error('The system wakes only a registered task');
      return work();
    },
  };
  return task;
}
