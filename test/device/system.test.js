import { selectionAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Linking } from 'react-native';
import { createStorage } from '../../src/device/storage.js';
import { system } from '../../src/device/system.js';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'from expo-crypto' }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ja' }] }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('ids, the language and the settings page come from the phone', () => {
  system.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(system.newId()).toBe('from expo-crypto');
  expect(system.language()).toBe('ja');
});

test('haptics that fail are ignored', async () => {
  selectionAsync.mockRejectedValue(new Error('No vibrator'));
  await expect(system.hapticTick()).resolves.toBeUndefined();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('the app switcher already counts as the background', () => {
  const [onForeground, onBackground] = [jest.fn(), jest.fn()];
  system.lifecycle.onForeground(onForeground);
  system.lifecycle.onBackground(onBackground);
  for (const state of ['inactive', 'background', 'active']) {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  }
  expect(onBackground).toHaveBeenCalledTimes(2);
  expect(onForeground).toHaveBeenCalledTimes(1);
});

test('the database is opened again after a failure, with WAL and a busy timeout', async () => {
  const database = { execAsync: jest.fn(), getAllAsync: async () => [] };
  openDatabaseAsync.mockRejectedValueOnce(new Error('locked')).mockResolvedValue(database);
  const storage = createStorage();

  await expect(storage.load()).rejects.toThrow('locked');
  expect(await storage.load()).toEqual([]);
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('tsukimekuri.db');
  expect(database.execAsync.mock.calls[0][0]).toMatch(
    /busy_timeout = 5000;\s+PRAGMA journal_mode = WAL/,
  );
});
