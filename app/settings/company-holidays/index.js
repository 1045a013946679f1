import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { companyBreaksIn } from '../../../src/calendar/holidays/companyBreaks.js';
import { YearStepper } from '../../../src/components/common/controls/YearStepper.js';
import { CardSlice } from '../../../src/components/common/display/CardSlice.js';
import { EmptyState } from '../../../src/components/common/display/EmptyState.js';
import { Screen } from '../../../src/components/common/screens/Screen.js';
import { ScreenList } from '../../../src/components/common/screens/ScreenList.js';
import { CompanyBreakRow } from '../../../src/components/holidays/CompanyBreakRow.js';
import { useCompanyHolidayYear } from '../../../src/components/holidays/useCompanyHolidayYear.js';
import { useCalendarData } from '../../../src/hooks/useAgenda.js';
import { useT } from '../../../src/hooks/useT.js';
import { joinDetails } from '../../../src/i18n/sentences.js';

export default function CompanyHolidaysRoute() {
  const t = useT();
  const router = useRouter();
  const data = useCalendarData();
  const [year, showYear] = useCompanyHolidayYear();
  const { breaks, dayCount, workingCount } = useMemo(
    () => companyBreaksIn(data, year),
    [data, year],
  );
  const counts = [
    t('holidays.total', { count: dayCount }),
    workingCount > 0 && t('holidays.working.total', { count: workingCount }),
  ];
  const add = {
    icon: 'add',
    label: t('holidays.add'),
    onPress: () => router.navigate('/settings/company-holidays/form'),
  };

  return (
    <Screen
      title={t('holidays.title')}
      scrolls={false}
      headerAction={{
        icon: 'download-outline',
        label: t('holidays.importList'),
        onPress: () => router.navigate('/settings/import?of=holidays'),
      }}
      addAction={breaks.length > 0 && add}
    >
      <ScreenList
        data={breaks}
        keyExtractor={({ from, days }) => `${from} ${days[0].id}`}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === breaks.length - 1}>
            <CompanyBreakRow companyBreak={item} year={year} />
          </CardSlice>
        )}
        ListHeaderComponent={
          <YearStepper year={year} detail={joinDetails(counts, t)} onChange={showYear} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="business-outline"
            title={t('holidays.empty', { year })}
            message={t('holidays.holiday.effect', { label: t('holidays.selfSet') })}
            action={add}
          />
        }
      />
    </Screen>
  );
}
