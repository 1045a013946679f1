import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { companyBreaksIn } from '../../../src/calendar/holidays/companyBreaks.js';
import { CardSlice } from '../../../src/components/common/display/CardSlice.js';
import { EmptyState } from '../../../src/components/common/display/EmptyState.js';
import { Screen } from '../../../src/components/common/screens/Screen.js';
import { ScreenList } from '../../../src/components/common/screens/ScreenList.js';
import { YearStepper } from '../../../src/components/common/controls/YearStepper.js';
import { CompanyBreakRow } from '../../../src/components/holidays/CompanyBreakRow.js';
import { useData } from '../../../src/hooks/useApp.js';
import { useCompanyHolidayYear } from '../../../src/components/holidays/useCompanyHolidayYear.js';
import { useT } from '../../../src/hooks/useT.js';
import { formatDate } from '../../../src/i18n/formatDate.js';
import { toDate } from '../../../src/utils/dates.js';

export default function CompanyHolidaysRoute() {
  const t = useT();
  const router = useRouter();
  const table = useData((data) => data.companyHolidays);
  const [year, showYear] = useCompanyHolidayYear();
  const { breaks, dayCount } = useMemo(() => companyBreaksIn(table.all(), year), [table, year]);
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
        onPress: () => router.navigate('/settings/import'),
      }}
      addAction={breaks.length > 0 && add}
    >
      <ScreenList
        data={breaks}
        keyExtractor={({ from }) => from}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === breaks.length - 1}>
            <CompanyBreakRow companyBreak={item} />
          </CardSlice>
        )}
        ListHeaderComponent={
          <YearStepper
            year={year}
            title={formatDate(toDate(year, 1, 1), 'year', t)}
            detail={t('holidays.total', { count: dayCount })}
            previousLabel={t('holidays.previousYear')}
            nextLabel={t('holidays.nextYear')}
            onChange={showYear}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="business-outline"
            title={t('holidays.empty', { year })}
            message={t('holidays.effect', { label: t('items.companyHoliday') })}
            action={add}
          />
        }
      />
    </Screen>
  );
}
