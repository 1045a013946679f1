import { COLOURS, ITEM_COLOURS, tintOf, washOf } from '../../src/theme/colours.js';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  test.each(ITEM_COLOURS)('%s reaches 4.5:1 on any ground, and as a solid marker', (name) => {
    const { page, card, onInk, [name]: text } = COLOURS[scheme];
    const days = ITEM_COLOURS.map((other) => washOf(COLOURS[scheme][other], card));
    for (const ground of [page, card, onInk, tintOf(text, card), ...days]) {
      expect(contrast(channels(text), channels(ground))).toBeGreaterThanOrEqual(4.5);
    }
  });
});
