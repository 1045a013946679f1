import { Rows } from '../../src/components/common/rows/RowGroup.js';
import { Section } from '../../src/components/common/rows/Section.js';
import { PendingRow } from '../../src/components/reminders/PendingRow.js';
import { PermissionBanner } from '../../src/components/reminders/PermissionBanner.js';
import { usePendingReminders } from '../../src/components/reminders/usePendingReminders.js';
import { useNotificationPermission } from '../../src/hooks/useApp.js';

export function PendingReminders() {
  const pending = usePendingReminders() ?? [];
  // The sample household brings reminders without the prompt.
  const isUnasked = useNotificationPermission() === 'undetermined';
  return (
    <Section label={`Pending reminders: ${pending.length}`}>
      {isUnasked && <PermissionBanner />}
      <Rows>
        {pending.map((reminder) => (
          <PendingRow key={reminder.id} reminder={reminder} />
        ))}
      </Rows>
    </Section>
  );
}
