import { KINDS, kindsWith } from '../calendar/kinds/index.js';
import { fiscalYearOf } from '../calendar/leave/fiscalYear.js';
import { calendarEntries } from '../formats/export/calendarEntries.js';
import { groupInto, sortedBy } from '../utils/collections.js';
import { translatorOf } from './settings.js';
import { shareFile } from './shareFile.js';
import { failure } from './results.js';

// National holidays are left out, as every calendar app has its own.
const EXPORTED_KINDS = kindsWith('exported');

export const exportableKinds = (data) =>
  EXPORTED_KINDS.filter((kind) => KINDS[kind].exported.items(data).length > 0);

// The leave of each fiscal year that has any, in date order.
export const leaveByFiscalYear = ({ leave, settings }) =>
  groupInto(
    sortedBy(leave.all(), ({ date }) => date),
    ({ date }) => fiscalYearOf(date, settings.fiscalStartMonth),
  );

// Gives the file's `name`.
async function shareText(app, name, mimeType, write) {
  try {
    const bytes = new TextEncoder().encode(await write());
    await shareFile(app, name, mimeType, (file) => file.write(bytes));
    return { name };
  } catch (error) {
    app.report(error);
    return failure('exporting.errors.failed');
  }
}

export async function exportCalendar(app, kinds = EXPORTED_KINDS) {
  const state = app.store.getState();
  const { data, today } = state;
  const t = translatorOf(state);
  const items = kinds.flatMap((kind) => KINDS[kind].exported.items(data));
  const entries = calendarEntries(items, { data, today, t });
  // A calendar file must hold at least one event.
  if (entries.length === 0) return failure('exporting.errors.nothing');

  return shareText(app, `tsukimekuri-${today}.ics`, 'text/calendar', async () => {
    const { writeIcs } = await import('../formats/textFormats.js');
    const ordered = sortedBy(
      entries,
      ({ start }) => start,
      ({ id }) => id,
    );
    return writeIcs(ordered, { name: t('common.appName'), now: new Date() });
  });
}

export const exportLeave = (app, year) =>
  shareText(app, `tsukimekuri-leave-FY${year}.csv`, 'text/csv', async () => {
    const { writeLeaveCsv } = await import('../formats/textFormats.js');
    const state = app.store.getState();
    return writeLeaveCsv(leaveByFiscalYear(state.data).get(year) ?? [], translatorOf(state));
  });
