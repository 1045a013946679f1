import { useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { chooseBackup } from '../../services/backup/restore.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Section } from '../common/Section.js';
import { JobProgress } from './JobProgress.js';

// `job` comes from useJob.
export function ChooseBackupSection({ job: { running, run }, onChosen }) {
  const t = useT();
  const app = useApp();
  const [error, setError] = useState();

  async function choose() {
    setError(undefined);
    const result = await run('choose', (watcher) => chooseBackup(app, watcher));
    if (result.backup) onChosen(result.backup);
    else setError(result.error);
  }

  return (
    <Section label={t('backup.choose.label')} error={error}>
      <Card padded>
        <AppText size="small">{t('backup.choose.about')}</AppText>
        {running?.name === 'choose' ? (
          <JobProgress label={t('backup.choose.working')} running={running} />
        ) : (
          <Button
            kind="outline"
            icon="folder-open-outline"
            label={t('backup.choose.action')}
            disabled={running !== null}
            onPress={choose}
          />
        )}
      </Card>
    </Section>
  );
}
