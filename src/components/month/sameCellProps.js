const isSameCell = (a, b) =>
  a === b || (a.label === b.label && JSON.stringify(a) === JSON.stringify(b));

// Any change of data works all cells out anew, but only those that came out different redraw.
export const sameCellProps = (a, b) =>
  Object.keys(b).every((name) => (name === 'cell' ? isSameCell : Object.is)(a[name], b[name]));
