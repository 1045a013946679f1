import { COLOURS, ITEM_COLOURS, tintOf } from '../../src/theme/colours.js';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  test.each(ITEM_COLOURS)('%s text reaches 4.5:1 on page, card and its own tint', (name) => {
    const { page, card, [name]: text } = COLOURS[scheme];
    for (const ground of [page, card, tintOf(text, card)]) {
      expect(contrast(channels(text), channels(ground))).toBeGreaterThanOrEqual(4.5);
    }
  });
});
