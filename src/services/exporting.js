import { KINDS, kindsWith } from '../calendar/kinds/index.js';
import { fiscalYearOf } from '../calendar/leave/fiscalYear.js';
import { calendarEntries } from '../formats/export/calendarEntries.js';
import { groupInto, sortedBy } from '../utils/collections.js';
import { compareText } from '../utils/ordering.js';
import { runJob } from './jobs.js';
import { failure } from './results.js';
import { translatorOf } from './settings.js';
import { shareFile } from './shareFile.js';

// National holidays are left out, as every calendar app has its own.
const EXPORTED_KINDS = kindsWith('exported');
const FAILED = 'exporting.errors.failed';

const loadWriters = () => import('../formats/textFormats.js');

export const exportableKinds = (data) =>
  EXPORTED_KINDS.filter((kind) => KINDS[kind].exported.items(data).length > 0);

// The leave of each fiscal year that has any, in date order.
export const leaveByFiscalYear = ({ leave, settings }) =>
  groupInto(
    sortedBy(leave.all(), ({ date }) => date),
    ({ date }) => fiscalYearOf(date, settings.fiscalStartMonth),
  );

// Gives the file's `name`.
async function shareText(app, name, mimeType, text) {
  const bytes = new TextEncoder().encode(text);
  await shareFile(app, name, mimeType, (file) => file.write(bytes));
  return { name };
}

const byStart = (left, right) =>
  compareText(left.start, right.start) || compareText(left.id, right.id);

export const exportCalendar = (app, kinds = EXPORTED_KINDS, watcher) =>
  runJob(app, watcher, FAILED, async (progress) => {
    const { writeIcs } = await loadWriters();
    const state = app.store.getState();
    const { data, today } = state;
    const t = translatorOf(state);
    progress.expect(2);
    const items = kinds.flatMap((kind) => KINDS[kind].exported.items(data));
    const entries = await calendarEntries(items, { data, today, t }, progress);
    // A calendar file must hold at least one event.
    if (entries.length === 0) return failure('exporting.errors.nothing');

    await progress.beforeLongStep();
    const calendar = { name: t('common.appName'), now: new Date() };
    const text = await writeIcs(entries.sort(byStart), calendar, progress);
    await progress.beforeLongStep();
    return shareText(app, `tsukimekuri-${today}.ics`, 'text/calendar', text);
  });

export const exportLeave = (app, year) =>
  runJob(app, {}, FAILED, async () => {
    const { writeLeaveCsv } = await loadWriters();
    const state = app.store.getState();
    const text = writeLeaveCsv(leaveByFiscalYear(state.data).get(year) ?? [], translatorOf(state));
    return shareText(app, `tsukimekuri-leave-FY${year}.csv`, 'text/csv', text);
  });
