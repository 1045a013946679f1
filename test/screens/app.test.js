// One file, because each further one loads the whole app again for both platforms.
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { BackHandler, DeviceEventEmitter, Dimensions, Modal, Platform } from 'react-native';
import { DayCell } from '../../src/components/month/DayCell.js';
import { changeSetting } from '../../src/services/settings.js';
import { FORMAT } from '../../src/store/schemas/index.js';
import { createFakeStorage } from '../fakes/storage.js';
import { aCompanyHoliday, aRule } from '../support/records.js';
import { renderApp, settle } from '../support/renderApp.js';
import { ROUTE_RECORDS, ROUTES } from '../support/routes.js';

const heading = (name) => screen.queryByRole('heading', { name });

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

describe('routes', () => {
  test('the list names every file in app/', () => {
    const files = readdirSync('app', { recursive: true })
      .filter((file) => file.endsWith('.js') && file !== '_layout.js')
      .map((file) => file.replaceAll('\\', '/'));
    expect(ROUTES.map(({ file }) => `${file}.js`).sort()).toEqual(files.sort());
  });

  test.each(ROUTES)('$file shows "$heading"', async ({ file, path, heading: title, lateText }) => {
    await renderApp(path, ROUTE_RECORDS);
    expect(screen).toHaveSegments(file.split('/').filter((segment) => segment !== 'index'));
    expect(screen.queryAllByText(title)[0] ?? screen.getByLabelText(title)).toBeVisible();
    if (lateText) expect(screen.getByText(lateText)).toBeVisible();
  });
});

test('tapping a day selects it, with a haptic tick, and fills the panel', async () => {
  const hapticTick = jest.fn();
  await renderApp('/', { rules: [aRule()] }, { hapticTick });
  fireEvent.press(screen.getByLabelText('Monday, January 11, 2027, Coming of Age Day, Burnable'));

  expect(screen.getByTestId('day-2027-01-11')).toBeSelected();
  expect(await screen.findByText('Monday, January 11')).toBeVisible();
  expect(hapticTick).toHaveBeenCalledTimes(1);
});

test('selecting a day redraws two cells and no other', async () => {
  await renderApp('/', { rules: [aRule()] });
  // A cell that renders again gives its child new props.
  const drawings = () =>
    screen.UNSAFE_getAllByType(DayCell.type).map((cell) => cell.children[0].props);
  const before = drawings();
  fireEvent.press(screen.getByTestId('day-2027-01-20'));
  await settle();

  const redrawn = drawings().filter((drawing) => !before.includes(drawing));
  expect(redrawn.map(({ testID }) => testID)).toEqual(['day-2027-01-07', 'day-2027-01-20']);
});

test("the grid follows the phone's text size, and the panel folds for it", async () => {
  const window = Dimensions.get('window');
  const setFontScale = (fontScale) =>
    act(() => Dimensions.set({ window: { ...window, fontScale } }));
  const date = () => within(screen.getByTestId('day-2027-01-14')).getByText('14');
  await renderApp('/', { rules: [aRule()] });
  setFontScale(1.5);
  expect(date()).toHaveStyle({ fontSize: 22 });
  expect(screen.getByLabelText('Unfold the panel')).toBeVisible();
  setFontScale(1);
  expect(date()).toHaveStyle({ fontSize: 14 });
});

test('without a feed, Settings offers no refresh, and it tells of records set aside', async () => {
  await renderApp('/settings', { setAside: [{ id: 'a', kind: 'todos', key: '1', text: '{' }] });
  expect(screen.getByText(/^Built into the app/)).toBeVisible();
  expect(screen.queryByText('Refresh holiday data')).toBeNull();
  expect(screen.getByText(/^One record could not be read/)).toBeVisible();
});

test('a change of theme does not put back the text that a field opened with', async () => {
  const app = await renderApp('/memo?page=2', ROUTE_RECORDS);
  fireEvent.changeText(screen.getByLabelText('Memo text'), 'Typed since');
  act(() => void changeSetting(app, 'theme', 'dark'));
  await settle();
  expect(screen.getByLabelText('Memo text')).toHaveProp('defaultValue', 'Typed since');
});

test('chips that scroll sideways cannot wrap', async () => {
  await renderApp('/search');
  const chips = screen.UNSAFE_getAllByProps({ role: 'radiogroup' }).at(-1);
  expect(chips).toHaveStyle({ flexDirection: 'row', flexWrap: 'nowrap' });
});

