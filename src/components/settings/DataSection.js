import { useAppState, useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatInstant } from '../../i18n/formatDate.js';
import { Notice } from '../common/Notice.js';
import { RowGroup } from '../common/RowGroup.js';
import { Section } from '../common/Section.js';
import { LinkRow } from './LinkRow.js';

export function DataSection() {
  const t = useT();
  const savedAt = useAppState((state) => state.savedAt);
  const setAsideCount = useData((data) => data.setAside.size);
  return (
    <Section
      label={t('settings.sections.data')}
      hint={
        savedAt
          ? t('settings.lastSaved', { when: formatInstant(savedAt, t) })
          : t('settings.neverSaved')
      }
    >
      <RowGroup>
        <LinkRow href="/settings/backup" icon="archive" title={t('backup.title')} />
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
