import Papa from 'papaparse';
import { areaSearch } from '../../../src/formats/tables/areaSearch.js';
import { namesGarbage } from '../../../src/formats/titles/garbageNames.js';
import {
  appWithFile,
  chooseFile,
  importSource,
  shownBy,
  shownInFebruary,
  startAppWith,
} from '../../support/importing.js';
import { describeWithSamples, readSample } from '../../support/samples.js';

const namesFound = ({ areas }, query) => areaSearch(areas)(query).map(({ name }) => name);

describeWithSamples('cities’ own tables', () => {
  test('Iruma has a row for each date, under two swapped headings', async () => {
    const { app, source, problems } = await appWithFile(readSample('tables', 'iruma.csv'));
    expect([source.areas.length, problems]).toEqual([12, []]);
    const counts = Object.entries(shownBy(app, '2026-01-01')).map(([name, days]) => [
      name,
      days.split(' ').length,
    ]);
    expect(Object.fromEntries(counts)).toEqual({
      'garbage 可燃ごみ': 155,
      'garbage プラスチックごみ': 51,
      'garbage 不燃ごみ': 51,
      'garbage ビン・缶・ペットボトル・有害ごみ': 24,
      'garbage 古布・紙類': 24,
    });
    expect(namesFound(source, '東町4丁目')).toEqual([source.areas[0].name]);
  });

  test('Nakano has four categories among its sixteen columns, in each of 42 areas', async () => {
    const { app, source } = await appWithFile(readSample('tables', 'nakano.csv'));
    expect(source.areas).toHaveLength(42);
    expect(namesFound(source, '新井4')).toEqual(['新井 1・2・4・5丁目']);
    expect(shownInFebruary(app)).toEqual({
      'garbage 資源プラスチック': '02-04 02-11 02-18 02-25',
      'garbage びん,ペットボトル': '02-05 02-12 02-19 02-26',
      'garbage 燃やすごみ': '02-02 02-05 02-09 02-12 02-16 02-19 02-23 02-26',
      'garbage 陶器,ガラス,金属ごみ': '02-13 02-27',
    });
    for (const area of source.areas.keys()) {
      const { problems } = await importSource(app, source, { area });
      expect([app.store.data().rules.size, problems]).toEqual([4, []]);
    }
  });

  test('Koto’s fortnight is asked about, and its areas are found by their reading', async () => {
    const answers = { fortnight: '2027-01-16' };
    const { app, source, questions } = await appWithFile(readSample('tables', 'koto.csv'), {
      answers,
    });
    expect(source.areas).toHaveLength(58);
    expect(['あおみ', '大島5丁目', '南砂6'].flatMap((query) => namesFound(source, query))).toEqual([
      '青海',
      '大島3～7丁目',
      '南砂2～4・6～7丁目',
    ]);
    expect(questions).toMatchObject([
      { options: [{ date: '2027-01-09' }, { date: '2027-01-16' }, {}] },
    ]);
    expect(shownInFebruary(app)).toEqual({
      'garbage 資源': '02-05 02-12 02-19 02-26',
      'garbage プラスチック': '02-03 02-10 02-17 02-24',
      'garbage 燃やすごみ': '02-01 02-04 02-08 02-11 02-15 02-18 02-22 02-25',
      'garbage 燃やさないごみ': '02-13 02-27',
    });
  });

  test('all 112 names of categories are garbage', () => {
    const { data } = Papa.parse(String(readSample('tables', 'garbage-names.csv')), {
      header: true,
      skipEmptyLines: true,
    });
    expect(data).toHaveLength(112);
    expect(data.filter(({ name }) => !namesGarbage(name))).toEqual([]);
  });

  test.each([
    ['hachioji', '暁町2丁目', '暁町１〜３丁目'],
    ['amagasaki', '猪名寺1丁目', '猪名寺一・二丁目'],
  ])('in %s, %s is found in %s', async (town, query, name) => {
    const { source } = await chooseFile(
      await startAppWith(),
      readSample('garbage', town, 'area_days.csv'),
    );
    expect(namesFound(source, query)).toEqual([name]);
  });
});
