import {
  budgetNeed,
  feesUnder,
  isClosedOn,
  periodAway,
  plannedSpending,
  sumOf,
} from '@sullam/ledger';
import { uniq } from 'es-toolkit';
import { whereItIsTable } from '../../../entities/cash/print';
import { categoryOf } from '../../../entities/expense/categories';
import { owedFigures, repairsTable } from '../../../entities/report/print';
import { feeTitle, signedAmount } from '../../../entities/report/wording';
import { titleOf } from '../../../entities/unit/status';
import { readOf } from '../../../shared/api/reads';
import { attached, figures, paragraph, table } from '../../../shared/print/blocks';
import { amountColumn, amountColumns } from '../../../shared/print/columns';
import { signatures } from '../../../shared/print/signatures';
import { headlineFigures, partRow, periodLine } from './print';
import { termsOf } from './terms';

/** A budget in the shape of a report, to stand in a column beside one. */
const asReport = ({ planned, reserve, otherIncome, lines }) => ({
  income: Math.max(0, planned + reserve - otherIncome),
  otherIncome,
  expenses: planned,
  byCategory: lines.map((line) => ({ category: line.category, amount: line.planned })),
});

/** The year beside the one before and its budget, line by line. */
function accountsTable(f, building, report, before) {
  const shown = [
    [f.yearName(report.period), report],
    before && [f.yearName(before.period), before],
    report.budget && [f.t('budget.title'), asReport(report.budget)],
  ].filter(Boolean);
  const reports = shown.map(([, one]) => one);
  const cell = (amount) => (amount === undefined ? '' : signedAmount(f, amount));
  const balance = (sign, name) => [
    sign,
    f.t(`reports.term.${name}`),
    ...reports.map((one) => cell(one[name])),
  ];
  const categoriesIn = ({ byCategory }) =>
    byCategory.map(({ category, amount }) => ({ ...categoryOf(f, building, category), amount }));

  function rowsOf({ term, sign, title }, place) {
    const terms = reports.map((one) => termsOf(f, one)[place]);
    if (!terms.some(({ amount }) => amount)) return [];
    const parts = term === 'expenses' ? reports.map(categoriesIn) : terms.map((one) => one.parts);
    const amountsOf = (name) =>
      parts.map((own) => cell(own.find((part) => part.title === name)?.amount));
    return [
      [sign, title, ...terms.map(({ amount }) => cell(amount))],
      ...uniq(parts.flat().map((part) => part.title)).map((name) =>
        partRow(name, ...amountsOf(name)),
      ),
    ];
  }
  return table({
    title: f.t('meeting.accountsOf', { year: f.yearName(report.period) }),
    columns: [
      { title: '', width: 5, align: 'center' },
      { title: f.t('reports.amountIn', { symbol: f.symbol }), width: 35 },
      ...amountColumns(
        shown.map(([title]) => title),
        60,
      ),
    ],
    rows: [balance('', 'openingBalance'), ...termsOf(f, report).flatMap(rowsOf)],
    totals: [balance('=', 'closingBalance')],
  });
}

function unitsTable(f, units) {
  const names = ['opening', 'billed', 'paid', 'balance'];
  const cells = ([opening, billed, paid, balance]) => [
    f.balance(opening),
    signedAmount(f, billed),
    signedAmount(f, paid),
    f.balance(balance),
  ];
  return table({
    title: f.t('meeting.units'),
    columns: [
      { title: f.t('units.unit'), width: 30 },
      ...amountColumns(
        names.map((name) => f.t(`meeting.column.${name}`)),
        70,
      ),
    ],
    rows: units.map((unit) => [titleOf(f, unit), ...cells(names.map((name) => unit[name]))]),
    totals: [
      [f.t('meeting.net'), ...cells(names.map((name) => sumOf(units, (unit) => unit[name])))],
    ],
  });
}

/** What the fee comes to for each type of unit, since their owners vote on it too. */
function typeFees(f, types, amountPerUnit) {
  const fees = feesUnder(types, { amountPerUnit });
  const words = types.map(({ name }, i) => `${f.text(name)} ${f.money(fees[i].amount)}`);
  return attached(paragraph(f.t('meeting.byType', { fees: f.facts(...words) })));
}

function budgetBlocks(f, building, budget, types) {
  const { year, spending, reserve, otherIncome, fee, basis } = budget;
  if (plannedSpending(budget) === 0) return [];
  const rows = [
    ['', f.t('budget.spending'), f.amount(plannedSpending(budget))],
    ...Object.entries(spending)
      .sort(([, a], [, b]) => b - a)
      .map(([key, amount]) => partRow(categoryOf(f, building, key).title, f.amount(amount))),
    reserve > 0 && ['+', f.t('activity.field.reserve'), f.amount(reserve)],
    otherIncome > 0 && ['−', f.t('activity.field.otherIncome'), f.amount(otherIncome)],
  ];
  return [
    table({
      title: f.t('budget.for', { year: f.yearName(year) }),
      columns: [
        { title: '', width: 5, align: 'center' },
        { title: f.t('reports.details'), width: 65 },
        amountColumn(f, 30),
      ],
      rows: rows.filter(Boolean),
      totals: [['=', f.t('budget.need'), f.amount(Math.max(0, budgetNeed(budget)))]],
    }),
    fee && attached(figures([{ name: feeTitle(f, basis), value: f.money(fee), tone: 'blue' }])),
    fee && !basis.splitMode && types.length > 0 && typeFees(f, types, fee),
  ];
}

export const meetingDocument =
  (year, copy) =>
  async ({ f, building, paths, load }) => {
    const [report, before, meeting, nextBudget, unitTypes] = await Promise.all(
      [
        paths.reports(year),
        paths.reports(periodAway(year, -1)),
        paths.meetings(year),
        paths.budgets(periodAway(year, 1)),
        paths.unitTypes(),
      ].map((path) => load(readOf(path))),
    );
    const types = unitTypes.items.filter(({ unitIds }) => unitIds.length > 0);
    const collected = sumOf(meeting.repairs, (repair) => repair.collected);
    const state = isClosedOn(building, report.asOf) ? 'meeting.isClosed' : 'meeting.isOpen';
    return {
      title: f.t('meeting.title'),
      period: periodLine(f, building, year, copy),
      blocks: [
        headlineFigures(f, report),
        accountsTable(f, building, report, report.before && before),
        paragraph(f.t(state, { day: f.day(report.asOf) })),
        whereItIsTable(f, report, { ...copy, evenOne: true }),
        owedFigures(f, report, report.asOf),
        meeting.repairs.length > 0 && repairsTable(f, f.t('meeting.repairs'), meeting.repairs),
        collected > 0 &&
          collected !== report.repairIncome &&
          attached(paragraph(f.t('meeting.repairsHint', { amount: f.money(report.repairIncome) }))),
        copy.namesPeople && unitsTable(f, meeting.units),
        copy.namesPeople && paragraph(f.t('meeting.unitsHint')),
        ...budgetBlocks(f, building, nextBudget, types),
        signatures(
          ['treasurer', 'auditor', 'chair'].map((who) => [
            f.t(`meeting.signer.${who}`),
            f.t('meeting.signHere'),
          ]),
        ),
      ],
    };
  };
