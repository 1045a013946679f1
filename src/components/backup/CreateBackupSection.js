import { useState } from 'react';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { createBackup } from '../../services/backup/backup.js';
import { Button } from '../common/controls/Button.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { JobProgress } from '../common/display/JobProgress.js';
import { Notice } from '../common/display/Notice.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';

// `job` comes from useJob. Before a restore it says why it is there.
export function CreateBackupSection({ job: { running, run }, isMain, isBeforeRestore }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const photoCount = useData((data) => data.photos.size);
  const [withPhotos, setWithPhotos] = useState(true);
  const [{ name, missingPhotoCount, errors, isInFolder }, setResult] = useState({});

  async function create(toFolder = false) {
    setResult({});
    const result = await run('create', (watcher) =>
      createBackup(app, { withPhotos, toFolder }, watcher),
    );
    setResult({ ...result, isInFolder: toFolder });
    if (result.name) announce(t('backup.create.done'));
  }

  return (
    <Section
      label={isBeforeRestore ? t('backup.first.label') : t('backup.create.label')}
      hint={t('backup.create.hint')}
      error={errors?.general}
    >
      <Card padded>
        <AppText phrased size="small">
          {isBeforeRestore ? t('backup.first.about') : t('backup.create.about')}
        </AppText>
        {photoCount > 0 && (
          <SwitchRow
            look={{ icon: 'images' }}
            title={t('backup.create.withPhotos')}
            detail={t('backup.create.photoCount', { count: photoCount })}
            value={withPhotos}
            onChange={setWithPhotos}
            disabled={running !== null}
          />
        )}
        {running?.name === 'create' ? (
          <JobProgress label={t('backup.create.working')} running={running} />
        ) : (
          <Button
            large={isMain}
            variant={isMain ? 'main' : 'outline'}
            icon="archive-outline"
            label={t('backup.create.action')}
            disabled={running !== null}
            onPress={create}
          />
        )}
        {app.device.files.pickFolder && running === null && (
          <Button
            variant="outline"
            icon="folder-outline"
            label={t('backup.create.toFolder')}
            onPress={() => create(true)}
          />
        )}
        {name && (
          <Notice
            message={t(isInFolder ? 'backup.create.inFolder' : 'backup.create.keep', { name })}
          />
        )}
        {missingPhotoCount > 0 && (
          <Notice
            tone="warning"
            message={t('backup.missingPhotos', { count: missingPhotoCount })}
          />
        )}
      </Card>
    </Section>
  );
}
