import { useAppState, useData, useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { Notice } from '../common/display/Notice.js';
import { LinkRow } from '../common/rows/LinkRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

export function DataSection() {
  const t = useT();
  const savedAt = useAppState((state) => state.savedAt);
  const setAsideCount = useData((data) => data.setAside.size);
  const hasFailed = useAppState((state) => state.saving === 'failed');
  const canUndoRestore = useSetting('beforeRestore') !== null;
  const whenSaved = savedAt
    ? t('settings.lastSaved', { when: formatInstant(savedAt, t) })
    : t('settings.neverSaved');
  return (
    <Section
      label={t('settings.sections.data')}
      hint={hasFailed ? t('common.notSavedYet') : whenSaved}
    >
      <RowGroup>
        <LinkRow
          href="/settings/backup"
          icon="archive"
          title={t('backup.title')}
          detail={canUndoRestore ? t('settings.canUndoRestore') : undefined}
        />
        <LinkRow
          href="/settings/import"
          icon="download"
          title={t('importing.title')}
          detail={t('settings.importDetail')}
        />
        <LinkRow
          href="/settings/export"
          icon="share"
          title={t('exporting.title')}
          detail={t('settings.exportDetail')}
        />
      </RowGroup>
      {setAsideCount > 0 && <Notice message={t('settings.setAside', { count: setAsideCount })} />}
    </Section>
  );
}
