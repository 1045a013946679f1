// Asserts on the trees that the real layouts give, through each library's own renderer.

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { AppRegistry, NativeModules, PixelRatio, Platform } from 'react-native';
import { widgetTimeline } from '../../src/calendar/widgetTimeline.js';
import { translatorFor } from '../../src/i18n/index.js';
import { COLOURS } from '../../src/theme/colours.js';
import { aRule, dataOf } from '../support/records.js';

const timeline = widgetTimeline(dataOf({ rules: [aRule()] }), '2027-01-06', translatorFor('en'));
const FIRST_TWO_DAYS = [
  'Today · Wed, Jan 6',
  'Nothing planned',
  'Tomorrow · Thu, Jan 7',
  'Burnable',
];
const linkTo = (day) => `tsukimekuri:///day/2027-01-0${day}`;

const nodesOf = (node) => [
  node,
  ...[node.children ?? node.props.children ?? []].flat().flatMap(nodesOf),
];
const propsNamed = (tree, name) => nodesOf(tree).flatMap(({ props }) => props[name] ?? []);
const burnableIn = (tree) => nodesOf(tree).find(({ props }) => props.text === 'Burnable').props;
const createWidget = () => require('../../src/device/widget').createWidget();

// Bundles the script that the widget runs, as an Xcode build does.
function loadIosRuntime() {
  const library = path.resolve('node_modules/expo-widgets');
  const bundle = path.resolve('dist/widget.bundle');
  const options = [
    '--platform',
    'ios',
    '--dev',
    'false',
    '--skip-server',
    '--reset-cache',
    'false',
  ];
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...options,
      '--entry-file',
      `${library}/bundle/index.ts`,
      '--bundle-output',
      bundle,
    ],
    {
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: `${library}/metro.config.js`,
      },
    },
  );
  const runtime = vm.createContext();
  vm.runInContext(readFileSync(bundle, 'utf8'), runtime);
  return runtime;
}

if (Platform.OS === 'ios') {
  const stored = {};
  let render;

  beforeAll(async () => {
    jest.doMock('expo-widgets', () => ({
      createWidget: (name, layout) => ({
        updateTimeline: (entries) => Object.assign(stored, { name, layout, entries }),
      }),
    }));
    await createWidget().show(timeline);
    const runtime = loadIosRuntime();
    vm.runInContext(`__expoWidgetLayout = ${stored.layout}`, runtime);
    render = (...given) => JSON.parse(JSON.stringify(runtime.__expoWidgetRender(...given)));
  });

  test.each([
    ['systemSmall', 2, 'light'],
    ['systemMedium', 3, 'dark'],
    ['systemLarge', 7, 'light'],
  ])('%s shows %i linked days, here in %s', (widgetFamily, count, colorScheme) => {
    const tree = render(stored.entries[0].props, { widgetFamily, colorScheme });
    expect(propsNamed(tree, 'text').slice(0, 4)).toEqual(FIRST_TWO_DAYS);
    expect(propsNamed(tree, 'destination')).toHaveLength(count);
    expect(propsNamed(tree, 'destination')[1]).toBe(linkTo(7));
    expect(burnableIn(tree).modifiers).toContainEqual({
      $type: 'foregroundStyle',
      style: { type: 'color', color: COLOURS[colorScheme].orange },
    });
  });

  test('the next entry starts at midnight, the last asks for the app, and none is needed', () => {
    const wordsOf = (props) => propsNamed(render(props, { widgetFamily: 'systemSmall' }), 'text');
    expect(stored.entries[1].date).toEqual(new Date('2027-01-07T00:00:00+09:00'));
    expect(wordsOf(stored.entries[1].props)[0]).toBe('Today · Thu, Jan 7');
    expect(wordsOf(stored.entries.at(-1).props)).toEqual(['Tsukimekuri', 'Open the app to update']);
    expect(wordsOf({})).toEqual(['月めくり']);
  });
} else {
  const placed = { widgetName: 'Days', widgetId: 7, width: 250, height: 110 };
  const drawWidgetById = jest.fn();
  NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async (name) => [placed].filter(({ widgetName }) => widgetName === name),
  };
  beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

  test('the app draws today and tomorrow in both themes, each with its link', async () => {
    await createWidget().show(timeline);
    await new Promise(setImmediate);
    const [trees, , widgetId] = drawWidgetById.mock.lastCall;
    expect(widgetId).toBe(7);
    for (const scheme of ['light', 'dark']) {
      expect(propsNamed(trees[scheme], 'text')).toEqual(FIRST_TWO_DAYS);
      expect(propsNamed(trees[scheme], 'clickActionData')).toEqual([
        { uri: linkTo(6) },
        { uri: linkTo(7) },
      ]);
      expect(burnableIn(trees[scheme]).color).toBe(COLOURS[scheme].orange);
    }
  });

  test('the system’s update draws the entry for now, with as many days as fit', async () => {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
    createWidget().onUpdate(async () => timeline[1]);
    const [, taskOf] = register.mock.lastCall;
    await taskOf()({ ...placed, height: 250, widgetAction: 'WIDGET_RESIZED' });
    const [{ light }] = drawWidgetById.mock.lastCall;
    expect(propsNamed(light, 'text')[0]).toBe('Today · Thu, Jan 7');
    expect(propsNamed(light, 'clickAction')).toEqual(Array(5).fill('OPEN_URI'));
  });
}
