import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCES = ['app', 'src', 'dev/panel'];
const QUOTED_WORD = /(?<=['"])[a-z-]+(?=['"])/g;

export const WHOLE_ICON_FONT = `${PACKAGE}/Fonts/Ionicons.ttf`;

const wordsQuotedIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js') && !/locales|Glyphs/.test(file))
    .flatMap((file) => readFileSync(path.join(folder, file), 'utf8').match(QUOTED_WORD) ?? []);

// `[name, character]` of each of the Ionicons that the source names, wherever it does.
export function usedIcons() {
  const words = new Set(SOURCES.flatMap(wordsQuotedIn));
  return Object.entries(JSON.parse(readFileSync(`${PACKAGE}/glyphmaps/Ionicons.json`, 'utf8')))
    .filter(([name]) => words.has(name))
    .map(([name, code]) => [name, String.fromCodePoint(code)]);
}
