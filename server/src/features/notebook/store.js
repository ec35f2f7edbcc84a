export const notebookStore = (db) => ({
  /** In one pass: a bit for each month that each unit was billed, and each month's net charges. */
  async billedInYear(buildingId, first, last) {
    const rows = await db.rows(
      `SELECT unit_id, period, kind, name, sum(amount - waived) AS amount,
              bit_or(1 << (right(period, 2)::int - 1)) AS months
       FROM charges WHERE building_id = $1 AND period BETWEEN $2 AND $3 AND void_reason IS NULL
       GROUP BY GROUPING SETS ((unit_id), (period, kind, name))`,
      [buildingId, first, last],
    );
    return {
      byUnit: new Map(rows.map((row) => [row.unitId, row.months])),
      byPeriod: rows
        .filter((row) => row.period)
        .map(({ period, kind, name, amount }) => ({ period, kind, name, amount })),
    };
  },
});
