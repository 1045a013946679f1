import Papa from 'papaparse';
import { groupInto } from '../../../src/utils/collections.js';
import {
  chooseFile,
  daysShowing,
  importFile,
  importSource,
  startAppWith,
} from '../../support/importing.js';
import { describeWithSamples, readSample } from '../../support/samples.js';

const TOWNS = 'akita amagasaki ayabe hachioji hakodate ikoma kameoka kanazawa'.split(' ');

const tableOf = (town) => readSample('garbage', town, 'area_days.csv');
const rowsOf = (bytes, header, skipEmptyLines = true) =>
  Papa.parse(String(bytes), { header, delimiter: ',', skipEmptyLines }).data;

describeWithSamples('the eight towns', () => {
  test('every cell that holds anything becomes a rule, but for 14 that are named', async () => {
    const app = await startAppWith();
    const faults = [];
    for (const town of TOWNS) {
      const { source } = await chooseFile(app, tableOf(town));
      const rows = rowsOf(tableOf(town), false, false);
      let cellCount = 0;
      // Many areas share their days, and one import stands for all of those.
      const alike = groupInto(source.areas.keys(), (area) =>
        rows[source.areas[area].line - 1].slice(2).join(),
      );
      for (const areas of alike.values()) {
        const { problems, undo } = await importSource(app, source, { area: areas[0] });
        cellCount += areas.length * (app.store.data().rules.size + problems.length);
        faults.push(
          ...areas
            .flatMap(() => problems)
            .map(({ reason, text }) => `${town} ${reason === 'wrongWeekday' ? reason : text}`),
        );
        undo();
      }
      const cells = rows.slice(1).flatMap((row) => row.slice(2));
      expect([town, cellCount]).toEqual([town, cells.filter((cell) => cell.trim()).length]);
    }
    const counts = [...groupInto(faults, String)].map(([fault, all]) => [fault, all.length]);
    expect(Object.fromEntries(counts)).toEqual({
      'hachioji 隔金20150198': 4,
      'hachioji wrongWeekday': 9,
      'hakodate 2020024': 1,
    });
  });

  test.each(TOWNS)('%s gives the listed dates, and nothing more a second time', async (town) => {
    const rows = rowsOf(readSample('garbage', 'expected.csv'), true).filter(
      (row) => row.town === town,
    );
    expect(rows.length).toBeGreaterThan(5);
    for (const [name, categories] of groupInto(rows, (row) => row.area)) {
      const app = await startAppWith();
      const { source } = await chooseFile(app, tableOf(town));
      const area = source.areas.findIndex((each) => each.name === name);
      await importSource(app, source, { area });
      for (const { category, from, to, dates } of categories) {
        expect([category, daysShowing(app, category, from, to).join(' ')]).toEqual([
          category,
          dates,
        ]);
      }
      expect((await importSource(app, source, { area })).undo).toBeUndefined();
    }
  });

  test.each(TOWNS)('the depot list of %s is told apart', async (town) => {
    const { refusal } = await chooseFile(
      await startAppWith(),
      readSample('garbage', town, 'center.csv'),
    );
    expect(refusal).toBe('depotFile');
  });
});

describeWithSamples('the four calendars', () => {
  async function appWith(name) {
    const app = await startAppWith();
    expect((await importFile(app, readSample('ics', name))).problems).toEqual([]);
    expect((await importFile(app, readSample('ics', name))).undo).toBeUndefined();
    return app;
  }

  test('Narashino becomes four garbage rules', async () => {
    const app = await appWith('narashino-garbage-fy2023.ics');
    const found = app.store
      .data()
      .rules.all()
      .map(({ label, garbageType }) => [
        label,
        [garbageType, daysShowing(app, label, '2023-01-01', '2024-12-31').length],
      ]);
    expect(Object.fromEntries(found)).toEqual({
      燃えるごみの収集日: ['burnable', 152],
      資源物の収集日: ['recyclables', 50],
      燃えないごみの収集日: ['nonBurnable', 24],
      有害ごみの収集日: ['hazardous', 12],
    });
  });

  test('Outlook’s deleted occurrence stays out', async () => {
    const app = await appWith('outlook-exdate.ics');
    expect(daysShowing(app, 'Weekly with one deleted occurrence', '2026-01-01').join(' ')).toBe(
      '2026-10-14 2026-10-28 2026-11-04 2026-11-11 2026-11-18',
    );
  });

  test('Outlook’s moved all-day occurrence moves', async () => {
    const days = daysShowing(
      await appWith('outlook-allday-moved.ics'),
      'Exchange Recurring Test',
      '2026-01-01',
    );
    expect(days.slice(0, 5).join(' ')).toBe(
      '2026-02-19 2026-02-24 2026-02-27 2026-03-03 2026-03-05',
    );
    expect(days.at(-1)).toBe('2026-08-18');
  });

  test('Google’s fortnightly series skips its four dates', async () => {
    const app = await appWith('google-biweekly-exdate.ics');
    const days = daysShowing(app, 'Example of comma-separated exdates', '2017-01-01', '2017-12-31');
    expect(days.slice(0, 4).join(' ')).toBe('2017-02-16 2017-02-27 2017-03-02 2017-03-13');
    expect(days.filter((day) => day >= '2017-07-01')).toEqual(['2017-07-03', '2017-07-31']);
  });
});
