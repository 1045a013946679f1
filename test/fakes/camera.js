// An Android phone's camera and photo library. Set `answer` to 'granted', 'denied', 'cancelled',
// 'failed' or 'never'. With the last, the shot is written to the cache and no more is heard of it,
// and no picker opens until `restartApp`, which deletes that file, or `endProcess`, which does not.
// `cache` has the time at which each temporary file was written.
export function createFakeCamera() {
  const cache = new Map();
  let shotCount = 0;
  let unanswered = null;

  function cached(file) {
    cache.set(file.uri, Date.now());
    return file;
  }

  async function pick() {
    if (unanswered) return { refusal: 'pickerBusy' };
    if (camera.answer === 'cancelled') return { shot: null };
    if (camera.answer === 'failed') throw new Error('The picker is not available');
    if (camera.answer !== 'never') return { shot: camera.newShot() };
    unanswered = camera.newShot();
    return new Promise(() => {});
  }

  const camera = {
    answer: 'granted',
    cache,
    newShot: () => cached({ uri: `file:///cache/shot-${++shotCount}.jpeg`, extension: 'jpeg' }),

    endProcess() {
      unanswered = null;
    },

    take: async () => (camera.answer === 'denied' ? { refusal: 'cameraDenied' } : pick()),
    choose: pick,
    isAllowed: async () => camera.answer !== 'denied',
    isUnanswered: () => unanswered !== null,

    async recover({ openedAt }) {
      const isLeftOver = ([uri, at]) => uri.endsWith('.jpeg') && at >= Date.parse(openedAt);
      const [uri] = [...cache].findLast(isLeftOver) ?? [];
      return uri ? { uri, extension: 'jpeg' } : null;
    },

    async restartApp() {
      cache.delete(unanswered?.uri);
      unanswered = null;
    },

    async scaledCopy({ uri }) {
      if (!cache.has(uri)) throw new Error('The image could not be loaded');
      return cached({ uri: uri.replace('.jpeg', '-scaled.jpg'), extension: 'jpg' });
    },

    discard: async ({ uri }) => void cache.delete(uri),
  };
  return camera;
}
