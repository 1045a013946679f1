import { useEffect, useState } from 'react';
import { ChooseBackupSection } from '../../src/components/backup/ChooseBackupSection.js';
import { CreateBackupSection } from '../../src/components/backup/CreateBackupSection.js';
import { LastBackupCard } from '../../src/components/backup/LastBackupCard.js';
import { RestoredNotice } from '../../src/components/backup/RestoredNotice.js';
import { RestorePreview } from '../../src/components/backup/RestorePreview.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { useJob } from '../../src/hooks/useJob.js';
import { useT } from '../../src/hooks/useT.js';

export default function BackupRoute() {
  const t = useT();
  const job = useJob();
  const [{ chosen, restoredFrom }, setStage] = useState({});

  useEffect(() => () => void chosen?.close(), [chosen]);

  if (chosen) {
    return (
      <RestorePreview
        backup={chosen}
        onRestored={() => setStage({ restoredFrom: chosen.contents.createdAt })}
        onCancel={() => setStage({})}
      />
    );
  }
  return (
    <Screen title={t('backup.title')}>
      <RestoredNotice createdAt={restoredFrom} onUndone={() => setStage({})} />
      <LastBackupCard />
      <CreateBackupSection job={job} />
      <ChooseBackupSection job={job} onChosen={(backup) => setStage({ chosen: backup })} />
    </Screen>
  );
}
