import { LicenceRow } from '../../src/components/about/LicenceRow.js';
import { useLicences } from '../../src/components/about/useLicences.js';
import { AppText } from '../../src/components/common/display/AppText.js';
import { CardSlice } from '../../src/components/common/display/CardSlice.js';
import { NotLoaded } from '../../src/components/common/display/NotLoaded.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { ScreenList } from '../../src/components/common/screens/ScreenList.js';
import { useT } from '../../src/hooks/useT.js';

export default function LicencesRoute() {
  const t = useT();
  const { loaded: licences, failed, retry } = useLicences();
  return (
    <Screen title={t('about.licences')} scrolls={false}>
      {failed && <NotLoaded title={t('about.licencesFailed')} onRetry={retry} />}
      {licences && (
        <ScreenList
          ListHeaderComponent={
            <AppText size="small" colour="secondary">
              {t('about.licencesIntro')}
            </AppText>
          }
          data={licences}
          keyExtractor={({ name }) => name}
          renderItem={({ item, index }) => (
            <CardSlice first={index === 0} last={index === licences.length - 1}>
              <LicenceRow {...item} />
            </CardSlice>
          )}
        />
      )}
    </Screen>
  );
}
