import { createApp } from '../../src/services/app.js';
import { commitImport } from '../../src/services/import/imports.js';
import { previewImport } from '../../src/services/import/preview.js';
import { readChosenFile } from '../../src/services/import/sources.js';
import { createFakeDevice } from '../fakes/device.js';

export const TODAY = '2027-01-07';

export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

// Runs the task with the real store and services on fakes.
export async function withApp(deviceParts, task) {
  const app = createApp(createFakeDevice(deviceParts));
  await app.start();
  app.store.setState({ today: TODAY });
  try {
    return await task(app);
  } finally {
    await app.store.flush();
    app.stop();
  }
}

export function succeeded(result) {
  if (result.errors || result.cancelled) throw new Error(JSON.stringify(result));
  return result;
}

// The file that the app last handed to the share sheet, as `{ name, bytes }`.
export const lastShared = ({ device }) => device.files.shared.at(-1);

export const pickNext = ({ device }, { name, bytes }) => device.files.choose(name, bytes);

export async function readFile(app, file, watcher) {
  pickNext(app, file);
  return succeeded(await readChosenFile(app, watcher)).source;
}

// Imports the first area as it is suggested. Reading the preview takes the user a turn.
export async function importSource(app, source, watcher) {
  const [area] = source.areas;
  const { preview, choices } = succeeded(await previewImport(app, source, { area }, watcher));
  await nextTurn();
  const { undo } = succeeded(await commitImport(app, preview, choices, watcher));
  if (!undo) throw new Error('Nothing was imported');
}

export const importFile = async (app, file) => importSource(app, await readFile(app, file));
