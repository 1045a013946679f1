import { describeMonthDay } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { YearEndBreakSheet } from './YearEndBreakSheet.js';

export function YearEndBreakRow({ value, onChange }) {
  const t = useT();
  const detail = value
    ? t('rule.yearEnd.span', {
        from: describeMonthDay(value.from, t),
        to: describeMonthDay(value.to, t),
      })
    : t('rule.yearEnd.suggestion');
  return (
    <SheetRow
      look={{ icon: 'snow' }}
      title={t('rule.yearEnd.title')}
      titleColour={value ? 'ink' : 'accent'}
      detail={detail}
      sheet={(close) => <YearEndBreakSheet value={value} onPick={onChange} onClose={close} />}
    />
  );
}
