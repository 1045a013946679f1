import { translatorOf } from '../src/services/settings.js';
import { put, setting } from '../src/store/changes.js';
import { writeSamplePhotos } from './sample/photos.js';
import { sampleRecords } from './sample/records.js';

const WITH_CREATED_AT = ['rules', 'eventTypes', 'events', 'todos'];
const WITH_ID = [...WITH_CREATED_AT, 'birthdays', 'photos', 'companyHolidays'];

const changesOf = ([table, records]) =>
  records.map((record, index) =>
    put(table, {
      ...(WITH_ID.includes(table) && { id: `sample-${table}-${index}` }),
      ...(WITH_CREATED_AT.includes(table) && {
        createdAt: new Date(Date.now() + index).toISOString(),
      }),
      ...record,
    }),
  );

// Dated around today, in the language on show. Fixed ids make a second load add nothing.
export function loadSampleHousehold({ store, device }) {
  const state = store.getState();
  const say = (english, japanese) => (translatorOf(state).lng === 'ja' ? japanese : english);

  // Alone, or the sweep for stray files could take a photo before its record is there.
  return store.exclusively(async () => {
    const photos = await writeSamplePhotos(device.photoFiles, state.today, say);
    store.commit([
      ...Object.entries({ ...sampleRecords(state.today, say), photos }).flatMap(changesOf),
      setting('yearEndBreak', { from: '12-31', to: '01-03' }),
      setting('leaveAllowances', [{ from: null, days: 20 }]),
    ]);
    await store.flush();
  });
}
