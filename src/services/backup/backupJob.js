import { Refusal } from '../../formats/backup/refusal.js';
import { runJob } from '../jobs.js';
import { failure } from '../results.js';

export const loadBackupFormat = () => import('../../formats/backup/index.js');

// As `runJob`, but a backup that is refused gets its own message and is not reported.
export const runBackupJob = (app, watcher, failureKey, work) =>
  runJob(app, watcher, failureKey, async (progress) => {
    try {
      return await work(progress);
    } catch (error) {
      if (!(error instanceof Refusal) || watcher?.signal?.aborted) throw error;
      return failure(`backup.refusals.${error.reason}`);
    }
  });
