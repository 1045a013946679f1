import { Rows } from '../../src/components/common/Rows.js';
import { Section } from '../../src/components/common/Section.js';
import { PendingRow } from '../../src/components/reminders/PendingRow.js';
import { PermissionBanner } from '../../src/components/reminders/PermissionBanner.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import { usePendingReminders } from '../../src/hooks/usePendingReminders.js';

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
