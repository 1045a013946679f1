import Encoding from 'encoding-japanese';
import { createBackup } from '../../../src/services/backup/backup.js';
import { chooseBackup, restoreBackup } from '../../../src/services/backup/restore.js';
import { exportCalendar, exportLeave } from '../../../src/services/exporting.js';
import { linesNow } from '../../support/format1/reading.js';
import { aLeaveDay, aPhoto, aRule, aTitledEvent, changesOf } from '../../support/records.js';
import { importFile, lastShared, pickNext, succeeded, withApp } from '../apps.js';
import { assertEqual } from '../assertions.js';

const PICTURE = Uint8Array.of(255, 216, 0, 80, 75, 7, 8, 217);
// Long enough for its characters to fall across the pieces that are decoded.
const EVENT = aTitledEvent({
  title: '箱根, 旅行; 👨‍👩‍👧',
  date: '2027-02-02',
  days: 2,
  note: '𠮷あ'.repeat(40_000),
});

const firstWeekOfFebruary = ({ store }) =>
  linesNow(store.data(), { from: '2027-02-01', to: '2027-02-07' }).map((line) =>
    line.replace(/^2027-02-| \S+ \S+$/g, ''),
  );

// The file that `make` shares from a small household.
const fileFrom = (make) =>
  withApp({}, async (app) => {
    const leave = [aLeaveDay({ date: '2027-01-18', note: '=帰省' })];
    app.store.commit(changesOf({ rules: [aRule()], events: [EVENT], photos: [aPhoto()], leave }));
    await app.device.photoFiles.write('photo.jpg', PICTURE);
    succeeded(await make(app));
    return lastShared(app);
  });

export const formats = {
  'a backup restores its records and photos elsewhere': () =>
    withApp({}, async (app) => {
      pickNext(app, await fileFrom(createBackup));
      succeeded(await restoreBackup(app, succeeded(await chooseBackup(app)).backup));
      const { events, photos } = app.store.data();
      assertEqual(events.all(), [EVENT]);
      assertEqual(await app.device.photoFiles.read(photos.all()[0].fileName), PICTURE);
    }),

  'a backup with one wrong bit in a photo is refused': () =>
    withApp({}, async (app) => {
      const { name, bytes } = await fileFrom(createBackup);
      bytes[bytes.findIndex((_, at) => PICTURE.every((byte, more) => bytes[at + more] === byte))] ^=
        1;
      pickNext(app, { name, bytes });
      assertEqual((await chooseBackup(app)).errors.general.key, 'backup.refusals.damaged');
    }),

  'an exported calendar imports as the same days': () =>
    withApp({}, async (app) => {
      await importFile(app, await fileFrom(exportCalendar));
      assertEqual(firstWeekOfFebruary(app), [
        '01 Burnable',
        `02 ${EVENT.title}`,
        `03 ${EVENT.title}`,
        '04 Burnable',
      ]);
    }),

  'a town’s table in Shift_JIS gives its collection days': () =>
    withApp({}, async (app) => {
      const table = '地区,燃えるごみ,ペットボトル\r\n本町,月・木,第1・第3水曜日\r\n';
      const bytes = Uint8Array.from(
        Encoding.convert(table, { to: 'SJIS', from: 'UNICODE', type: 'array' }),
      );
      await importFile(app, { name: 'gomi.csv', bytes });
      assertEqual(firstWeekOfFebruary(app), ['01 燃えるごみ', '03 ペットボトル', '04 燃えるごみ']);
    }),

  async 'leave goes out as a table that a spreadsheet does not run'() {
    const { bytes } = await fileFrom((app) => exportLeave(app, 2026));
    assertEqual(
      new TextDecoder().decode(bytes).split('\r\n')[1],
      `2027-01-18,Mon,Full day,1,"'=帰省"`,
    );
  },
};
