// Set `answer` to 'granted', 'denied', 'cancelled', 'failed' or 'appEnded'. With the last, the shot
// comes back only through `recover`. `cache` holds the temporary files that are still there.
export function createFakeCamera() {
  const cache = new Set();
  let shotCount = 0;
  let undelivered = null;

  function cached(file) {
    cache.add(file.uri);
    return file;
  }

  const camera = {
    answer: 'granted',
    cache,

    newShot() {
      const uri = `file:///cache/shot-${++shotCount}.jpeg`;
      return cached({ uri, width: 3024, height: 4032, extension: 'jpeg' });
    },

    async take() {
      if (camera.answer === 'denied') return { refusal: 'cameraDenied' };
      if (camera.answer === 'cancelled') return { shot: null };
      if (camera.answer === 'failed') throw new Error('The camera is not available');
      if (camera.answer === 'granted') return { shot: camera.newShot() };
      undelivered = camera.newShot();
      return new Promise(() => {});
    },

    async recover() {
      const shot = undelivered;
      undelivered = null;
      return shot;
    },

    async scaledCopy({ uri }) {
      if (!cache.has(uri)) throw new Error('The image could not be loaded');
      return cached({ uri: uri.replace('.jpeg', '-scaled.jpg'), extension: 'jpg' });
    },

    discard: async ({ uri }) => void cache.delete(uri),
  };
  return camera;
}
