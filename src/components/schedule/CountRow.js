import { useMemo, useState } from 'react';
import { optionsOf, range } from '../../utils/collections.js';
import { Wheel } from '../common/controls/Wheel.js';
import { WheelSheet } from '../common/overlays/WheelSheet.js';
import { SheetRow } from '../common/rows/SheetRow.js';

function CountSheet({ title, value, max, labelOf, onChange, onClose }) {
  const [count, setCount] = useState(value);
  const options = useMemo(() => optionsOf(range(1, max), labelOf), [max, labelOf]);
  return (
    <WheelSheet title={title} onDone={() => onChange(count)} onClose={onClose}>
      <Wheel label={title} options={options} value={count} onChange={setCount} />
    </WheelSheet>
  );
}

// A whole number from 1 to `max`, which `labelOf` puts into words.
export function CountRow(props) {
  const { title, value, labelOf } = props;
  return (
    <SheetRow
      title={title}
      value={labelOf(value)}
      sheet={(close) => <CountSheet {...props} onClose={close} />}
    />
  );
}
