import { openRows } from '../../src/store/opening.js';
import { readHeader } from '../../src/store/rows.js';
import { records, settings } from '../fixtures/format-1/expected.js';
import { format1Rows } from '../support/format1/households.js';
import { answerSlowCalls } from './phoneEvents.js';

const OLD_ROWS = format1Rows({
  ...records,
  preferences: Object.entries(settings).map(([name, value]) => ({ name, value })),
  setAside: [],
});

// Leaves the phone as the first release would have. Gives the data that it must open as.
export async function installFormat1(phone) {
  await phone.storeRows(OLD_ROWS);
  for (const { fileName } of records.photos) {
    await phone.photoFiles.write(fileName, new TextEncoder().encode('whole.jpg'));
  }
  return openRows(OLD_ROWS, 1).data;
}

// Kills the first launch one database call later each time, until the upgrade gets through.
export async function upgradeUnderKills(world) {
  const { phone, model, dice, count } = world;
  for (let turns = 0; ; turns += 1) {
    phone.failing = dice.chance(0.3) ? ['database'] : [];
    await answerSlowCalls(world, turns);
    await world.restart();
    await world.wait(0);
    const rows = await phone.storedRows();
    if (readHeader(rows).format > 1) {
      model.expectAllStored(rows);
      return;
    }
    expect(rows).toMatchObject(OLD_ROWS);
    count('kills during an upgrade');
  }
}
