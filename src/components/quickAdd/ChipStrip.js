import { ChipRow } from '../common/controls/ChipRow.js';
import { ChipScroll } from '../common/controls/ChipScroll.js';
import { Section } from '../common/rows/Section.js';

export function ChipStrip({ role, label, children }) {
  return (
    <Section label={label}>
      <ChipScroll>
        <ChipRow role={role} label={label}>
          {children}
        </ChipRow>
      </ChipScroll>
    </Section>
  );
}
