import { put } from '../../store/changes.js';
import { MAX_PHOTOS_A_DAY } from '../../store/schemas/photos.js';
import { monthOf } from '../../utils/dates.js';
import { removeStrayPhotoFiles } from './strayPhotoFiles.js';

export const isFull = ({ photos }, date) =>
  photos.group(monthOf(date)).filter((photo) => photo.date === date).length >= MAX_PHOTOS_A_DAY;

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

// Gives `{ photo }`, which is null when its file could not be written, or `{ refusal }`.
async function storeOriginal(app, date, shot) {
  const { store, device } = app;
  if (isFull(store.data(), date)) return { refusal: 'dayFull' };
  const id = device.newId();
  const fileName = `${id}.${shot.extension}`;
  if (!(await copyIn(app, fileName, shot))) return { photo: null };

  const takenAt = new Date().toISOString();
  const photo = { id, date, fileName, cameraRollId: null, caption: '', takenAt };
  store.commit([put('photos', photo)]);
  // Another tab counts this photo only once it is stored.
  await store.flush();
  return { photo };
}

async function addToCameraRoll({ device: { cameraRoll }, report }, shot) {
  if (!cameraRoll) return { cameraRollId: null, outcome: 'saved' };
  try {
    const cameraRollId = await cameraRoll.add(shot.uri);
    return { cameraRollId, outcome: cameraRollId === null ? 'cameraRollDenied' : 'saved' };
  } catch (error) {
    report(error);
    return { cameraRollId: null, outcome: 'cameraRollFailed' };
  }
}

// Gives the name of a screen-sized copy, or null when the original has to serve.
async function writeScaledCopy(app, shot) {
  const { device } = app;
  const scaled = await device.camera.scaledCopy(shot).catch(app.report);
  if (!scaled) return null;
  const fileName = `${device.newId()}.${scaled.extension}`;
  const isWritten = await copyIn(app, fileName, scaled);
  await device.camera.discard(scaled).catch(app.report);
  return isWritten ? fileName : null;
}

// Once the camera roll has the original, the app needs only a small copy.
async function handOverOriginal(app, original, cameraRollId, shot) {
  const { store } = app;
  const keptName = await store.exclusively(async () => {
    const fileName = (await writeScaledCopy(app, shot)) ?? original.fileName;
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
async function addPhoto(app, date, shot) {
  const { photo, refusal } = await app.store.exclusively(() => storeOriginal(app, date, shot));
  if (refusal) return refusal;
  const { cameraRollId, outcome } = await addToCameraRoll(app, shot);
  if (!photo) return cameraRollId === null ? 'notSaved' : 'onlyInCameraRoll';
  if (cameraRollId !== null) await handOverOriginal(app, photo, cameraRollId, shot);
  return outcome;
}

// Resolves to 'saved', or to what the user must be told: a key of `photo.outcomes`.
export async function savePhoto(app, date, shot) {
  const outcome = await addPhoto(app, date, shot);
  await app.device.camera.discard(shot).catch(app.report);
  return outcome;
}
