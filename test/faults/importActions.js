import { commitImport, removeImport } from '../../src/services/import/imports.js';
import { previewImport } from '../../src/services/import/preview.js';
import { readPastedText } from '../../src/services/import/sources.js';
import { someDate } from './inputs.js';

const TITLES = ['可燃ごみ', '夜勤', '夏季休暇', '休日出勤', '研修'];

// The model learns what the job means to store, to check that it arrives whole or not at all.
const storing = (job) => async (world) => {
  const { app, model } = world;
  const tell = (changes) => world.app === app && (model.importing = changes);
  function commitDurably(changes, progress) {
    tell(changes);
    return app.store.commitDurably(changes, progress);
  }
  world.undo = null;
  tell([]);
  await job({ ...app, store: { ...app.store, commitDurably } }, world);
  tell(null);
};

async function importList(app, { dice, count }) {
  const lines = Array.from({ length: 4 }, () => `${someDate(dice)},${dice.pick(TITLES)}`);
  const replaces = dice.chance(0.5);
  const { source } = await readPastedText(app, ['日付,予定', ...lines].join('\n'));
  const { preview, choices } = await previewImport(app, source);
  if ((await commitImport(app, preview, { ...choices, replaces })).undo) count('imports stored');
}

const removeAnImport = (app, { dice, data }) =>
  removeImport(app, dice.pick(data().imports.all())?.id);

export const IMPORT_ACTIONS = {
  importList: [2, storing(importList)],
  removeAnImport: [1, storing(removeAnImport)],
};
