// Behind the camera or the library, Android may end the whole app, or destroy only its screens.
// Either way the picker never answers, and the screens open anew when the user comes back.

import { setting } from '../../store/changes.js';
import { closingOf, savePhoto } from './photoSaving.js';

// After this long, someone who comes back with no photo has opened the app for something else.
const STILL_AT_IT_MS = 10 * 60_000;

const takenUp = new WeakSet();

// To be called as the screens open, and never in the background, when the camera may still be open.
// Gives the `date` to show, if any, with the result of saving a shot that was found.
export async function recoverPhoto(app) {
  const { store } = app;
  const { camera } = app.device;
  const request = store.data().settings.pendingPhoto;
  if (!request || takenUp.has(request)) return {};
  takenUp.add(request);

  const needsRestart = camera.isUnanswered();
  const shot = await camera.recover(request).catch(app.report);
  const result = shot ? await savePhoto(app, request, shot) : {};

  if (needsRestart) {
    // A restart deletes the picker's file, so it comes last. The new request leads back to the day.
    store.commit([setting('pendingPhoto', { ...request, openedAt: new Date().toISOString() })]);
    if (await store.flush()) await camera.restartApp().catch(app.report);
  } else {
    store.commit(closingOf(request, store.data()));
  }
  const isRecent = Date.now() - Date.parse(request.openedAt) < STILL_AT_IT_MS;
  return shot || isRecent ? { date: request.date, ...result } : {};
}
