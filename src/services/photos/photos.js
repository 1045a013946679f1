import { drop, put, setting } from '../../store/changes.js';
import { failure } from '../results.js';
import { closingOf, DAY_FULL, isDayFull, savePhoto } from './photoSaving.js';
import { removeStrayPhotoFiles } from './strayPhotoFiles.js';

const PICKERS = {
  camera: { open: (camera) => camera.take(), whenFailed: 'cameraFailed' },
  library: { open: (camera) => camera.choose(), whenFailed: 'libraryFailed' },
};

async function pickAndSave(app, request) {
  const { open, whenFailed } = PICKERS[request.source];
  const { shot, refusal } = await open(app.device.camera).catch((error) => {
    app.report(error);
    return { refusal: whenFailed };
  });
  if (refusal) return failure(`photo.problems.${refusal}`);
  return shot ? savePhoto(app, request, shot) : { cancelled: true };
}

async function addPhoto(app, date, source) {
  const { store, device } = app;
  if (isDayFull(store.data(), date)) return DAY_FULL;
  const request = { date, source, openedAt: new Date().toISOString() };
  if (!device.camera.recover) return pickAndSave(app, request);

  // Android may end the app behind the picker, so the request is stored before it opens.
  store.commit([setting('pendingPhoto', request)]);
  await store.flush();
  const result = await pickAndSave(app, request);
  store.commit(closingOf(request, store.data()));
  return result;
}

export const takePhoto = (app, date) => addPhoto(app, date, 'camera');

export const choosePhoto = (app, date) => addPhoto(app, date, 'library');

export function captionPhoto({ store }, id, text) {
  const photo = store.data().photos.get(id);
  const caption = text.trim();
  if (!photo || photo.caption === caption) return {};
  return { undo: store.commit([put('photos', { ...photo, caption })]) };
}

// The record goes at once, and the promise is for its file. Gives `{ deleted }`.
export async function deletePhoto(app, id) {
  const photo = app.store.data().photos.get(id);
  if (!photo) return {};
  app.store.commit([drop('photos', id)]);
  await removeStrayPhotoFiles(app, [photo.fileName]);
  return { deleted: true };
}
