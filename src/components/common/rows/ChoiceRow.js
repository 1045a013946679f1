import { ChoiceSheet } from '../overlays/ChoiceSheet.js';
import { SheetRow } from './SheetRow.js';

export function ChoiceRow({ title, options, value, onChange, ...props }) {
  return (
    <SheetRow
      title={title}
      value={options.find((option) => option.value === value)?.label}
      sheet={(close) => (
        <ChoiceSheet
          title={title}
          options={options}
          value={value}
          onPick={onChange}
          onClose={close}
        />
      )}
      {...props}
    />
  );
}
