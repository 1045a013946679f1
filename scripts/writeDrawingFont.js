// Makes a font of src/theme/drawings.js, and the list of its glyphs.

import { writeFile } from 'node:fs/promises';
import svg2ttf from 'svg2ttf';
import svgpath from 'svgpath';
import { DRAWING_HEIGHT, DRAWINGS } from '../src/theme/drawings.js';

const UNITS = 40;
const FIRST_CODE = 0xe100;
// A drawing sits on the line as a kanji does, with this much space on either side.
const ABOVE_BASELINE = 21;
const SIDE = 2.5;

const glyphs = Object.entries(DRAWINGS).map(([name, { width, path }], index) => ({
  name,
  code: FIRST_CODE + index,
  advance: width + 2 * SIDE,
  outline: svgpath(path).unarc().translate(SIDE, -ABOVE_BASELINE).scale(UNITS, -UNITS),
}));

const glyphTag = ({ name, code, advance, outline }) =>
  `<glyph glyph-name="${name}" unicode="&#${code};" horiz-adv-x="${advance * UNITS}" d="${outline}"/>`;

const svg = `
  <svg xmlns="http://www.w3.org/2000/svg">
    <font id="Drawings" horiz-adv-x="${DRAWING_HEIGHT * UNITS}">
      <font-face font-family="Drawings" units-per-em="${DRAWING_HEIGHT * UNITS}"
        ascent="${ABOVE_BASELINE * UNITS}" descent="${(ABOVE_BASELINE - DRAWING_HEIGHT) * UNITS}"/>
      ${glyphs.map(glyphTag).join('')}
    </font>
  </svg>`;

const entry = ({ name, code, advance }) =>
  `  ['${name}', '\\u${code.toString(16)}', ${+(advance / DRAWING_HEIGHT).toFixed(2)}],\n`;

// With no timestamp, the same drawings give the same file.
await writeFile('assets/drawings.ttf', svg2ttf(svg, { ts: 0 }).buffer);
await writeFile(
  'src/theme/drawingGlyphs.js',
  `// Written by \`npm run drawings\`: each drawing's name, its character and its width in ems.
export default [\n${glyphs.map(entry).join('')}];\n`,
);
