import { DateRow } from '../common/rows/DateRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

// The date called `name` in a form's draft, on a card of its own with its hint or error below.
export function DateField({ form, name, label, hint, ...row }) {
  return (
    <Section label={label} hint={hint} error={form.errors[name]}>
      <RowGroup>
        <DateRow {...row} {...form.control(name)} />
      </RowGroup>
    </Section>
  );
}
