import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { nextBirthdays } from '../../src/calendar/birthdays/birthdays.js';
import { BirthdayRow } from '../../src/components/birthday/BirthdayRow.js';
import { NextBanner } from '../../src/components/birthday/NextBanner.js';
import { CardSlice } from '../../src/components/common/display/CardSlice.js';
import { EmptyState } from '../../src/components/common/display/EmptyState.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { ScreenList } from '../../src/components/common/screens/ScreenList.js';
import { useData, useToday } from '../../src/hooks/useApp.js';
import { useT } from '../../src/hooks/useT.js';

export default function BirthdaysRoute() {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const birthdays = useData((data) => data.birthdays);
  const upcoming = useMemo(() => nextBirthdays(birthdays.all(), today), [birthdays, today]);
  const add = { label: t('birthday.add'), onPress: () => router.navigate('/birthday/form') };

  if (upcoming.length === 0) {
    return (
      <Screen title={t('birthday.title')}>
        <EmptyState
          icon="gift-outline"
          title={t('birthday.empty.title')}
          message={t('birthday.empty.message')}
          action={{ icon: 'add', ...add }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('birthday.title')} addAction={add} scrolls={false}>
      <ScreenList
        data={upcoming}
        keyExtractor={({ record }) => record.id}
        ListHeaderComponent={<NextBanner upcoming={upcoming} today={today} />}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === upcoming.length - 1}>
            <BirthdayRow {...item} today={today} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
