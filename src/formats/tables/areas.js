import { sortedBy } from '../../utils/collections.js';
import { oneLine } from '../plainText.js';

const READING = /^[ぁ-ゖァ-ヶｦ-ﾟー\s]+$/;
const BLOCK_NUMBERS = /^[\d０-９][\d０-９;,、・~〜～-]*(?=$|[(（])/;
const DETAILS_SHOWN = 2;

const withUnit = (cell, { heading }) =>
  cell.replace(BLOCK_NUMBERS, (numbers) => numbers.replace(/[;,]/g, '・') + heading.slice(0, 2));

// Gives a function from a row's cells to its `{ name, detail, reading }`, or null when none of
// these columns can name an area. The column that tells most rows apart is the name.
export function areaReader(columns) {
  const blocks = columns.filter(({ meaning }) => meaning === 'block');
  const others = columns.filter((column) => !blocks.includes(column));
  const isReading = ({ sample }) => sample.every((cell) => READING.test(cell));
  const [main = blocks.shift(), ...rest] = sortedBy(
    others,
    ({ kind }) => kind !== 'text',
    isReading,
    ({ variety }) => -variety,
    ({ meaning }) => meaning !== 'area',
    // An address runs from the city down to the street.
    ({ meaning, index }) => (meaning === 'area' ? -index : index),
  );
  if (!main) return null;
  const readings = rest.filter(isReading);
  const details = rest.filter((column) => column.kind === 'text' && !isReading(column));
  const telling = details.filter(({ variety }) => variety > 1).slice(0, DETAILS_SHOWN);

  let above = '';
  return (cells) => {
    const textOf = ({ index }) => oneLine(cells[index] ?? '');
    const joined = (texts) => texts.filter(Boolean).join(' ');
    // A merged cell is saved in its first row only.
    above = textOf(main) || above;
    return {
      name: joined([above, ...blocks.map((column) => withUnit(textOf(column), column))]),
      detail: joined(telling.map(textOf)),
      reading: joined(readings.map(textOf)),
    };
  };
}
