import { CardSlice } from '../../src/components/common/display/CardSlice.js';
import { Notice } from '../../src/components/common/display/Notice.js';
import { Section } from '../../src/components/common/rows/Section.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { ScreenList } from '../../src/components/common/screens/ScreenList.js';
import { NothingPending } from '../../src/components/reminders/NothingPending.js';
import { PendingRow } from '../../src/components/reminders/PendingRow.js';
import { PendingSummary } from '../../src/components/reminders/PendingSummary.js';
import { PermissionBanner } from '../../src/components/reminders/PermissionBanner.js';
import { ReminderSetting } from '../../src/components/reminders/ReminderField.js';
import { TestReminderButton } from '../../src/components/reminders/TestReminderButton.js';
import { usePendingReminders } from '../../src/components/reminders/usePendingReminders.js';
import { useAppState } from '../../src/hooks/useApp.js';
import { useT } from '../../src/hooks/useT.js';

export default function RemindersRoute() {
  const t = useT();
  const pending = usePendingReminders();
  const hasFailed = useAppState((state) => state.lastRebuild?.complete === false);

  return (
    <Screen title={t('reminders.title')} scrolls={false}>
      <ScreenList
        data={pending}
        ListHeaderComponent={
          <>
            <PermissionBanner />
            {hasFailed && <Notice tone="warning" message={t('reminders.pending.incomplete')} />}
            <PendingSummary pending={pending} />
            <TestReminderButton />
            <ReminderSetting name="birthdayNotify" label={t('reminders.birthdays')} />
            <ReminderSetting name="todoNotify" label={t('reminders.todos')} />
          </>
        }
        ListEmptyComponent={pending && !hasFailed ? NothingPending : null}
        renderItem={({ item, index }) => (
          <Section label={index === 0 && t('reminders.pending.list')}>
            <CardSlice first={index === 0} last={index === pending.length - 1}>
              <PendingRow reminder={item} />
            </CardSlice>
          </Section>
        )}
      />
    </Screen>
  );
}
