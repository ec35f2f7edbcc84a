import { table } from '../../shared/print/blocks';
import { amountColumn } from '../../shared/print/columns';
import { categoryOf } from './categories';

// A row is never cut, so a note that could outgrow a page runs on in rows of its own.
const NOTE_PARTS = /[^]{1,400}(?:\s|$)|[^]{1,400}/gu;

/** The live ones of these `rows`, which come newest first. */
export function expenseTable(f, building, rows, total) {
  const { t } = f;
  const expenses = rows.filter(({ voidReason }) => !voidReason).reverse();
  return table({
    title: t('reports.everyExpense'),
    empty: t('reports.noExpenses'),
    columns: [
      { title: t('common.date'), width: 18 },
      { title: t('activity.field.category'), width: 16 },
      { title: t('reports.details'), width: 46 },
      amountColumn(f, 20),
    ],
    rows: expenses.flatMap(({ date, category, vendor, note, amount }) => {
      const [start, ...rest] = (note?.match(NOTE_PARTS) ?? []).map(f.text);
      const first = [
        f.date(date, 'd MMMM'),
        categoryOf(f, building, category).title,
        f.facts(f.text(vendor), start),
        f.amount(amount),
      ];
      return [first, ...rest.map((part) => ['', '', part, ''])];
    }),
    totals: [[t('common.total'), '', '', f.amount(total)]],
  });
}
