import { useMemo, useState } from 'react';
import { useT } from '../../../hooks/useT.js';
import { formatDate, monthName } from '../../../i18n/formatDate.js';
import { optionsOf, range } from '../../../utils/collections.js';
import { FIRST_YEAR, LAST_YEAR, monthNumberOf, toDate, yearOf } from '../../../utils/dates.js';
import { Wheel } from '../controls/Wheel.js';
import { WheelSheet } from './WheelSheet.js';

const optionsOfParts = (t) => ({
  year: optionsOf(range(FIRST_YEAR, LAST_YEAR), (year) =>
    formatDate(toDate(year, 1, 1), 'year', t),
  ),
  month: optionsOf(range(1, 12), (month) => monthName(month, t)),
});

// Wheels for a far jump. It takes a date, and gives the first day of the chosen month.
export function MonthSheet({ value, onPick, parts = ['year', 'month'], ...props }) {
  const t = useT();
  const options = useMemo(() => optionsOfParts(t), [t]);
  const [chosen, setChosen] = useState({ year: yearOf(value), month: monthNumberOf(value) });

  return (
    <WheelSheet onDone={() => onPick(toDate(chosen.year, chosen.month, 1))} {...props}>
      {parts.map((part) => (
        <Wheel
          key={part}
          label={t(`dates.${part}`)}
          options={options[part]}
          value={chosen[part]}
          onChange={(number) => setChosen((current) => ({ ...current, [part]: number }))}
        />
      ))}
    </WheelSheet>
  );
}
