import { createProgress } from '../utils/progress.js';
import { failure } from './results.js';

// Runs long `work(progress)`. `watcher` is an optional `{ signal, onProgress(fraction) }`. Resolves
// to what the work gives, to `{ cancelled }`, or to `{ errors }`. The systems name a full disk in
// too many ways to tell it from other faults, so all of those get the message `failureKey`.
export async function runJob(app, watcher, failureKey, work) {
  try {
    return await work(createProgress(watcher));
  } catch (error) {
    if (watcher?.signal?.aborted) return { cancelled: true };
    app.report(error);
    return failure(failureKey);
  }
}
