import fc from 'fast-check';
import { putsOf } from '../../../src/store/changes.js';
import { createFakeStorage } from '../../fakes/storage.js';
import * as released from '../../fixtures/format-1/expected.js';
import * as upgraded from '../../fixtures/format-1/upgraded.js';
import { anyHousehold, format1Rows } from '../../support/format1/households.js';
import { linesInFormat1, linesNow } from '../../support/format1/reading.js';
import { SPAN } from '../../support/scheduleArbitraries.js';
import { withApp } from '../apps.js';
import { assertEqual } from '../assertions.js';

// The second start reads what the upgrade wrote.
async function dataAfterUpgrade(records) {
  const storage = createFakeStorage(format1Rows(records));
  await withApp({ storage }, () => {});
  return withApp({ storage }, ({ store }) => store.data());
}

export const migration = {
  async 'every record of the first release is upgraded'() {
    const preferences = Object.entries(released.settings).map(([name, value]) => ({ name, value }));
    const data = await dataAfterUpgrade({ ...released.records, preferences });
    for (const { kind, key, record } of putsOf(upgraded.records)) {
      assertEqual(data[kind].get(key), record);
    }
    assertEqual(data.settings, { ...data.settings, ...upgraded.settings });
  },

  async 'any household keeps its days, names and reminder times'() {
    for (const household of fc.sample(anyHousehold, { seed: 1, numRuns: 15 })) {
      assertEqual(
        linesNow(await dataAfterUpgrade(household), SPAN),
        linesInFormat1(household, SPAN),
      );
    }
  },
};
