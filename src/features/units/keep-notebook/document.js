import { readOf } from '../../../shared/api/reads';
import { paragraph, table } from '../../../shared/print/blocks';
import { tick } from '../../../shared/print/drawings';
import { linesOf } from './hooks';
import { earlierTotal } from './margins';

function cellOf(f, state, left) {
  const marks = {
    paid: { html: tick(1), tone: 'green' },
    ahead: { html: tick(2), tone: 'blue' },
    none: '',
  };
  if (state in marks) return marks[state];
  return state === 'notDue'
    ? { text: `(${f.amount(left)})`, tone: 'grey' }
    : { text: f.amount(left), tone: state === 'owed' ? 'red' : 'orange' };
}

/** The year's grid on landscape pages. */
export const notebookDocument =
  (year) =>
  async ({ f, paths, load }) => {
    const [{ items }, { months, rows }] = await Promise.all([
      load(readOf(paths.units())),
      load(readOf(paths.notebook(year))),
    ]);
    const figure = (title) => ({ title, width: 6.4, align: 'center' });
    const grid = table({
      dense: true,
      columns: [
        { title: f.t('units.unit'), width: 16.8 },
        figure(f.t('notebook.earlier')),
        ...months.map(({ period }) => figure(f.shortMonth(period))),
      ],
      rows: linesOf(items, rows).map(({ unit, row }) => [
        f.facts(f.label(unit.label), f.text(unit.ownerName)),
        cellOf(f, row.earlier > 0 ? 'owed' : 'none', row.earlier),
        ...row.states.map((state, month) => cellOf(f, state, row.left[month])),
      ]),
      totals: [
        [f.t('dues.collected'), '', ...months.map(({ collected }) => f.amount(collected))],
        [
          f.t('notebook.state.owed'),
          f.amount(earlierTotal(rows)),
          ...months.map(({ collected, expected }) => f.amount(expected - collected)),
        ],
      ],
    });
    return {
      title: f.t('notebook.title'),
      period: f.digits(year),
      landscape: true,
      blocks: [grid, paragraph(f.t('notebook.printedKey'))],
    };
  };
