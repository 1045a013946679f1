import { printAsync } from 'expo-print';
import { createPrinter } from '../../../src/device/printer.js';
import { printPages } from '../../../src/services/printing.js';
import { everyKind } from '../../support/everyKind.js';
import { pageOf } from '../../support/printing.js';
import { aRule } from '../../support/records.js';
import { startTestApp } from '../../support/testApp.js';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => btoa(uri) })),
}));
jest.mock('../../../assets/fonts/WorkSans_400Regular.ttf', () => 'regular');
jest.mock('../../../assets/fonts/WorkSans_600SemiBold.ttf', () => 'semibold');

async function startWatchedApp(deviceParts) {
  const app = await startTestApp(deviceParts);
  jest.spyOn(app, 'report');
  return app;
}

test('whatever a user wrote goes into the page as text', async () => {
  const app = await startTestApp();
  const tagsWith = async (text) => {
    const records = everyKind({ text, schedule: aRule().schedule, photoCount: 0 });
    await printPages(app, [pageOf(records, { withNotes: true })]);
    return new Set(app.device.printer.jobs.at(-1).html.match(/<[^\s>]*/g));
  };
  const plain = await tagsWith('Plain');
  expect(await tagsWith('<b>&amp;"\0')).toEqual(plain);
  const { html } = app.device.printer.jobs[1];
  expect(html).toContain('&#60;b&#62;&#38;amp;&#34;');
  expect(html).not.toMatch(/\0|NaN|undefined/);
});

test('a failure is told and reported, and fonts that cannot be read stop nothing', async () => {
  const app = await startWatchedApp();
  const { printer } = app.device;
  printer.failsToPrint = true;
  expect((await printPages(app, [pageOf({})])).errors.general.key).toBe('print.failed');
  expect(app.report).toHaveBeenCalledTimes(1);

  Object.assign(printer, { failsToPrint: false, lacksFonts: true });
  expect(await printPages(app, [pageOf({})])).toEqual({});
  expect(printer.jobs).toHaveLength(1);
});

describe('on a phone', () => {
  test('expo-print is given A4 and a page with its fonts inside', async () => {
    const app = await startTestApp({ printer: createPrinter() });
    expect(await printPages(app, [pageOf({})])).toEqual({});
    expect(printAsync).toHaveBeenLastCalledWith({
      html: expect.stringContaining(`data:font/ttf;base64,${btoa('file:///semibold')}`),
      width: 595,
      height: 842,
    });
  });

  test("closing an iPhone's dialog is no error, but a failed job is", async () => {
    const app = await startWatchedApp({ printer: createPrinter() });
    const rejectWith = (code) => {
      printAsync.mockRejectedValueOnce(Object.assign(new Error('Refused'), { code }));
      return printPages(app, [pageOf({})]);
    };
    expect(await rejectWith('ERR_PRINT_INCOMPLETE')).toEqual({ cancelled: true });
    expect(app.report).not.toHaveBeenCalled();
    expect(await rejectWith('ERR_PRINTING_JOB_FAILED')).toHaveProperty('errors');
  });
});
