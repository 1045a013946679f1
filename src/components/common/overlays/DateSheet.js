import { useMemo, useState } from 'react';
import { useT } from '../../../hooks/useT.js';
import { formatDate, monthName } from '../../../i18n/formatDate.js';
import { range } from '../../../utils/collections.js';
import {
  dayOf,
  lengthOfMonth,
  FIRST_YEAR,
  LAST_YEAR,
  monthNumberOf,
  toDate,
  yearOf,
} from '../../../utils/dates.js';
import { Wheel } from '../controls/Wheel.js';
import { WheelSheet } from './WheelSheet.js';

const labelled = (values, labelOf) => values.map((value) => ({ value, label: labelOf(value) }));

const optionsOfParts = (t) => ({
  year: labelled(range(FIRST_YEAR, LAST_YEAR), (year) => formatDate(toDate(year, 1, 1), 'year', t)),
  month: labelled(range(1, 12), (month) => monthName(month, t)),
  day: labelled(range(1, 31), (day) => formatDate(toDate(LAST_YEAR, 1, day), 'day', t)),
});

// Takes and gives a whole date. Parts that are left out of `parts` keep their value.
export function DateSheet({ value, onPick, parts = ['year', 'month', 'day'], ...props }) {
  const t = useT();
  const allOptions = useMemo(() => optionsOfParts(t), [t]);
  const [wanted, setWanted] = useState({
    year: yearOf(value),
    month: monthNumberOf(value),
    day: dayOf(value),
  });
  const lastDay = lengthOfMonth(wanted.year, wanted.month);
  const chosen = { ...wanted, day: Math.min(wanted.day, lastDay) };
  const options = { ...allOptions, day: allOptions.day.slice(0, lastDay) };

  return (
    <WheelSheet onDone={() => onPick(toDate(chosen.year, chosen.month, chosen.day))} {...props}>
      {parts.map((part) => (
        <Wheel
          key={part}
          label={t(`dates.${part}`)}
          options={options[part]}
          value={chosen[part]}
          onChange={(number) => setWanted((current) => ({ ...current, [part]: number }))}
        />
      ))}
    </WheelSheet>
  );
}
