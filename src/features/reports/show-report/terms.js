import { periodOf } from '@sullam/ledger';

export const SERIES = [
  { name: 'moneyIn', tone: 'green', of: (terms) => terms.income + terms.otherIncome },
  { name: 'moneyOut', tone: 'orange', of: (terms) => terms.expenses + terms.refunds },
];

export const isQuiet = (report) => SERIES.every(({ of }) => of(report) === 0);

/** A year's months from when the books began, up to the report's day. */
export const monthsInBooks = ({ byMonth, beganOn = '', asOf }) =>
  byMonth.filter(({ period }) => period >= periodOf(beganOn) && period <= asOf);

/** The terms between a period's opening and its closing, each with the sign that it counts by. */
const SIGNS = { income: '+', otherIncome: '+', expenses: '−', refunds: '−' };

/**
 * The terms that this reader is shown, each `{ term, sign, title, amount, parts }`. Hidden other
 * income is inside `income`, which then is not only the units'.
 */
export function termsOf(f, report) {
  const { income, hidesOtherIncome, repairIncome = null, bySource = [] } = report;
  const named = (term, amount) => ({ term, amount, title: f.t(`reports.term.${term}`) });
  const parts = {
    income:
      repairIncome === null
        ? []
        : [named('dues', income - repairIncome), named('repairs', repairIncome)],
    otherIncome: bySource.map((one) => ({
      ...one,
      term: 'otherIncome',
      title: f.text(one.source),
    })),
  };
  return Object.entries(SIGNS)
    .filter(([term]) => !(hidesOtherIncome && term === 'otherIncome'))
    .map(([term, sign]) => ({
      ...named(term, report[term]),
      ...(term === 'income' && hidesOtherIncome && { title: f.t('reports.moneyIn') }),
      sign,
      parts: (parts[term] ?? []).filter(({ amount }) => amount > 0),
    }));
}

/** Whether a term's entries are this viewer's to list. */
export const mayList = ({ can }, term) =>
  can(['expenses', 'otherIncome'].includes(term) ? 'seeExpenses' : 'readBooks');
