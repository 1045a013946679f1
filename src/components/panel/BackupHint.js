import { useRouter } from 'expo-router';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { dismissBackupHint } from '../../services/backup/backupHint.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';

export function BackupHint({ since }) {
  const t = useT();
  const app = useApp();
  const router = useRouter();

  function open() {
    dismissBackupHint(app);
    router.navigate('/settings/backup');
  }

  return (
    <Row
      look={{ icon: 'shield-checkmark' }}
      title={t('panel.backup.title')}
      titleColour="accent"
      detail={t('panel.backup.detail', { date: formatDate(since, 'shortWithYear', t) })}
      onPress={open}
      action={
        <IconButton
          icon="close"
          label={t('panel.backup.dismiss')}
          colour="secondary"
          onPress={() => dismissBackupHint(app)}
        />
      }
    />
  );
}
