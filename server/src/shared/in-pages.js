const limit = 1000;

/** All of a table's dated rows that match, oldest first, a thousand at a time. */
export async function* inPages(table, where, { order = ['date', 'seq'], fields } = {}) {
  for (
    let after, rows;
    (rows = await table.find(where, { fields, order, limit, after })).length > 0;
  ) {
    yield rows;
    after = order.map((key) => rows.at(-1)[key]);
  }
}
