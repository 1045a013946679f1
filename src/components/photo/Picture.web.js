// Without `pointerEvents`, a browser would drag the picture away instead of swiping.
const FILLING = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

const sourceOf = (image) => ({ width: image.naturalWidth, height: image.naturalHeight });

export const Picture = ({ uri, whole, onLoad, onError }) => (
  <img
    src={uri}
    alt=""
    onLoad={({ target }) => onLoad?.({ source: sourceOf(target) })}
    onError={onError}
    style={{ ...FILLING, objectFit: whole ? 'contain' : 'cover' }}
  />
);
