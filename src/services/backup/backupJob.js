import { Refusal } from '../../formats/backup/refusal.js';
import { createProgress } from '../../utils/progress.js';
import { problem } from '../validation.js';

export const loadBackupFormat = () => import('../../formats/backup/index.js');

// `watcher` is an optional `{ signal, onProgress(fraction) }`. Resolves to what `work` gives, to
// `{ cancelled }`, or to `{ error }`. The systems name a full disk in too many ways to tell it
// from other faults, so all of those get the one `failure` message.
export async function runBackupJob(watcher, failure, work) {
  try {
    return await work(createProgress(watcher));
  } catch (error) {
    if (watcher?.signal?.aborted) return { cancelled: true };
    return {
      error: problem(error instanceof Refusal ? `backup.refusals.${error.reason}` : failure),
    };
  }
}
