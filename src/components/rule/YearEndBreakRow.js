import { describeMonthDay, describeYearEnd } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { YearEndBreakSheet } from './YearEndBreakSheet.js';

// A `brief` one is a plain title and value, as in a form.
export function YearEndBreakRow({ value, onChange, brief }) {
  const t = useT();
  const ends = value && {
    from: describeMonthDay(value.from, t),
    to: describeMonthDay(value.to, t),
  };
  const words = brief
    ? { value: value ? describeYearEnd(value, t) : t('common.notSet') }
    : {
        look: { icon: 'snow' },
        titleColour: ends ? 'ink' : 'accent',
        detail: ends ? t('rule.yearEnd.span', ends) : t('rule.yearEnd.suggestion'),
      };
  return (
    <SheetRow
      title={t('rule.yearEnd.title')}
      sheet={(close) => <YearEndBreakSheet value={value} onPick={onChange} onClose={close} />}
      {...words}
    />
  );
}
