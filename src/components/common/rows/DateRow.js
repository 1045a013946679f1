import { useToday } from '../../../hooks/useApp.js';
import { useT } from '../../../hooks/useT.js';
import { formatDate } from '../../../i18n/formatDate.js';
import { DateSheet } from '../overlays/DateSheet.js';
import { SheetRow } from './SheetRow.js';

// An `optional` date can be cleared to null. Without a value, the wheels start at `suggested`.
export function DateRow({ title, value, onChange, optional, suggested, ...props }) {
  const t = useT();
  const today = useToday();
  return (
    <SheetRow
      title={title}
      value={value ? formatDate(value, 'shortFull', t) : t('common.notSet')}
      sheet={(close) => (
        <DateSheet
          title={title}
          value={value ?? suggested ?? today}
          onPick={onChange}
          onClear={optional && value ? () => onChange(null) : undefined}
          onClose={close}
        />
      )}
      {...props}
    />
  );
}
