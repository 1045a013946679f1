import { useState } from 'react';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useJob } from '../../hooks/useJob.js';
import { useT } from '../../hooks/useT.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { hasAnythingToLose } from '../../services/backup/beforeRestore.js';
import { restoreBackup } from '../../services/backup/restore.js';
import { translatorOf } from '../../services/settings.js';
import { Button } from '../common/controls/Button.js';
import { Card } from '../common/display/Card.js';
import { JobProgress } from '../common/display/JobProgress.js';
import { Notice } from '../common/display/Notice.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { Screen } from '../common/screens/Screen.js';
import { CreateBackupSection } from './CreateBackupSection.js';
import { RecordComparison } from './RecordComparison.js';

// `backup` comes from chooseBackup.
export function RestorePreview({ backup, onRestored, onCancel }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const job = useJob();
  const { running, run } = job;
  const replacesAnything = useData(hasAnythingToLose);
  const [error, setError] = useState();
  const { createdAt, withPhotos, missingPhotos } = backup.contents;

  async function restore() {
    setError(undefined);
    const result = await run('restore', (watcher) => restoreBackup(app, backup, watcher));
    setError(result.errors?.general);
    if (!result.restored) return;
    // The backup may have brought another language.
    announce(translatorOf(app.store.getState())('backup.restore.done'));
    onRestored();
  }

  return (
    <Screen
      title={t('backup.preview.title')}
      mainAction={{
        variant: 'danger',
        label: t('backup.restore.action'),
        disabled: running !== null,
        onPress: restore,
      }}
    >
      <Section label={t('backup.preview.checked')} error={error}>
        <RowGroup>
          <Row
            look={{ icon: 'shield-checkmark', colour: 'green' }}
            title={t('backup.preview.made', { time: formatInstant(createdAt, t) })}
            detail={backup.name}
          />
        </RowGroup>
      </Section>
      {running?.name === 'restore' ? (
        <Card padded>
          <JobProgress label={t('backup.restore.working')} running={running} />
        </Card>
      ) : (
        <>
          {replacesAnything && (
            <>
              <Notice
                tone="warning"
                title={t('backup.preview.replaces')}
                message={t(
                  withPhotos ? 'backup.preview.replacesAll' : 'backup.preview.keepsPhotos',
                )}
              />
              <CreateBackupSection job={job} isBeforeRestore />
            </>
          )}
          <RecordComparison contents={backup.contents} />
          {missingPhotos.length > 0 && (
            <Notice message={t('backup.missingPhotos', { count: missingPhotos.length })} />
          )}
          <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
        </>
      )}
    </Screen>
  );
}
