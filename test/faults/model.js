import { EMPTY_DATA, withChanges } from '../../src/store/data.js';
import { readRows } from '../../src/store/rows.js';
import { TABLES } from '../../src/store/schemas/index.js';

// What the app notes down by itself, and so is no part of a user's action.
const BOOKKEEPING =
  /^(holidayYears |preferences {"name":"(lastBackupAt|notBackedUp|beforeRestore|pendingPhoto|holidaysUpdatedAt)")/;

const isPhoto = (line) => line.startsWith('photos ');

const lineOf = ({ kind, json }) => `${kind} ${json}`;

const linesOf = (data) =>
  Object.keys(TABLES)
    .flatMap((kind) =>
      data[kind].all().map((record) => lineOf({ kind, json: JSON.stringify(record) })),
    )
    .sort();

// A restore changes a photo's file name and source. Its arrival in the camera roll renames it too.
const usersLinesOf = (data) =>
  linesOf(data)
    .filter((line) => !BOOKKEEPING.test(line))
    .map((line) =>
      isPhoto(line) ? line.replace(/"(fileName|source|cameraRollId)":[^,]+/g, '') : line,
    );

const areSame = (lines, others) => lines.join('\n') === others.join('\n');

function addsAtMostOnePhoto(before, after) {
  const added = after.filter((line) => !before.includes(line));
  return added.length <= 1 && added.every(isPhoto) && after.length === before.length + added.length;
}

// A backup holds the data as it was at some moment while it was being made.
const isRestoreOf = ({ moments, withPhotos }, before, after) =>
  moments.map(usersLinesOf).some((saved) => {
    const photos = (withPhotos ? saved : before).filter(isPhoto);
    return areSame([...saved.filter((line) => !isPhoto(line)), ...photos].sort(), after);
  });

// The user's history as a list of moments: the data after each whole action. A restart must land
// on one of them, and on none before the last that storage accepted.
export function createModel(installed = EMPTY_DATA) {
  let moments = [installed];
  let accepted = installed;
  let firstUnaccepted = 1;

  const finishesRestore = (data) =>
    model.restoring !== null &&
    isRestoreOf(model.restoring, usersLinesOf(moments.at(-1)), usersLinesOf(data));

  const finishesImport = (data) =>
    model.importing !== null &&
    areSame(...[withChanges(moments.at(-1), model.importing), data].map(usersLinesOf));

  const finishesJob = (data) => finishesRestore(data) || finishesImport(data);

  const model = {
    // The backup that is being restored, as `{ moments, withPhotos }`.
    restoring: null,
    // The changes of an import, or of its removal, that is being stored.
    importing: null,

    now: () => moments.length - 1,
    momentsSince: (moment) => moments.slice(moment),

    // Storage took the `rows` that it was handed at `moment`. A job is stored before it is shown.
    accept(moment, rows) {
      accepted = withChanges(
        moments[moment],
        (model.restoring ?? model.importing) ? readRows(rows).changes : [],
      );
      firstUnaccepted = moment + 1;
    },

    afterAction(data) {
      if (data !== moments.at(-1)) moments.push(data);
    },

    // Data that changes between actions. Only a whole job or one photo may arrive that way.
    afterSlowWork(data) {
      const [before, after] = [moments.at(-1), data].map(usersLinesOf);
      const isSmall = addsAtMostOnePhoto(before, after);
      if (!isSmall && !finishesJob(data)) expect(after).toEqual(before);
      moments.push(data);
      // Once a restore is shown, no moment without it can come back.
      if (!isSmall) firstUnaccepted = model.now();
    },

    expectAllStored(rows) {
      const stored = rows.filter(({ kind }) => kind in TABLES).map(lineOf);
      expect(stored.sort()).toEqual(linesOf(moments.at(-1)));
    },

    // Gives whether actions that storage had not accepted were lost.
    afterRestart(data) {
      const found = linesOf(data);
      const isFound = (moment) => areSame(linesOf(moment), found);
      const isKnown = [accepted, ...moments.slice(firstUnaccepted)].some(isFound);
      if (!isKnown && !finishesJob(data)) expect(found).toEqual(linesOf(accepted));

      const wentBack = isKnown && !isFound(moments.at(-1));
      moments = [data];
      accepted = data;
      firstUnaccepted = 1;
      model.restoring = null;
      model.importing = null;
      return wentBack;
    },
  };
  return model;
}
