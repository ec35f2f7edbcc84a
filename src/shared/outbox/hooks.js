import { useEffect, useState } from 'react';
import { holdEntry, useOutbox } from './index';
import { isUnsent } from './order';

/** The unsent entry that a form was opened to edit, as it was then. It waits until the form closes. */
export function useEntryToEdit(entryId) {
  const [entry] = useState(() =>
    useOutbox.getState().entries.find((kept) => kept.id === entryId && isUnsent(kept)),
  );
  useEffect(() => entry && holdEntry(entry), [entry]);
  return entry;
}
