// A request is `{ date, source, openedAt }`: the day that a photo is for, 'camera' or 'library',
// and when that was opened. A shot is the temporary file that it gave, as `{ uri, extension }`.

import { put, setting } from '../../store/changes.js';
import { MAX_PHOTOS_A_DAY } from '../../store/schemas/photos.js';
import { monthOf } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { failure, problem } from '../results.js';
import { removeStrayPhotoFiles } from './strayPhotoFiles.js';

export const DAY_FULL = failure('photo.problems.dayFull');
export const NOT_SAVED = failure('photo.problems.notSaved');

export const isDayFull = ({ photos }, date) =>
  photos.group(monthOf(date)).filter((photo) => photo.date === date).length >= MAX_PHOTOS_A_DAY;

// The change, if any is needed, after which no later start looks for the request's shot.
export const closingOf = (request, { settings }) =>
  isSame(settings.pendingPhoto, request) ? [setting('pendingPhoto', null)] : [];

// Resolves to whether the whole file was written.
async function copyIn({ device: { photoFiles }, report }, fileName, { uri }) {
  try {
    await photoFiles.copyIn(fileName, uri);
    return true;
  } catch (error) {
    report(error);
    await photoFiles.remove(fileName).catch(report);
    return false;
  }
}

const storePhoto = (app, request, shot) =>
  app.store.exclusively(async () => {
    const { store, device } = app;
    const { date, source } = request;
    if (isDayFull(store.data(), date)) return DAY_FULL;
    const id = device.newId();
    const fileName = `${id}.${shot.extension}`;
    if (!(await copyIn(app, fileName, shot))) return NOT_SAVED;

    const takenAt = new Date().toISOString();
    const photo = { id, date, fileName, source, cameraRollId: null, caption: '', takenAt };
    store.commit([put('photos', photo), ...closingOf(request, store.data())]);
    // Another tab counts this photo only once it is stored.
    await store.flush();
    return { photo };
  });

// Gives what `keep` makes of a scaled JPEG of the shot, or null when there can be none.
async function withScaledCopy({ device: { camera }, report }, shot, keep) {
  const scaled = await camera.scaledCopy(shot).catch(report);
  if (!scaled) return null;
  const kept = await keep(scaled);
  await camera.discard(scaled).catch(report);
  return kept;
}

async function addToCameraRoll({ device: { cameraRoll }, report }, shot) {
  if (!cameraRoll) return {};
  try {
    const cameraRollId = await cameraRoll.add(shot.uri);
    return cameraRollId
      ? { cameraRollId }
      : { warning: problem('photo.problems.cameraRollDenied') };
  } catch (error) {
    report(error);
    return { warning: problem('photo.problems.cameraRollFailed') };
  }
}

// Once the camera roll has the original, the app needs only a smaller copy.
async function handOverOriginal(app, original, cameraRollId, shot) {
  const { store, device } = app;
  async function writeCopy(scaled) {
    const name = `${device.newId()}.${scaled.extension}`;
    return (await copyIn(app, name, scaled)) ? name : null;
  }
  const keptName = await store.exclusively(async () => {
    const fileName = (await withScaledCopy(app, shot, writeCopy)) ?? original.fileName;
    // It may have been captioned, deleted or restored over in the meantime.
    const photo = store.data().photos.get(original.id);
    if (photo?.fileName === original.fileName) {
      store.commit([put('photos', { ...photo, fileName, cameraRollId })]);
    }
    return fileName;
  });
  await removeStrayPhotoFiles(app, [original.fileName, keptName]);
}

// The shot is stored first, as the app may be ended behind the camera roll's permission prompt.
async function saveTaken(app, request, shot) {
  const stored = await storePhoto(app, request, shot);
  if (stored === DAY_FULL) return stored;
  const { cameraRollId, warning } = await addToCameraRoll(app, shot);
  if (!stored.photo) return cameraRollId ? failure('photo.problems.onlyInCameraRoll') : stored;
  if (cameraRollId) await handOverOriginal(app, stored.photo, cameraRollId, shot);
  return { photo: app.store.data().photos.get(stored.photo.id), warning };
}

// The library keeps the original, which may be in a format that only this phone can show.
const saveChosen = async (app, request, shot) =>
  (await withScaledCopy(app, shot, (scaled) => storePhoto(app, request, scaled))) ??
  failure('photo.problems.notAnImage');

// Gives `{ photo }`, with a `warning` when the camera roll did not get a new shot.
export async function savePhoto(app, request, shot) {
  const result = await (request.source === 'camera' ? saveTaken : saveChosen)(app, request, shot);
  await app.device.camera.discard(shot).catch(app.report);
  return result;
}
