import { drop, put, setting } from '../../store/changes.js';
import { isFull, savePhoto } from './photoSaving.js';
import { removeStrayPhotoFiles } from './strayPhotoFiles.js';

const NO_PENDING_SHOT = setting('pendingPhotoDate', null);

// Android may end the app behind the camera, so the date is stored before it opens.
async function openCamera({ store, device: { camera }, report }, date) {
  const take = () =>
    camera.take().catch((error) => {
      report(error);
      return { refusal: 'cameraFailed' };
    });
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
  await removeStrayPhotoFiles(app, [photo.fileName]);
}
