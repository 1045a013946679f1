import { useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { chooseBackup } from '../../services/backup/restore.js';
import { Button } from '../common/controls/Button.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { JobProgress } from '../common/display/JobProgress.js';
import { Section } from '../common/rows/Section.js';

// `job` comes from useJob.
export function ChooseBackupSection({ job: { running, run }, isMain, onChosen }) {
  const t = useT();
  const app = useApp();
  const [error, setError] = useState();

  async function choose() {
    setError(undefined);
    const result = await run('choose', (watcher) => chooseBackup(app, watcher));
    if (result.backup) onChosen(result.backup);
    else setError(result.errors?.general);
  }

  return (
    <Section label={t('backup.choose.label')} error={error}>
      <Card padded>
        <AppText phrased size="small">
          {t('backup.choose.about')}
        </AppText>
        {running?.name === 'choose' ? (
          <JobProgress label={t('backup.choose.working')} running={running} />
        ) : (
          <Button
            large={isMain}
            variant={isMain ? 'main' : 'outline'}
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
