import { RuleError, guessLayout, readTable, readUnits } from '@sullam/ledger';
import { useMemo, useState } from 'react';

function tableOf(text) {
  try {
    const rows = readTable(text);
    return { rows, guess: guessLayout(rows) };
  } catch (error) {
    if (error instanceof RuleError) return { error };
    throw error;
  }
}

/** Reads the text as units, under the guessed layout or the admin's changes to it. */
export function useUnitImport(text, building, takenLabels) {
  const { rows, guess, error } = useMemo(() => (text.trim() ? tableOf(text) : {}), [text]);
  const [chosen, setChosen] = useState(null);
  // Mending a cell keeps the admin's mapping. A table of another shape starts afresh.
  const shape = JSON.stringify(guess);
  const layout = chosen && chosen.shape === shape ? chosen.layout : guess;
  const change = (changes) => setChosen({ shape, layout: { ...layout, ...changes } });
  const result = useMemo(
    () => (rows ? readUnits(rows, layout, building, takenLabels) : { units: [], problems: [] }),
    [rows, layout, building, takenLabels],
  );
  return {
    ...result,
    error,
    rows,
    layout,
    setHeader: (hasHeader) => change({ headerRow: hasHeader ? Math.max(0, guess.headerRow) : -1 }),
    setColumn: (index, role) =>
      change({
        columns: layout.columns.map((old, i) => (i === index ? role : old === role ? null : old)),
      }),
  };
}
