import { notebookCell, periodOf, spanIn } from '@sullam/ledger';
import { chunk, range } from 'es-toolkit';
import { periodName } from '../../../entities/report/wording';
import { readOf } from '../../../shared/api/reads';
import { paragraph, table } from '../../../shared/print/blocks';
import { tick } from '../../../shared/print/drawings';
import { linesOf } from './hooks';
import { earlierTotal } from './margins';

const LABEL_WIDTH = 17;
const LONGEST_IN_TWELVE = 9;

function cellOf(f, { state, left }) {
  const marks = {
    paid: { html: tick(1), tone: 'green' },
    ahead: { html: tick(2), tone: 'blue' },
    waived: { text: f.t('notebook.state.waived'), tone: 'grey' },
    none: '',
  };
  if (state in marks) return marks[state];
  const text = left > 0 ? f.amount(left) : '—';
  if (state === 'pending') return { text: `${text}*`, tone: 'orange' };
  return state === 'notDue'
    ? { text: `(${text})`, tone: 'grey' }
    : { text, tone: state === 'owed' ? 'red' : 'orange' };
}

function gridOf(f, lines, { months, rows }, shown) {
  const figure = (title) => ({
    title,
    width: (100 - LABEL_WIDTH) / (shown.length + 1),
    align: 'center',
  });
  const totals = shown.map((month) => months[month]);
  const before = shown[0] - 1;
  return table({
    dense: true,
    columns: [
      { title: f.t('units.unit'), width: LABEL_WIDTH },
      figure(f.t('notebook.earlier')),
      ...totals.map(({ period }) => figure(f.shortMonth(period))),
    ],
    rows: lines.map(({ unit, row }) => [
      f.facts(f.label(unit.label), f.text(unit.ownerName)),
      cellOf(f, notebookCell({ unit, row }, { index: before, isEarlier: true })),
      ...shown.map((index) =>
        cellOf(f, notebookCell({ unit, row }, { index, period: months[index].period })),
      ),
    ]),
    totals: [
      [f.t('dues.collected'), '', ...totals.map(({ collected }) => f.amount(collected))],
      [
        f.t('notebook.state.owed'),
        f.amount(earlierTotal(rows, before)),
        ...totals.map(({ collected, expected }) => f.amount(expected - collected)),
      ],
    ],
  });
}

/** For the lobby or the group: each month's totals, and no unit. */
function totalsOf(f, { months, rows }) {
  const figure = (title) => ({ title, width: 30, align: 'end' });
  const earlier = earlierTotal(rows);
  const billed = months.filter(({ expected }) => expected > 0);
  return table({
    columns: [
      { title: f.t('common.month'), width: 40 },
      figure(f.t('dues.collected')),
      figure(f.t('notebook.state.owed')),
    ],
    rows: [
      ...(earlier > 0 ? [[f.t('notebook.earlier'), '', f.money(earlier)]] : []),
      ...billed.map(({ period, collected, expected }) => [
        f.month(period),
        f.money(collected),
        f.money(expected - collected),
      ]),
    ],
    empty: f.t('ledger.noneInRange'),
  });
}

/** The year's grid on landscape pages: in two halves, if its figures are too long for twelve. */
export const notebookDocument =
  (year, namesUnits) =>
  async ({ f, building, paths, load }) => {
    const [first, last] = spanIn(building, year).map(periodOf);
    const [{ items }, notebook] = await Promise.all([
      load(readOf(paths.units())),
      load(readOf(paths.notebook(), { first, last })),
    ]);
    const head = { title: f.t('notebook.title'), period: periodName(f, year) };
    if (!namesUnits) return { ...head, blocks: [totalsOf(f, notebook)] };
    const largest = [
      earlierTotal(notebook.rows),
      ...notebook.months.map(({ expected }) => expected),
    ];
    const fitsWhole = largest.every((amount) => f.amount(amount).length <= LONGEST_IN_TWELVE);
    const grids = chunk(range(12), fitsWhole ? 12 : 6).map((shown) =>
      gridOf(f, linesOf(items, notebook.rows), notebook, shown),
    );
    return {
      ...head,
      landscape: true,
      blocks: [...grids, paragraph(f.t('notebook.printedKey'))],
    };
  };
