import { useT } from '../../../hooks/useT.js';
import { formatDate } from '../../../i18n/formatDate.js';
import { DateSheet } from '../overlays/DateSheet.js';
import { SheetRow } from './SheetRow.js';

// An `optional` date can be cleared to null. Without a value, the calendar opens at `suggested`.
export function DateRow({ title, value, onChange, optional, suggested, min, ...props }) {
  const t = useT();
  return (
    <SheetRow
      title={title}
      value={value ? formatDate(value, 'shortFull', t) : t('common.notSet')}
      sheet={(close) => (
        <DateSheet
          title={title}
          value={value}
          suggested={suggested}
          min={min}
          onPick={onChange}
          onClear={optional && value ? () => onChange(null) : undefined}
          onClose={close}
        />
      )}
      {...props}
    />
  );
}
