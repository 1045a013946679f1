import { useState } from 'react';
import { useT } from '../../../hooks/useT.js';
import { optionsOf, range } from '../../../utils/collections.js';
import { twoDigits } from '../../../utils/dates.js';
import { Wheel } from '../controls/Wheel.js';
import { WheelSheet } from './WheelSheet.js';

const upTo = (last) => optionsOf(range(0, last).map(twoDigits));
const HOURS = upTo(23);
const MINUTES = upTo(59);

export function TimeSheet({ value, onPick, ...props }) {
  const t = useT();
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));
  return (
    <WheelSheet onDone={() => onPick(`${hour}:${minute}`)} {...props}>
      <Wheel label={t('dates.hour')} options={HOURS} value={hour} onChange={setHour} />
      <Wheel label={t('dates.minute')} options={MINUTES} value={minute} onChange={setMinute} />
    </WheelSheet>
  );
}
