// Runs on the engine. Each area lists its checks by name.
import './host.js';
import { answer } from './answer.js';
import { calendar } from './checks/calendar.js';
import { formats } from './checks/formats.js';
import { migration } from './checks/migration.js';
import { services } from './checks/services.js';
import { store } from './checks/store.js';

const AREAS = { store, migration, calendar, formats, services };

async function failureOf(check) {
  try {
    await check();
    return null;
  } catch (error) {
    return error.stack;
  }
}

answer(async () => {
  const results = [];
  for (const [area, checks] of Object.entries(AREAS)) {
    for (const [name, check] of Object.entries(checks)) {
      results.push({ name: `${area}: ${name}`, failure: await failureOf(check) });
    }
  }
  return results;
});
