import { viewerOf } from '@sullam/ledger';
import { categoryLook } from '../../../entities/expense/categories';
import { bookParams } from '../../../entities/expense/hooks';
import { pagesOf, readOf } from '../../../shared/api/reads';
import { figures, table } from '../../../shared/print/blocks';
import { bar, columnChart } from '../../../shared/print/drawings';
import { SERIES, TERMS, isYear } from './terms';

// A row is never cut, so a note that could outgrow a page runs on in rows of its own.
const NOTE_PARTS = /[^]{1,400}(?:\s|$)|[^]{1,400}/gu;

const amountColumn = (f, width) => ({
  title: f.t('reports.amountIn', { symbol: f.symbol }),
  width,
  align: 'end',
});

function fundBlocks(f, report) {
  const { t } = f;
  const balance = (name, tone) => ({
    name: t(`reports.term.${name}`),
    value: f.money(report[name]),
    tone,
  });
  const series = SERIES.map(({ name, tone, of }) => ({
    name: t(`reports.${name}`),
    value: f.money(of(report)),
    tone,
  }));
  const months = report.byMonth.map((month) => ({
    name: f.shortMonth(month.period),
    values: SERIES.map(({ of }) => of(month)),
  }));
  return [
    figures([balance('openingBalance', 'grey'), ...series, balance('closingBalance', 'blue')]),
    table({
      title: t('reports.fund'),
      columns: [{ width: 5, align: 'center' }, { width: 60 }, { width: 35, align: 'end' }],
      rows: TERMS.map(({ name, sign = '' }) => [
        sign,
        t(`reports.term.${name}`),
        f.money(report[name]),
      ]),
      totals: [['=', t('reports.term.closingBalance'), f.money(report.closingBalance)]],
    }),
    isYear(report.period) && columnChart({ title: t('reports.byMonth'), series, groups: months }),
  ];
}

function categoryTable(f, { byCategory, expenses }) {
  return table({
    title: f.t('reports.byCategory'),
    columns: [
      { title: f.t('activity.field.category'), width: 22 },
      { title: '', width: 54 },
      amountColumn(f, 24),
    ],
    rows: byCategory.map(({ category, amount }) => [
      f.t(`expenses.category.${category}`),
      { html: bar(amount, byCategory[0].amount, categoryLook(category).tone) },
      f.amount(amount),
    ]),
    totals: [[f.t('common.total'), '', f.amount(expenses)]],
  });
}

function monthTable(f, report) {
  const terms = TERMS.filter(({ sign }) => sign).map(({ name }) => name);
  const row = (title, sums) => [title, ...terms.map((name) => f.amount(sums[name]))];
  return table({
    title: f.t('reports.eachMonth'),
    columns: [
      { title: f.t('common.month'), width: 16 },
      ...terms.map((name) => ({ title: f.t(`reports.term.${name}`), width: 21, align: 'end' })),
    ],
    rows: report.byMonth
      .filter(({ period }) => period <= report.asOf)
      .map((month) => row(f.monthName(month.period), month)),
    totals: [row(f.t('common.total'), report)],
  });
}

function expenseTable(f, { pages }, total) {
  const { t } = f;
  const expenses = pages
    .flatMap(({ items }) => items)
    .filter(({ voidReason }) => !voidReason)
    .reverse();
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
        t(`expenses.category.${category}`),
        f.facts(f.text(vendor), start),
        f.amount(amount),
      ];
      return [first, ...rest.map((part) => ['', '', part, ''])];
    }),
    totals: [[t('common.total'), '', '', f.amount(total)]],
  });
}

function arrearsBlocks(f, { arrears, totalArrears, totalCredit, asOf }, byUnit) {
  const { t } = f;
  const title = t('reports.arrearsOn', { day: f.day(asOf) });
  return [
    totalArrears !== null &&
      figures([
        { name: title, value: f.money(totalArrears), tone: 'red' },
        { name: t('home.credit'), value: f.money(totalCredit), tone: 'blue' },
      ]),
    byUnit &&
      table({
        title: t('reports.byUnit'),
        empty: t('reports.noArrears'),
        columns: [
          { title: t('units.unit'), width: 24 },
          { title: t('units.column.ownerName'), width: 52 },
          amountColumn(f, 24),
        ],
        rows: arrears.map(({ label, ownerName, amount }) => [
          f.unit(label),
          f.text(ownerName),
          f.amount(amount),
        ]),
        totals: [[t('common.total'), '', f.amount(totalArrears)]],
      }),
  ];
}

/** `copy` is `treasurer`, with each unit's arrears, or `building`, with totals only. */
export const reportDocument =
  (period, copy) =>
  async ({ f, building, paths, load }) => {
    const listsExpenses = !isYear(period) && viewerOf(building, building).can('seeExpenses');
    const [report, book] = await Promise.all([
      load(readOf(paths.reports(period))),
      listsExpenses && load(pagesOf(paths.expenses(), bookParams(period))),
    ]);
    return {
      title: f.t(isYear(period) ? 'reports.yearly' : 'reports.monthly'),
      period: f.facts(
        isYear(period) ? f.digits(period) : f.month(period),
        copy === 'treasurer' && f.t('reports.copy.treasurer'),
      ),
      blocks: [
        ...fundBlocks(f, report),
        report.byCategory.length > 0 && categoryTable(f, report),
        isYear(period) ? monthTable(f, report) : book && expenseTable(f, book, report.expenses),
        ...arrearsBlocks(f, report, copy === 'treasurer'),
      ],
    };
  };
