import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { formatDate, monthName } from '../../i18n/formatDate.js';
import { optionsOf, range } from '../../utils/collections.js';
import { lengthOfMonth, toDate, twoDigits } from '../../utils/dates.js';
import { Wheel } from '../common/controls/Wheel.js';
import { WheelSheet } from '../common/overlays/WheelSheet.js';
import { SheetRow } from '../common/rows/SheetRow.js';

const SUGGESTED = '04-01';
// It has only the days that every year has.
const COMMON_YEAR = 2001;

function CommonDateSheet({ value, onChange, onClose }) {
  const t = useT();
  const [[month, wantedDay], setWanted] = useState((value ?? SUGGESTED).split('-').map(Number));
  const days = range(1, lengthOfMonth(COMMON_YEAR, month));
  const day = Math.min(wantedDay, days.length);
  return (
    <WheelSheet
      title={t('leave.rules.commonDate')}
      hint={t('leave.rules.commonDateHint')}
      onDone={() => onChange(`${twoDigits(month)}-${twoDigits(day)}`)}
      onClear={value ? () => onChange(null) : undefined}
      onClose={onClose}
    >
      <Wheel
        label={t('dates.month')}
        options={optionsOf(range(1, 12), (each) => monthName(each, t))}
        value={month}
        onChange={(chosen) => setWanted((wanted) => [chosen, wanted[1]])}
      />
      <Wheel
        label={t('dates.day')}
        options={optionsOf(days, (each) => formatDate(toDate(COMMON_YEAR, month, each), 'day', t))}
        value={day}
        onChange={(chosen) => setWanted((wanted) => [wanted[0], chosen])}
      />
    </WheelSheet>
  );
}

// `value` is an MM-DD, or null for none.
export function CommonDateRow({ value, onChange }) {
  const t = useT();
  return (
    <SheetRow
      title={t('leave.rules.commonDate')}
      value={
        value ? formatDate(`${COMMON_YEAR}-${value}`, 'short', t) : t('leave.rules.noCommonDate')
      }
      sheet={(close) => <CommonDateSheet value={value} onChange={onChange} onClose={close} />}
    />
  );
}
