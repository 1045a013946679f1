import { Rows } from '../../src/components/common/Rows.js';
import { Section } from '../../src/components/common/Section.js';
import { PendingRow } from '../../src/components/reminders/PendingRow.js';
import { PermissionBanner } from '../../src/components/reminders/PermissionBanner.js';
import { usePendingReminders } from '../../src/hooks/usePendingReminders.js';

export function PendingReminders() {
  const pending = usePendingReminders() ?? [];
  return (
    <Section label={`Pending reminders: ${pending.length}`}>
      <PermissionBanner />
      <Rows>
        {pending.map((reminder) => (
          <PendingRow key={reminder.id} reminder={reminder} />
        ))}
      </Rows>
    </Section>
  );
}
