import { toggled } from '../../../utils/collections.js';
import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';

// `options` are `{ value, label, icon, mark }`. When `value` is an array, several can be chosen.
export function ChipGroup({ label, options, value, onChange }) {
  const several = Array.isArray(value);
  return (
    <ChipRow role={several ? 'group' : 'radiogroup'} label={label}>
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
    </ChipRow>
  );
}
