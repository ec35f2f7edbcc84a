import { addMonths, owedThrough, periodOf, searchFor, isListed } from '@sullam/ledger';
import { range } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePaths } from '../../../entities/building/hooks';
import { useRead } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { COLUMN_WIDTH, TOUCH, useTextScale } from '../../../shared/theme';

export const LABEL_WIDTH = 48;
const FRAME_WIDTH = 28;
const DIGIT_WIDTH = 7.4;
const TOTALS_SCALE = 0.8;
const MONTHS_A_PAGE = [12, 6, 4, 3, 2, 1];

/** The month that the notebook is open at, and its year's figures. */
export function useNotebook(enabled) {
  const [anchor, setAnchor] = useState(periodOf(useToday()));
  const year = anchor.slice(0, 4);
  return { anchor, setAnchor, year, query: useRead(usePaths().notebook(year), {}, { enabled }) };
}

/** Each listed unit with its row. An archived unit shows in the years that billed it. */
export function linesOf(units, rows) {
  const byId = new Map(units.map((unit) => [unit.id, unit]));
  return rows
    .map((row) => ({ id: row.unitId, unit: byId.get(row.unitId), row }))
    .filter(
      ({ unit, row }) => unit && (isListed(unit) || row.states.some((state) => state !== 'none')),
    );
}

/** As many months as fit with every amount written in full, so that nothing slides or is cut. */
export function useNotebookPage({ anchor, setAnchor }, { rows, months: totals }, units, search) {
  const { amount } = useFormat();
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const all = useMemo(() => linesOf(units, rows), [units, rows]);
  const lines = useMemo(() => {
    const matches = searchFor(search);
    return all.filter(({ unit }) => matches(unit.label, unit.ownerName));
  }, [all, search]);
  const longest = useMemo(() => {
    const figures = new Set(rows.flatMap((row) => [owedThrough(row, 10), ...row.left]));
    const inTotals = totals.map(({ expected }) => TOTALS_SCALE * amount(expected).length);
    return Math.max(...inTotals, ...[...figures].map((figure) => amount(figure).length));
  }, [rows, totals, amount]);

  const room = Math.min(width, COLUMN_WIDTH) - FRAME_WIDTH - LABEL_WIDTH;
  const columns = room / Math.max(TOUCH, longest * DIGIT_WIDTH * scale + 6) - 1;
  const count = MONTHS_A_PAGE.find((months) => months <= columns) ?? 1;
  const first = Math.floor((Number(anchor.slice(5)) - 1) / count) * count;
  const months = useMemo(() => range(first, first + count), [first, count]);
  // All that is owed from before the page has a column: on a year's first page, earlier years'.
  const hasEarlier = rows.some((row) => owedThrough(row, first - 1) > 0);
  return {
    lines,
    hasEarlier,
    months,
    turn: (step) => setAnchor(addMonths(anchor, step * count)),
  };
}
