import { StyleSheet, View } from 'react-native';
import { GAP } from '../../../theme/tokens.js';
import { toggled } from '../../../utils/collections.js';
import { Chip } from './Chip.js';

// `options` are `{ value, label, icon, mark }`. When `value` is an array, several can be chosen.
export function ChipGroup({ label, options, value, onChange }) {
  const several = Array.isArray(value);
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={several ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          mark={option.mark}
          selected={several ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(several ? toggled(value, option.value) : option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
});
