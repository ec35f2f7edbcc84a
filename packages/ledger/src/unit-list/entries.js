import { BALANCE_ROLES, directionOf } from './balance.js';
import { FIELD_READERS, isBlank, readMoney, readText } from './cells.js';
import { monthReader } from './grid.js';
import { labelKey } from './label.js';
import { rowKey } from './rows.js';

function labelFault(label, seen) {
  if (!label) return 'label_missing';
  // A spreadsheet turns "1-2" into a day.
  if (/^\d{4}-\d\d-\d\d$/.test(label)) return 'label_is_date';
  return seen.has(labelKey(label)) ? 'label_taken' : readText(label).error;
}

/** An unquoted "1,500" spills into one cell more than the header has, and would be read as 1. */
function spillIn(cells, headings) {
  const width = headings.findLastIndex(Boolean) + 1;
  if (width === 0 || cells.length <= width) return -1;
  return cells.findLastIndex(
    (cell, i) => i < width && /\d$/.test(cell) && /^\d{2,3}(\D|$)/.test(cells[i + 1]),
  );
}

/**
 * Reads a laid-out sheet's cells. An entry is a unit's `fields`, its `balance` if a cell gives one,
 * and its `months`. A bad cell is a problem and is passed over; a bad label leaves its row out.
 */
export function readEntries(table, options) {
  const { sheet, columns, headings, rows, grid } = table;
  const directions = columns.map(
    (role, i) => BALANCE_ROLES.includes(role) && directionOf(table, i, options),
  );
  const readMark = monthReader(table, options);
  const seen = new Set();
  const problems = [];

  const entries = rows.flatMap(({ line, shift, cells, label, ownerName }, rowIndex) => {
    const flag = (index, code) =>
      problems.push({
        sheet,
        line,
        shift,
        index,
        label,
        heading: headings[index],
        text: cells[index] ?? '',
        code,
      });
    const fault = labelFault(label, seen);
    if (fault) flag(columns.indexOf('label'), fault);
    if (fault) return [];
    seen.add(labelKey(label));

    const spill = options.edits?.[sheet]?.mended?.[rowKey({ line, shift })]
      ? -1
      : spillIn(cells, headings);
    function read(index, reader) {
      const result =
        index === spill ? { error: 'extra_cell' } : reader(cells[index] ?? '', options);
      if (result.error) flag(index, result.error);
      return result.error ? undefined : result;
    }

    const entry = { fields: { label, ...(ownerName && { ownerName }) } };
    columns.forEach((role, index) => {
      const reader = directions[index] ? readMoney : FIELD_READERS[role];
      const result = reader && !isBlank(cells[index]) && read(index, reader);
      if (!result) return;
      if (directions[index])
        entry.balance = (entry.balance ?? 0) + directions[index].signed(result, rowIndex);
      else if (role === 'ownerName' && entry.fields[role]) entry.fields[role] += ` ${result.value}`;
      else entry.fields[role] = result.value;
    });
    // A month that cannot be read is held against nobody.
    entry.months = grid.map(({ period, indexes }) => ({
      period,
      fee: entry.fields.fee,
      marks: indexes.map((index) => read(index, readMark)?.value ?? 'exempt'),
    }));
    return [entry];
  });

  const doubt = directions.find((direction) => direction.doubt)?.doubt;
  return {
    entries,
    problems,
    doubt: doubt && {
      line: rows[doubt.index].line,
      label: rows[doubt.index].label,
      amount: doubt.value,
    },
  };
}
