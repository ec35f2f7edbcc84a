import { useState } from 'react';

/** The row that a form was opened on. Removing it must not turn the form into a blank one. */
export function useOpenedRow(rows, id) {
  const [opened] = useState(() => rows.find((row) => row.id === id));
  return opened;
}
