import { useState } from 'react';
import { Row } from './Row.js';

// A row that opens the sheet which `sheet(close)` returns.
export function SheetRow({ sheet, ...props }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row onPress={() => setOpen(true)} {...props} />
      {open && sheet(() => setOpen(false))}
    </>
  );
}
