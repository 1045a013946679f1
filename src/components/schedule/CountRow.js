import { SheetRow } from '../common/rows/SheetRow.js';
import { CountSheet } from './CountSheet.js';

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