test('a screen reader can name and turn a wheel', async () => {
  await renderApp('/');
  await press('January 2027');
  const wheel = screen.getByRole('adjustable', { name: 'Month' });
  const increment = { nativeEvent: { actionName: 'increment' }, preventDefault() {} };
  fireEvent(wheel, 'accessibilityAction', increment);
  expect(wheel).toHaveAccessibilityValue({ text: 'Feb' });
});

test('a double tap on a bin deletes one row, and a later tap the next', async () => {
  const companyHolidays = ['03', '06', '09'].map((month) =>
    aCompanyHoliday({
      date: `2027-${month}-02`,
      name: '',
    }),
  );
  const bins = () => screen.getAllByLabelText(/^Delete/);
  const tapFirstBin = () => fireEvent.press(bins()[0], { nativeEvent: { pageX: 340, pageY: 260 } });
  await renderApp('/settings/company-holidays', { companyHolidays });
  tapFirstBin();
  tapFirstBin();
  await settle();
  expect(bins()).toHaveLength(2);
  tapFirstBin();
  expect(bins()).toHaveLength(1);
});

describe('a sheet', () => {
  test('closes on a tap outside it, but not on the second half of a double tap', async () => {
    const tapOutside = () => fireEvent(screen.getByTestId('scrim'), 'responderRelease');
    await renderApp('/rule/form');
    fireEvent.press(screen.getByText('Colour'));
    tapOutside();
    await settle();
    expect(heading('Colour')).toBeVisible();
    tapOutside();
    expect(heading('Colour')).toBeNull();
  });

  test('makes way for the day that a tapped reminder opens', async () => {
    const app = await renderApp('/');
    await press('Menu');
    act(() => app.device.scheduler.tap({ id: 'reminder-1', date: '2027-01-11' }));
    await settle();
    expect(heading('January 11')).toBeVisible();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    // Android hands the press to the topmost modal, and to the app only when none is open.
    async function pressBack() {
      const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
      if (modal) fireEvent(modal, 'requestClose');
      else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await settle();
    }

    test('closes a sheet first, then asks about changes, and only then leaves', async () => {
      await renderApp('/rule/form');
      await press('Mon', 'checkbox');
      await press('Colour');
      expect(heading('Colour')).toBeVisible();
      await pressBack();
      expect(heading(/Colour|Discard changes/)).toBeNull();

      await pressBack();
      expect(heading('Discard changes?')).toBeVisible();
      await pressBack();
      expect(heading('Discard changes?')).toBeNull();
      expect(screen.getByRole('checkbox', { name: 'Mon' })).toBeChecked();

      await pressBack();
      await press('Discard');
      expect(screen).toHavePathname('/');
    });

    test('ends stamp mode before it leaves the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderApp('/');
      await press('Stamp');
      await pressBack();
      expect(heading('Thursday, January 7')).toBeVisible();
      expect(exitApp).not.toHaveBeenCalled();
      await pressBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}

describe('when something fails', () => {
  test('data that cannot be read is not replaced, and a second try opens it', async () => {
    const storage = Object.assign(createFakeStorage(), { failsToRead: true });
    await renderApp('/', null, { storage });
    await press('Try again');
    expect(heading('Your data could not be opened')).toBeVisible();
    expect(storage.batches).toEqual([]);

    storage.failsToRead = false;
    await press('Try again');
    expect(screen.getByTestId('day-2027-01-07')).toBeVisible();
  });

  test('data from a newer version is left as it is', async () => {
    const json = JSON.stringify({ format: FORMAT + 1 });
    const storage = createFakeStorage([{ kind: 'stamp', key: 'stamp', json }]);
    await renderApp('/', null, { storage });
    await press('Try again');
    expect(heading('Your data is from a newer version')).toBeVisible();
    expect(storage.batches).toEqual([]);
  });

  test('a screen that crashes is reported, and leads back to the calendar', async () => {
    const fault = new Error('cannot draw');
    // React logs the error that it hands to the boundary.
    console.error.mockImplementation(() => {});
    const breaks = jest
      .spyOn(require('../../src/calendar/holidays/companyBreaks.js'), 'companyBreaksIn')
      .mockImplementation(() => {
        throw fault;
      });
    const app = await renderApp('/settings');
    await press('Company holidays');
    breaks.mockRestore();
    expect(heading('Something went wrong')).toBeVisible();
    expect(app.device.errorReporter.sent).toEqual([fault]);

    await press('Go to the calendar');
    expect(screen.getByTestId('day-2027-01-07')).toBeVisible();
  });
});
