import { useState } from 'react';
import { describeMonthDay } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { datesBetween, monthDayOf } from '../../utils/dates.js';
import { Wheel } from '../common/controls/Wheel.js';
import { Icon } from '../common/display/Icon.js';
import { WheelSheet } from '../common/overlays/WheelSheet.js';

const SUGGESTED = { from: '12-31', to: '01-03' };

const monthDays = (from, to) => datesBetween(from, to).map(monthDayOf);

// The wheels meet at New Year's Day, so no choice can close the rest of the year by mistake.
const CHOICES = {
  from: monthDays('2000-12-15', '2001-01-01'),
  to: monthDays('2001-01-01', '2001-01-20'),
};

// `onPick` gets `{ from, to }` as MM-DD, or null when the break is cleared.
export function YearEndBreakSheet({ value, onPick, onClose }) {
  const t = useT();
  const opened = value ?? SUGGESTED;
  const [chosen, setChosen] = useState(opened);

  const wheel = (end) => (
    <Wheel
      label={t(`rule.yearEnd.ends.${end}`)}
      options={[...new Set([...CHOICES[end], opened[end]])].map((day) => ({
        value: day,
        label: describeMonthDay(day, t),
      }))}
      value={chosen[end]}
      onChange={(day) => setChosen((current) => ({ ...current, [end]: day }))}
    />
  );

  return (
    <WheelSheet
      title={t('rule.yearEnd.title')}
      hint={t('rule.yearEnd.explanation')}
      onDone={() => onPick(chosen)}
      onClear={value ? () => onPick(null) : undefined}
      onClose={onClose}
    >
      {wheel('from')}
      <Icon name="arrow-forward" colour="secondary" />
      {wheel('to')}
    </WheelSheet>
  );
}
