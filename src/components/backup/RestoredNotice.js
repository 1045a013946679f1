import { useState } from 'react';
import { useApp, useSetting } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { undoRestore } from '../../services/backup/beforeRestore.js';
import { translatorOf } from '../../services/settings.js';
import { FieldError } from '../common/controls/FieldError.js';
import { Notice } from '../common/display/Notice.js';
import { PermissionBanner } from '../reminders/PermissionBanner.js';

// `createdAt` is the backup's, straight after its restore. The way back is on offer for longer.
export function RestoredNotice({ createdAt, onUndone }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const canUndo = useSetting('beforeRestore') !== null;
  const [error, setError] = useState();

  async function undo() {
    const { undone, errors } = await undoRestore(app);
    setError(errors?.general);
    if (!undone) return;
    announce(translatorOf(app.store.getState())('backup.undo.done'));
    onUndone();
  }

  if (!createdAt && !canUndo) return null;
  const outcome = createdAt
    ? t('backup.restore.back', { time: formatInstant(createdAt, t) })
    : t('backup.restore.done');
  return (
    <>
      <Notice
        tone="success"
        title={canUndo && outcome}
        message={canUndo ? t('backup.undo.offer') : outcome}
        action={canUndo && { icon: 'arrow-undo', label: t('common.undo'), onPress: undo }}
      />
      {error && <FieldError error={error} />}
      {/* A new phone has the reminders back, but has not yet been asked to allow them. */}
      <PermissionBanner />
    </>
  );
}
