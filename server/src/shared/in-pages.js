const PAGE = { order: ['date', 'seq'], limit: 5000 };

/** All of a table's dated rows that match, oldest first, a few thousand at a time. */
export async function* inPages(table, where) {
  for (let after, rows; (rows = await table.find(where, { ...PAGE, after })).length > 0;) {
    yield rows;
    after = PAGE.order.map((key) => rows.at(-1)[key]);
  }
}
