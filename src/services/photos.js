import { drop, put, setting } from '../store/changes.js';
import { monthOf } from '../utils/dates.js';
import { removeStrayPhotoFiles } from './strayPhotoFiles.js';

export const MAX_PHOTOS_A_DAY = 3;

const NO_PENDING_SHOT = setting('pendingPhotoDate', null);

const isFull = ({ photos }, date) =>
  photos.group(monthOf(date)).filter((photo) => photo.date === date).length >= MAX_PHOTOS_A_DAY;

// The system clears its cache, and the next start sweeps the app's folder.
const tidying = (task) => task.catch(() => {});

async function addToCameraRoll({ cameraRoll }, shot) {
  if (!cameraRoll) return { cameraRollId: null, outcome: 'saved' };
  try {
    const cameraRollId = await cameraRoll.add(shot.uri);
    return { cameraRollId, outcome: cameraRollId === null ? 'cameraRollDenied' : 'saved' };
  } catch {
    return { cameraRollId: null, outcome: 'cameraRollFailed' };
  }
}

// Gives the name of the app's copy, or null when it could not be written.
async function keepCopy({ camera, photoFiles }, id, shot, isOnlyCopy) {
  const scaled = isOnlyCopy ? null : await camera.scaledCopy(shot).catch(() => null);
  const { uri, extension } = scaled ?? shot;
  const fileName = `${id}.${extension}`;
  try {
    await photoFiles.copyIn(fileName, uri);
    return fileName;
  } catch {
    await tidying(photoFiles.remove(fileName));
    return null;
  } finally {
    if (scaled) await tidying(camera.discard(scaled));
  }
}

async function addPhoto({ store, device }, date, shot) {
  if (isFull(store.data(), date)) return 'dayFull';
  const id = device.newId();
  const takenAt = new Date().toISOString();
  const { cameraRollId, outcome } = await addToCameraRoll(device, shot);
  const fileName = await keepCopy(device, id, shot, cameraRollId === null);
  if (!fileName) return cameraRollId === null ? 'notSaved' : 'onlyInCameraRoll';

  store.commit([put('photos', { id, date, fileName, cameraRollId, caption: '', takenAt })]);
  // Another tab counts this photo only once it is stored.
  await store.flush();
  return outcome;
}

// Resolves to 'saved', or to what the user must be told: a key of `photo.outcomes`.
export async function savePhoto(app, date, shot) {
  const outcome = await app.store.exclusively(() => addPhoto(app, date, shot));
  await tidying(app.device.camera.discard(shot));
  return outcome;
}

// Android may end the app behind the camera, so the date is stored before it opens.
async function openCamera({ store, device: { camera } }, date) {
  const take = () => camera.take().catch(() => ({ refusal: 'cameraFailed' }));
  if (!camera.recover) return take();
  store.commit([setting('pendingPhotoDate', date)]);
  await store.flush();
  const result = await take();
  store.commit([NO_PENDING_SHOT]);
  return result;
}

// Resolves as `savePhoto` does, or to 'cancelled'.
export async function takePhoto(app, date) {
  if (isFull(app.store.data(), date)) return 'dayFull';
  const { shot, refusal = 'cancelled' } = await openCamera(app, date);
  return shot ? savePhoto(app, date, shot) : refusal;
}

// Without a shot the date stays, as a background start can come while the camera is still open.
export async function recoverPhoto(app) {
  const { store, device } = app;
  const date = store.data().settings.pendingPhotoDate;
  const shot = date && (await device.camera.recover?.());
  if (!shot) return;
  store.commit([NO_PENDING_SHOT]);
  store.setState({ recoveredPhoto: { date, outcome: await savePhoto(app, date, shot) } });
}

export function captionPhoto({ store }, id, text) {
  const photo = store.data().photos.get(id);
  const caption = text.trim();
  if (photo && photo.caption !== caption) store.commit([put('photos', { ...photo, caption })]);
}

// The record goes at once. The promise is for its file.
export async function deletePhoto(app, id) {
  const photo = app.store.data().photos.get(id);
  if (!photo) return;
  app.store.commit([drop('photos', id)]);
  await tidying(removeStrayPhotoFiles(app, [photo.fileName]));
}
