import { useT } from '../../hooks/useT.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Section } from '../common/rows/Section.js';

// Whether a change `of` one field also corrects the past.
export function ReachField({ of, value, onChange }) {
  const t = useT();
  const words = (name) => t(`leave.reach.${of}.${name}`);
  return (
    <Section label={words('title')} hint={words(value ? 'allHint' : 'futureHint')}>
      <Segmented
        label={words('title')}
        options={[
          { value: false, label: words('future') },
          { value: true, label: words('all') },
        ]}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
