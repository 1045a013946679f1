import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GARBAGE_TYPES } from '../../calendar/rules/garbageTypes.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Section } from '../common/rows/Section.js';

const ALL_TYPES = Object.keys(GARBAGE_TYPES);
const COMMON_TYPES = ALL_TYPES.slice(0, ALL_TYPES.indexOf('other') + 1);

export function GarbageTypeField({ value, onChange }) {
  const t = useT();
  const [showsAll, setShowsAll] = useState(!COMMON_TYPES.includes(value));
  const options = (showsAll ? ALL_TYPES : COMMON_TYPES).map((type) => ({
    value: type,
    label: t(`items.garbage.${type}`),
    icon: GARBAGE_TYPES[type].icon,
  }));
  return (
    <Section label={t('rule.type')}>
      <ChipGroup label={t('rule.type')} options={options} value={value} onChange={onChange} />
      {!showsAll && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('rule.moreTypes')}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The target keeps its height, and the gaps around it give way.
  more: {
    alignSelf: 'flex-start',
    marginTop: -GAP.small,
    marginBottom: -GAP.medium,
    paddingHorizontal: GAP.medium,
  },
});
