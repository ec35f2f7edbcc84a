import { RuleError, chooseColumn, readTable, readUnitList, rowKey } from '@sullam/ledger';
import { useMemo, useState } from 'react';
import { pickList } from './pick-list';

function pasted(text) {
  try {
    return text.trim() ? { text, sheets: readTable(text) } : { text };
  } catch (error) {
    if (error instanceof RuleError) return { text, error };
    throw error;
  }
}

const firstLine = (text = '') => text.split('\n', 1)[0];

/** Reads a pasted or picked list as units, with the admin's answers, columns and mended cells. */
export function useUnitImport({ currency, decimals, country }, latest) {
  const [source, setSource] = useState({ text: '' });
  const [choices, setChoices] = useState({});
  const { sheets } = source;
  const result = useMemo(
    () => sheets && readUnitList(sheets, { currency, decimals, country, latest, ...choices }),
    [sheets, currency, decimals, country, latest, choices],
  );

  const choose = (changes) => setChoices((old) => ({ ...old, ...changes }));
  const edit = (sheet, change) =>
    setChoices(({ edits = {}, ...old }) => ({
      ...old,
      edits: { ...edits, [sheet]: { ...edits[sheet], ...change(edits[sheet] ?? {}) } },
    }));

  return {
    source,
    result,
    choices,
    choose,
    paste(text) {
      // Retyping a cell keeps her columns and answers. Mends go, since their lines may have moved.
      const { columns, hasHeader } = choices.edits?.[0] ?? {};
      const isSameList = text !== '' && firstLine(text) === firstLine(source.text);
      setChoices(isSameList ? { ...choices, edits: { 0: { columns, hasHeader } } } : {});
      setSource(pasted(text));
    },
    async pick() {
      const picked = await pickList({ currency }).catch((error) => ({ text: '', error }));
      if (!picked) return;
      setChoices({});
      setSource(picked);
    },
    setSheet: (sheet) => setChoices({ sheet, edits: choices.edits, alone: choices.alone }),
    setHeader: (hasHeader) => edit(result.sheet, () => ({ hasHeader })),
    setColumn({ sheet = result.sheet, index }, role) {
      // Her answer was about another column.
      if (role === 'balance') choose({ positiveIs: undefined });
      edit(sheet, ({ columns }) => ({ columns: chooseColumn(columns, index, role) }));
    },
    mend(cell, text) {
      const row = rowKey(cell);
      edit(cell.sheet, ({ mended }) => ({
        mended: { ...mended, [row]: { ...mended?.[row], [cell.index]: text } },
      }));
    },
    keep: (row) => edit(row.sheet, ({ kept = [] }) => ({ kept: [...kept, rowKey(row)] })),
  };
}
