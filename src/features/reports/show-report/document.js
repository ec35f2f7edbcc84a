import { viewerOf } from '@sullam/ledger';
import { whereItIsTable } from '../../../entities/cash/print';
import { categoryOf } from '../../../entities/expense/categories';
import { bookParams } from '../../../entities/expense/hooks';
import { amountColumn, expenseTable } from '../../../entities/expense/print';
import { pagesOf, readOf } from '../../../shared/api/reads';
import { figures, table } from '../../../shared/print/blocks';
import { bar, columnChart } from '../../../shared/print/drawings';
import { SERIES, TERMS, isYear } from './terms';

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

function categoryTable(f, building, { byCategory, expenses }) {
  return table({
    title: f.t('reports.byCategory'),
    columns: [
      { title: f.t('activity.field.category'), width: 22 },
      { title: '', width: 54 },
      amountColumn(f, 24),
    ],
    rows: byCategory.map(({ category, amount }) => [
      categoryOf(f, building, category).title,
      { html: bar(amount, byCategory[0].amount, categoryOf(f, building, category).tone) },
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
        whereItIsTable(f, report, { namesPeople: copy === 'treasurer' }),
        report.byCategory.length > 0 && categoryTable(f, building, report),
        isYear(period)
          ? monthTable(f, report)
          : book &&
            expenseTable(
              f,
              building,
              book.pages.flatMap(({ items }) => items),
              report.expenses,
            ),
        ...arrearsBlocks(f, report, copy === 'treasurer'),
      ],
    };
  };
