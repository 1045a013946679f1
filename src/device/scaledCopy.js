// Enough pixels to fill a phone's screen from side to side.
const LONGEST_SIDE = 2048;

// A screen-sized JPEG of the shot as `{ uri, extension }`, or null when it is small already.
export async function scaledCopy({ uri, width, height }) {
  if (Math.max(width, height) <= LONGEST_SIDE) return null;
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return { uri: saved.uri, extension: 'jpg' };
  } finally {
    image?.release();
    context.release();
  }
}
