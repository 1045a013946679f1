import { useMemo, useState } from 'react';
import { range } from '../../utils/collections.js';
import { Wheel } from '../common/controls/Wheel.js';
import { WheelSheet } from '../common/overlays/WheelSheet.js';

export function CountSheet({ title, value, max, labelOf, onChange, onClose }) {
  const [count, setCount] = useState(value);
  const options = useMemo(
    () => range(1, max).map((each) => ({ value: each, label: labelOf(each) })),
    [max, labelOf],
  );
  return (
    <WheelSheet title={title} onDone={() => onChange(count)} onClose={onClose}>
      <Wheel label={title} options={options} value={count} onChange={setCount} />
    </WheelSheet>
  );
}
