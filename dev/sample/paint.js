import { SCENE_HEIGHT, SCENE_WIDTH } from './scenes.js';

const SCALE = 3;

export const canPaint = 'OffscreenCanvas' in globalThis;

export async function paintJpeg({ sky, shapes }) {
  const canvas = new globalThis.OffscreenCanvas(SCALE * SCENE_WIDTH, SCALE * SCENE_HEIGHT);
  const pen = canvas.getContext('2d');
  pen.scale(SCALE, SCALE);

  const gradient = pen.createLinearGradient(0, 0, 0, SCENE_HEIGHT);
  sky.forEach((colour, index) => gradient.addColorStop(index / (sky.length - 1), colour));
  pen.fillStyle = gradient;
  pen.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);

  for (const [colour, path] of shapes) {
    pen.fillStyle = colour;
    pen.fill(new globalThis.Path2D(path));
  }
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpeg.arrayBuffer());
}
