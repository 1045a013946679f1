import { createBackup } from '../../src/services/backup/backup.js';
import { undoRestore } from '../../src/services/backup/beforeRestore.js';
import { chooseBackup, restoreBackup } from '../../src/services/backup/restore.js';
import { dataOf } from '../support/records.js';

export async function backUp({ app, dice, phone, model, backups, count }) {
  const withPhotos = dice.chance(0.7);
  const began = model.now();
  const { name, missingPhotoCount } = await createBackup(app, { withPhotos });
  if (!name) return;
  expect(missingPhotoCount).toBe(0);
  const { bytes } = phone.files.shared.findLast((file) => file.name === name);
  backups.push({ name, bytes, withPhotos, moments: model.momentsSince(began) });
  count('backups made');
}

export async function restore(world) {
  const { app, dice, phone, model, backups, count } = world;
  const chosen = dice.pick(backups.slice(-2));
  if (!chosen) return;
  world.undo = null;
  model.restoring = chosen;
  phone.files.choose(chosen.name, chosen.bytes);

  const { backup, errors } = await chooseBackup(app);
  // The picker may fail, but a file that the app made is never refused.
  expect(errors?.general.key ?? '').not.toContain('refusals');
  if (backup) {
    const { restored } = await restoreBackup(app, backup);
    await backup.close();
    count(restored ? 'restores finished' : 'restores that failed');
  }
  model.restoring = null;
}

// The next change ends the offer to undo, so chance alone seldom takes it up.
export async function restoreAndUndo(world) {
  for (const action of [backUp, restore]) {
    await world.catchUp();
    world.act(action);
  }
  await world.catchUp();
  world.act(takeRestoreBack);
}

async function takeRestoreBack({ app, model, count, data }) {
  const kept = data().settings.beforeRestore;
  if (!kept) return;
  model.restoring = { moments: [dataOf(kept.records)], withPhotos: true };
  if ((await undoRestore(app)).undone) count('restores undone');
  model.restoring = null;
}
