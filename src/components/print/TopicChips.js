import { useT } from '../../hooks/useT.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Section } from '../common/rows/Section.js';

const EVERYTHING = 'everything';

// With none `chosen`, everything prints. So one tap gives garbage alone, and another adds to it.
export function TopicChips({ onOffer, chosen, onChange }) {
  const t = useT();
  // A choice stays in view when the month turns to one that has none of it.
  const isAbsent = ({ value }) => !onOffer.some((each) => each.value === value);
  const topics = [...onOffer, ...chosen.filter(isAbsent)];
  if (topics.length < 2 && chosen.length === 0) return null;

  function choose(values) {
    const wantsAll = chosen.length > 0 && values.includes(EVERYTHING);
    onChange(wantsAll ? [] : topics.filter(({ value }) => values.includes(value)));
  }

  return (
    <Section label={t('print.topics')}>
      <ChipGroup
        label={t('print.topics')}
        options={[{ value: EVERYTHING, label: t('print.everything') }, ...topics]}
        value={chosen.length > 0 ? chosen.map(({ value }) => value) : [EVERYTHING]}
        onChange={choose}
      />
    </Section>
  );
}
