import { Refusal } from '../../formats/backup/refusal.js';
import { createProgress } from '../../utils/progress.js';
import { failure } from '../results.js';

export const loadBackupFormat = () => import('../../formats/backup/index.js');

// `watcher` is an optional `{ signal, onProgress(fraction) }`. Resolves to what `work` gives, to
// `{ cancelled }`, or to `{ errors }`. The systems name a full disk in too many ways to tell it
// from other faults, so all of those get the message `failureKey`.
export async function runBackupJob(app, watcher, failureKey, work) {
  try {
    return await work(createProgress(watcher));
  } catch (error) {
    if (watcher?.signal?.aborted) return { cancelled: true };
    if (error instanceof Refusal) return failure(`backup.refusals.${error.reason}`);
    app.report(error);
    return failure(failureKey);
  }
}
