// Cuts the fonts down to what the app can show. Work Sans keeps every character, and loses its
// small capitals and other alternates. Ionicons keeps the icons that the source names.

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { range } from '../src/utils/collections.js';
import { usedIcons, WHOLE_ICON_FONT } from './usedIcons.js';

const FOLDER = 'assets/fonts';
// Those that a text engine applies unasked, and figures of one width.
const FEATURES = 'calt ccmp clig kern liga locl mark mkmk rclt rlig rvrn tnum'.split(' ');
// The licence, and the family and style by which iOS finds a weight.
const NAMES = [13, 14, 16, 17];
const EVERY_CHARACTER = [...range(0, 0xd7ff), ...range(0xe000, 0xffff)].map((code) =>
  String.fromCodePoint(code),
);

async function writeSubset(name, source, characters, keepFeatures) {
  const options = { targetFormat: 'sfnt', preserveNameIds: NAMES, keepFeatures };
  const font = await subsetFont(await readFile(source), characters.join(''), options);
  await writeFile(`${FOLDER}/${name}`, font);
}

await mkdir(FOLDER, { recursive: true });

for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
  const name = `WorkSans_${weight}.ttf`;
  const source = `node_modules/@expo-google-fonts/work-sans/${weight}/${name}`;
  await writeSubset(name, source, EVERY_CHARACTER, FEATURES);
}

const icons = new Map(usedIcons());
await writeSubset('Ionicons.ttf', WHOLE_ICON_FONT, [...icons.values()], []);

const entry = ([name, character]) =>
  `  ['${name}', '\\u${character.codePointAt(0).toString(16)}'],\n`;

await writeFile(
  'src/theme/iconGlyphs.js',
  `// Written by \`npm run fonts\`: the name and character of each of the Ionicons in use.
export default [\n${[...icons].map(entry).join('')}];\n`,
);
