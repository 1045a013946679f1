import { execFileSync } from 'node:child_process';

const SERVICE = 'src/services/probe.js';
const ADAPTER = 'src/device/probe.js';
const PROPERTIES = ['no-restricted-properties'];
const GLOBALS = ['no-restricted-globals'];
const UNDEFINED = ['no-undef'];
const SYNTAX = ['no-restricted-syntax'];
const LIBRARIES = ['no-restricted-imports'];
const LAYERS = ['import/no-restricted-paths'];

const CASES = [
  [SERVICE, '[].toSorted();', PROPERTIES],
  [SERVICE, 'new Set().union(new Set());', PROPERTIES],
  ['dev/probe.js', 'Object.groupBy([], String);', PROPERTIES],
  ['app/probe.js', 'export default new Intl.Segmenter();', PROPERTIES],
  [SERVICE, 'new Map().keys().map(String);', SYNTAX],
  [ADAPTER, 'new Map().keys().map(String);', SYNTAX],
  [SERVICE, 'Object.keys({}).map(String);', []],
  [SERVICE, 'crypto.randomUUID();', UNDEFINED],
  [SERVICE, 'Iterator.from([]);', UNDEFINED],
  [ADAPTER, 'crypto.randomUUID();', UNDEFINED],
  [SERVICE, 'localStorage.clear();', UNDEFINED],
  [SERVICE, 'export default name;', UNDEFINED],
  [ADAPTER, "document.createElement('a');", UNDEFINED],
  ['src/device/probe.web.js', "document.createElement('a');", []],
  [SERVICE, "fetch('/');", GLOBALS],
  [ADAPTER, "fetch('/');", []],

  [SERVICE, "import 'expo-sqlite';", LIBRARIES],
  [SERVICE, "import 'expo-file-system/legacy';", LIBRARIES],
  [SERVICE, "import('expo-media-library');", SYNTAX],
  [ADAPTER, "import 'expo-sqlite';", []],

  [SERVICE, "import '../utils/dates.js';", []],
  [SERVICE, "import '../hooks/useT.js';", LAYERS],
  [SERVICE, "import '../device/holidayFeed.js';", LAYERS],
  [SERVICE, "import '../../dev/answers.js';", LAYERS],
  [SERVICE, "import '../../test/fakes/lifecycle.js';", LAYERS],
  [ADAPTER, "import '../theme/tokens.js';", LAYERS],
  ['src/utils/probe.js', "import '../store/changes.js';", LAYERS],
  ['test/fixtures/importCycle/hen.js', "export { egg } from './egg.js';", ['import/no-cycle']],
];

test('the lint rules refuse what a phone lacks or the layers forbid, and allow the rest', () => {
  const broken = JSON.parse(
    execFileSync(process.execPath, ['test/support/lintSnippets.js'], {
      input: JSON.stringify(CASES),
    }),
  );
  expect(CASES.map(([file, code], index) => [file, code, broken[index]])).toEqual(CASES);
});
