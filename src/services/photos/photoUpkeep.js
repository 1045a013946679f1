import { recoverPhoto } from './photos.js';
import { sweepPhotoFiles } from './strayPhotoFiles.js';

// Listing years of photos must not hold up the first screen.
export const SWEEP_AFTER_MS = 5000;

export function followPhotoFiles(app) {
  // Nobody is waiting on either job, and both get another turn.
  const quietly = (job) => () => job(app).catch(app.report);
  const recover = quietly(recoverPhoto);

  recover();
  const stopListening = app.device.lifecycle.onForeground(recover);
  const timer = setTimeout(quietly(sweepPhotoFiles), SWEEP_AFTER_MS);
  return () => {
    stopListening();
    clearTimeout(timer);
  };
}
