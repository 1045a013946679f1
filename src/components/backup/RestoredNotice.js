import { useT } from '../../hooks/useT.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { Notice } from '../common/display/Notice.js';
import { PermissionBanner } from '../reminders/PermissionBanner.js';

// A new phone has the reminders back, but has not yet been asked to allow them.
export function RestoredNotice({ createdAt }) {
  const t = useT();
  return (
    <>
      <Notice
        tone="success"
        message={t('backup.restore.back', { time: formatInstant(createdAt, t) })}
      />
      <PermissionBanner />
    </>
  );
}
