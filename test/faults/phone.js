import { createSqliteStorage } from '../../src/device/sqliteStorage.js';
import { addDays, localDate } from '../../src/utils/dates.js';
import { createFakeDevice } from '../fakes/device.js';
import { createFakeFiles } from '../fakes/files.js';
import { createFakeScheduler } from '../fakes/scheduler.js';
import { openSqlJsDatabase } from '../fakes/sqliteDatabase.js';
import { createBridge } from './bridge.js';

const FAILURE_RATE = 0.3;

const METHODS = {
  scheduler: [
    'permission',
    'askPermission',
    'nameChannel',
    'schedule',
    'showNow',
    'cancelAll',
    'pending',
  ],
  photoFiles: ['list', 'size', 'read', 'write', 'copyIn', 'remove'],
  camera: ['take', 'choose', 'recover', 'scaledCopy', 'discard'],
  cameraRoll: ['add'],
  files: ['pick', 'create'],
  holidayFeed: ['fetchYears'],
};
export const PARTS = ['database', ...Object.keys(METHODS)];

// Each reply moves a holiday into the reminder plan's range.
const holidayFeed = {
  hasAddress: true,
  fetchYears: async () => [{ date: addDays(localDate(), 9), name: 'Feed Day' }],
};

// Every statement crosses the bridge by itself, so a transaction can fail or be cut off midway.
const databaseOver = (bridge, database) => ({
  ...bridge.connect('database', database, ['runAsync', 'getAllAsync']),
  execAsync: (sql) =>
    bridge.call('database', () => database.execAsync(sql), { canFail: sql !== 'ROLLBACK' }),
});

// What outlives a run of the app. `slow` and `failing` list the parts that misbehave at present.
export async function createPhone({ chance, count }) {
  const { newId, backgroundTask, camera, cameraRoll, photoFiles } = createFakeDevice();
  let database = await openSqlJsDatabase();

  function fails(part) {
    const failed = phone.failing.includes(part) && chance(FAILURE_RATE);
    if (failed) count(`failed ${part} calls`);
    return failed;
  }

  const phone = {
    scheduler: createFakeScheduler(),
    backgroundTask,
    camera,
    cameraRoll,
    photoFiles,
    holidayFeed,
    language: 'en',
    slow: [],
    failing: [],
    storedRows: () => createSqliteStorage(async () => database).load(),

    async storeRows(rows) {
      const storage = createSqliteStorage(async () => database);
      await storage.load();
      await storage.apply(rows);
    },

    // The device for a new run of the app.
    connect() {
      const bridge = createBridge({ isSlow: (part) => phone.slow.includes(part), fails });
      const connection = databaseOver(bridge, database);
      Object.assign(phone, { bridge, files: createFakeFiles() });
      const parts = Object.entries(METHODS).map(([part, methods]) => [
        part,
        bridge.connect(part, phone[part], methods),
      ]);
      return createFakeDevice({
        ...Object.fromEntries(parts),
        newId,
        backgroundTask,
        language: () => phone.language,
        storage: createSqliteStorage(async () => connection),
      });
    },

    // The app gets no chance to tidy up. Only the database's file is left.
    async killApp() {
      phone.bridge.cut();
      camera.endProcess();
      jest.clearAllTimers();
      // SQLite undoes a transaction that was left open. Most of the time there is none.
      await database.execAsync('ROLLBACK').catch(() => {});
      const fileBytes = database.fileBytes();
      await database.closeAsync();
      database = await openSqlJsDatabase(fileBytes);
    },

    async switchOff() {
      await phone.killApp();
      await database.closeAsync();
    },
  };
  return phone;
}
