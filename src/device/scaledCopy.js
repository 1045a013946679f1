// About 175 dots an inch across an A4 sheet, at which its small print can be read.
const LONGEST_SIDE = 2048;

// The shot as a JPEG of at most that size, given as `{ uri, extension }`.
export async function scaledCopy(shot) {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(shot.uri);
  const held = [context];

  async function render() {
    held.push(await context.renderAsync());
    return held.at(-1);
  }

  try {
    // A recovered file comes without its size.
    const { width, height } = shot.width > 0 ? shot : await render();
    if (Math.max(width, height) > LONGEST_SIDE) {
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    }
    const saved = await (await render()).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return { uri: saved.uri, extension: 'jpg' };
  } finally {
    for (const each of held) each.release();
  }
}
