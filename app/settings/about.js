import { AppIdentity } from '../../src/components/about/AppIdentity.js';
import { PrivacyCard } from '../../src/components/about/PrivacyCard.js';
import { LinkRow } from '../../src/components/common/rows/LinkRow.js';
import { RowGroup } from '../../src/components/common/rows/RowGroup.js';
import { Section } from '../../src/components/common/rows/Section.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { useT } from '../../src/hooks/useT.js';

export default function AboutRoute() {
  const t = useT();
  return (
    <Screen title={t('about.title')}>
      <AppIdentity />
      <Section label={t('about.privacy')}>
        <PrivacyCard />
      </Section>
      <RowGroup>
        <LinkRow href="/settings/licences" icon="document-text" title={t('about.licences')} />
      </RowGroup>
    </Screen>
  );
}
