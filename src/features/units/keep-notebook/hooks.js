import {
  addMonths,
  isListed,
  latestMonths,
  notebookColumns,
  owedThrough,
  periodOf,
  unitSearchFor,
  yearOf,
} from '@sullam/ledger';
import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { cycleIn, useBuilding, usePaths } from '../../../entities/building/hooks';
import { useRead } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { COLUMN_WIDTH, useTextScale } from '../../../shared/theme';

const FRAME_WIDTH = 30;
const NAME_WIDTH = 140;
const LEAST_NAME_WIDTH = 105;
const CELL_WIDTH = 49;
const DIGIT_WIDTH = 7.2;
const FEWEST_COLUMNS = 2;
const MOST_COLUMNS = 12;

/**
 * As many columns as fit beside the names with every amount in full, so nothing slides or is cut.
 * Where even the fewest would squeeze a name, it `isStacked` above its cells.
 */
function useFit(book) {
  const { amount } = useFormat();
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - FRAME_WIDTH;
  const scale = useTextScale();
  const longest = useMemo(() => {
    const { rows = [], months = [] } = book ?? {};
    const owed = rows.map((row) => owedThrough(row, months.length));
    const figures = new Set([
      owed.reduce((sum, one) => sum + one, 0),
      ...owed,
      ...rows.flatMap(({ left }) => left),
      ...months.map(({ expected }) => expected),
    ]);
    return Math.max(...[...figures].map((figure) => amount(figure).length));
  }, [book, amount]);
  const width = Math.max(CELL_WIDTH * scale, longest * DIGIT_WIDTH * scale);
  const isStacked = room - FEWEST_COLUMNS * width < LEAST_NAME_WIDTH * scale;
  const names = isStacked ? 0 : Math.max(NAME_WIDTH, room / 4) * Math.sqrt(scale);
  const slots = clamp(Math.floor((room - names) / width), FEWEST_COLUMNS, MOST_COLUMNS);
  if (!isStacked) return { width, slots };
  const largestText = clamp((scale * room) / slots / width, 1, scale);
  return { width: room / slots, slots, isStacked, largestText };
}

/**
 * The notebook opens on this month, or on the next once its dues are billed. `query` reads the latest
 * months, and `book` holds those of the open page.
 */
export function useNotebook(enabled) {
  const today = useToday();
  const path = usePaths().notebook();
  const latest = useRead(path, latestMonths(today), { enabled });
  const [turnedTo, turnTo] = useState(null);
  const next = latest.data?.months.find(({ period }) => period === addMonths(today, 1));
  const last =
    turnedTo ?? (next?.charges.some(({ kind }) => kind === 'dues') ? next.period : periodOf(today));

  const kept = latestMonths(today);
  const building = useBuilding();
  const { slots } = useFit(latest.data);
  const [first] = [addMonths(last, 1 - slots), cycleIn(building, last).period].sort();
  const isLatest = kept.first <= first && last <= kept.last;
  const other = useRead(
    path,
    { first: addMonths(last, 1 - MOST_COLUMNS), last },
    { enabled: enabled && !isLatest },
  );
  const { data: book, error, refetch } = isLatest ? latest : other;
  const year = yearOf(building, last);
  return { query: latest, book, error, refetch, slots, last, turnTo, year };
}

/** Each listed unit with its row. An archived unit shows in the months that billed it. */
export function linesOf(units, rows) {
  const byId = new Map(units.map((unit) => [unit.id, unit]));
  return rows
    .map((row) => ({ id: row.unitId, unit: byId.get(row.unitId), row }))
    .filter(
      ({ unit, row }) => unit && (isListed(unit) || row.states.some((state) => state !== 'none')),
    );
}

export function useLines(units, { rows }, search) {
  return useMemo(() => linesOf(units.filter(unitSearchFor(search)), rows), [units, rows, search]);
}

/** The page's `columns`, which end at the month `last`, and where the pages `before` and `after` end. */
export function useColumns(book, last) {
  const f = useFormat();
  const { cycles } = useBuilding();
  const { width, slots, isStacked, largestText } = useFit(book);
  const columns = useMemo(() => {
    function titleOf({ period, through, isEarlier }) {
      if (isEarlier) return f.t('notebook.earlier');
      const [from, to] = [period, through].map(f.shortMonth);
      return period === through ? from : `${from}\n${f.t('dues.until', { month: to })}`;
    }
    return notebookColumns(book, cycles, last, slots).map((column) => ({
      ...column,
      width,
      isStacked,
      largestText,
      title: titleOf(column),
    }));
  }, [book, cycles, last, width, slots, isStacked, largestText, f]);
  const { period, through } = columns.at(-1);
  const [before] = [columns[0].period, addMonths(period, -1)].sort();
  const end = through > last ? through : last;
  return { columns, before, after: addMonths(end, slots - 1) };
}
