import { LinkRow } from '../../src/components/common/rows/LinkRow.js';
import { RowGroup } from '../../src/components/common/rows/RowGroup.js';
import { Section } from '../../src/components/common/rows/Section.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { HolidayDataRow } from '../../src/components/holidays/HolidayDataRow.js';
import { PermissionBanner } from '../../src/components/reminders/PermissionBanner.js';
import { CalendarSection } from '../../src/components/settings/CalendarSection.js';
import { DataSection } from '../../src/components/settings/DataSection.js';
import { DisplaySection } from '../../src/components/settings/DisplaySection.js';
import { ErrorReportingRow } from '../../src/components/settings/ErrorReportingRow.js';
import { RemindersRow } from '../../src/components/settings/RemindersRow.js';
import { WidgetRow } from '../../src/components/widget/WidgetRow.js';
import { useT } from '../../src/hooks/useT.js';

export default function SettingsRoute() {
  const t = useT();
  return (
    <Screen title={t('settings.title')}>
      <PermissionBanner />
      <Section label={t('settings.sections.plans')}>
        <RowGroup>
          <LinkRow
            href="/rule"
            icon="repeat"
            title={t('rule.title')}
            detail={t('settings.fixedEventsDetail')}
          />
          <LinkRow
            href="/event-type"
            icon="pricetags"
            title={t('event.types.title')}
            detail={t('settings.eventTypesDetail')}
          />
          <RemindersRow />
        </RowGroup>
      </Section>
      <Section label={t('settings.sections.holidays')}>
        <RowGroup>
          <LinkRow href="/settings/company-holidays" icon="business" title={t('holidays.title')} />
          <HolidayDataRow />
        </RowGroup>
      </Section>
      <DisplaySection />
      <CalendarSection />
      <DataSection />
      <Section label={t('settings.sections.app')}>
        <RowGroup>
          <WidgetRow />
          <ErrorReportingRow />
          <LinkRow href="/settings/about" icon="information-circle" title={t('about.title')} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
