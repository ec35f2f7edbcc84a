export const buildingStore = (db) => ({
  /** The earliest day of any entry that counts, or may come to. */
  async firstEntryDay(buildingId) {
    const { day } = await db.row(
      `SELECT least(
         (SELECT min(due_date) FROM charges WHERE building_id = $1 AND void_reason IS NULL),
         (SELECT min(date) FROM payments WHERE building_id = $1 AND status IN ('confirmed', 'pending')),
         (SELECT min(date) FROM refunds WHERE building_id = $1 AND void_reason IS NULL),
         (SELECT min(date) FROM expenses WHERE building_id = $1 AND void_reason IS NULL),
         (SELECT min(date) FROM cash_transfers WHERE building_id = $1 AND void_reason IS NULL),
         (SELECT min(date) FROM incomes WHERE building_id = $1 AND void_reason IS NULL)) AS day`,
      [buildingId],
    );
    return day;
  },
});
