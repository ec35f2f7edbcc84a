/** For a sum that is worked down the page: a sign, what it is, and its amount. */
export const SUM_COLUMNS = [
  { width: 5, align: 'center' },
  { width: 60 },
  { width: 35, align: 'end' },
];

export const amountColumn = (f, width) => ({
  title: f.t('reports.amountIn', { symbol: f.symbol }),
  width,
  align: 'end',
});

/** Columns of amounts that share a width, from their titles. */
export const amountColumns = (titles, width) =>
  titles.map((title) => ({ title, width: width / titles.length, align: 'end' }));
