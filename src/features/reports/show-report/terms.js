/** The lines from a period's opening to its closing, each with the sign that it counts by. */
export const TERMS = [
  { name: 'openingBalance', icon: 'flag-outline', tone: 'grey' },
  { name: 'income', icon: 'plus', tone: 'green', sign: '+' },
  { name: 'otherIncome', icon: 'plus', tone: 'green', sign: '+' },
  { name: 'expenses', icon: 'minus', tone: 'orange', sign: '−' },
  { name: 'refunds', icon: 'minus', tone: 'orange', sign: '−' },
];

export const SERIES = [
  { name: 'moneyIn', tone: 'green', of: (terms) => terms.income + terms.otherIncome },
  { name: 'moneyOut', tone: 'orange', of: (terms) => terms.expenses + terms.refunds },
];

export const isYear = (period) => period.length === 4;
