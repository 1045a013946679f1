import { useEffect, useState } from 'react';
import { ChooseBackupSection } from '../../src/components/backup/ChooseBackupSection.js';
import { CreateBackupSection } from '../../src/components/backup/CreateBackupSection.js';
import { LastBackupCard } from '../../src/components/backup/LastBackupCard.js';
import { RestoredNotice } from '../../src/components/backup/RestoredNotice.js';
import { RestorePreview } from '../../src/components/backup/RestorePreview.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { useData } from '../../src/hooks/useApp.js';
import { useJob } from '../../src/hooks/useJob.js';
import { useStepBack } from '../../src/hooks/useStepBack.js';
import { useT } from '../../src/hooks/useT.js';
import { hasAnythingToLose } from '../../src/services/backup/beforeRestore.js';

export default function BackupRoute() {
  const t = useT();
  const job = useJob();
  // With nothing to back up, as on a new phone, the user has come to restore.
  const isEmpty = !useData(hasAnythingToLose);
  const [{ chosen, restoredFrom }, setStage] = useState({});

  useEffect(() => () => void chosen?.close(), [chosen]);
  useStepBack(Boolean(chosen), () => setStage({}));

  if (chosen) {
    return (
      <RestorePreview
        backup={chosen}
        onRestored={() => setStage({ restoredFrom: chosen.contents.createdAt })}
        onCancel={() => setStage({})}
      />
    );
  }
  const restoring = (
    <ChooseBackupSection
      job={job}
      isMain={isEmpty}
      onChosen={(backup) => setStage({ chosen: backup })}
    />
  );
  return (
    <Screen title={t('backup.title')}>
      <RestoredNotice createdAt={restoredFrom} onUndone={() => setStage({})} />
      {isEmpty ? restoring : <LastBackupCard />}
      <CreateBackupSection job={job} isMain={!isEmpty} />
      {!isEmpty && restoring}
    </Screen>
  );
}
