const toCharge = ([dueDate, period, kind, name, amount, waived]) => ({
  dueDate,
  period,
  kind,
  name,
  amount,
  waived,
});

export const unitStore = (db) => ({
  /** Each unit's sums, and its live charges by due date, then by creation. */
  async unitHistories(unitIds) {
    const rows = await db.rows(
      `SELECT u.id, u.label, u.owner_name, u.opening_balance, p.paid, p.pending,
         (SELECT coalesce(sum(amount), 0) FROM refunds
          WHERE unit_id = u.id AND void_reason IS NULL) AS refunded,
         (SELECT json_agg(json_build_array(due_date, period, kind, name, amount, waived)
                          ORDER BY due_date, seq)
          FROM charges WHERE unit_id = u.id AND void_reason IS NULL) AS charges
       FROM units u, LATERAL (
         SELECT coalesce(sum(amount) FILTER (WHERE status = 'confirmed'), 0) AS paid,
                coalesce(sum(amount) FILTER (WHERE status = 'pending'), 0) AS pending
         FROM payments WHERE unit_id = u.id) p
       WHERE u.id = ANY($1) ORDER BY u.position`,
      [unitIds],
    );
    return rows.map((row) => ({ ...row, charges: (row.charges ?? []).map(toCharge) }));
  },

  /** A JSON array of each unit's details and kept standing. Both are stored as JSON, and not parsed. */
  async unitsAsJson(buildingId) {
    const rows = await db.rows(
      'SELECT details, standing::text FROM units WHERE building_id = $1 ORDER BY position',
      [buildingId],
    );
    return `[${rows.map(({ details, standing }) => `${details.slice(0, -1)},${standing.slice(1)}`)}]`;
  },

  saveAccounts: (units) =>
    db.rows(
      `UPDATE units SET account = kept.account, standing = kept.standing, figures = kept.figures
       FROM unnest($1::uuid[], $2::json[], $3::json[], $4::json[]) AS kept(id, account, standing, figures)
       WHERE units.id = kept.id`,
      ['id', 'account', 'standing', 'figures'].map((name) => units.map((unit) => unit[name])),
    ),
});
