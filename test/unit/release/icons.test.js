import { usedIcons } from '../../../scripts/usedIcons.js';
import ICON_GLYPHS from '../../../src/theme/iconGlyphs.js';

test('the icon font has every icon that the source names; if not, run `npm run fonts`', () => {
  const used = usedIcons();
  const shipped = new Map(ICON_GLYPHS);
  expect(used.map(([name]) => name)).toEqual(expect.arrayContaining(['chevron-back', 'gift']));
  expect(used.filter(([name, character]) => shipped.get(name) !== character)).toEqual([]);
});
