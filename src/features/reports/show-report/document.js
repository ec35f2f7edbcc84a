import { isYear, viewerOf } from '@sullam/ledger';
import { whereItIsTable } from '../../../entities/cash/print';
import { categoryOf } from '../../../entities/expense/categories';
import { bookParams } from '../../../entities/expense/hooks';
import { expenseTable } from '../../../entities/expense/print';
import { owedFigures } from '../../../entities/report/print';
import { allItems, pagesOf, readOf } from '../../../shared/api/reads';
import { table } from '../../../shared/print/blocks';
import { SUM_COLUMNS, amountColumn, amountColumns } from '../../../shared/print/columns';
import { bar, columnChart } from '../../../shared/print/drawings';
import { headlineFigures, partRow, periodLine } from './print';
import { SERIES, monthsInBooks, termsOf } from './terms';

const fundTable = (f, report) =>
  table({
    title: f.t('reports.fund'),
    columns: SUM_COLUMNS,
    rows: [
      ['', f.t('reports.term.openingBalance'), f.money(report.openingBalance)],
      ...termsOf(f, report).flatMap(({ sign, title, amount, parts }) => [
        [sign, title, f.money(amount)],
        ...parts
          .filter((part) => part.term !== 'dues' || part.amount < amount)
          .map((part) => partRow(part.title, f.money(part.amount))),
      ]),
    ],
    totals: [['=', f.t('reports.term.closingBalance'), f.money(report.closingBalance)]],
  });

function categoryTable(f, building, { byCategory, expenses }) {
  return table({
    title: f.t('reports.byCategory'),
    columns: [
      { title: f.t('activity.field.category'), width: 22 },
      { title: '', width: 54 },
      amountColumn(f, 24),
    ],
    rows: byCategory.map(({ category, amount }) => {
      const { title, tone } = categoryOf(f, building, category);
      return [title, { html: bar(amount, byCategory[0].amount, tone) }, f.amount(amount)];
    }),
    totals: [[f.t('common.total'), '', f.amount(expenses)]],
  });
}

function monthBlocks(f, report) {
  const months = monthsInBooks(report);
  const terms = termsOf(f, report);
  const row = (title, sums) => [title, ...terms.map(({ term }) => f.amount(sums[term]))];
  return [
    columnChart({
      title: f.t('reports.byMonth'),
      series: SERIES.map(({ name, tone }) => ({ name: f.t(`reports.${name}`), tone })),
      groups: months.map((month) => ({
        name: f.shortMonth(month.period),
        values: SERIES.map(({ of }) => of(month)),
      })),
    }),
    table({
      title: f.t('reports.eachMonth'),
      columns: [
        { title: f.t('common.month'), width: 16 },
        ...amountColumns(
          terms.map(({ title }) => title),
          84,
        ),
      ],
      rows: months.map((month) => row(f.monthName(month.period), month)),
      totals: [row(f.t('common.total'), report)],
    }),
  ];
}

const paymentTable = (f, payments, total) =>
  table({
    title: f.t('reports.everyPayment'),
    empty: f.t('reports.noPayments'),
    columns: [
      { title: f.t('common.date'), width: 18 },
      { title: f.t('receipts.number'), width: 18 },
      { title: f.t('units.unit'), width: 44 },
      amountColumn(f, 20),
    ],
    rows: [...payments]
      .reverse()
      .map(({ date, receiptNo, label, name, amount }) => [
        f.date(date, 'd MMMM'),
        f.code(receiptNo),
        f.facts(f.unit(label), f.text(name)),
        f.amount(amount),
      ]),
    totals: [[f.t('common.total'), '', '', f.amount(total)]],
  });

const arrearsTable = (f, { arrears, totalArrears }) =>
  table({
    title: f.t('reports.byUnit'),
    empty: f.t('reports.noArrears'),
    columns: [
      { title: f.t('units.unit'), width: 24 },
      { title: f.t('units.column.ownerName'), width: 52 },
      amountColumn(f, 24),
    ],
    rows: arrears.map(({ label, ownerName, amount }) => [
      f.unit(label),
      f.text(ownerName),
      f.amount(amount),
    ]),
    totals: [[f.t('common.total'), '', f.amount(totalArrears)]],
  });

/** A `copy` that `namesPeople` has each unit's arrears and a month's payments. Any other has totals only. */
export const reportDocument =
  (period, copy) =>
  async ({ f, building, paths, load }) => {
    const listsEntries = !isYear(period) && viewerOf(building, building).can('seeExpenses');
    const all = async (...read) => allItems(await load(pagesOf(...read)));
    const [report, expenses, payments] = await Promise.all([
      load(readOf(paths.reports(period))),
      listsEntries && all(paths.expenses(), bookParams(period)),
      listsEntries &&
        copy.namesPeople &&
        all(paths.reports(period, 'entries'), { term: 'income', limit: 200 }),
    ]);
    return {
      title: f.t(isYear(period) ? 'reports.yearly' : 'reports.monthly'),
      period: periodLine(f, building, period, copy),
      blocks: [
        headlineFigures(f, report),
        fundTable(f, report),
        whereItIsTable(f, report, copy),
        report.byCategory.length > 0 && categoryTable(f, building, report),
        ...(isYear(period) ? monthBlocks(f, report) : []),
        payments && paymentTable(f, payments, report.income),
        expenses && expenseTable(f, building, expenses, report.expenses),
        report.totalArrears !== null && owedFigures(f, report, report.asOf),
        copy.namesPeople && arrearsTable(f, report),
      ],
    };
  };
