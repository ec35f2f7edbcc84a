export const authStore = (db) => ({
  /** One round trip, since every request pays for it. */
  async callerOf(tokenHash, buildingId) {
    const row = await db.row(
      `SELECT b.*, s.expires_at, s.user_id,
              u.display_name, m.id AS membership_id, m.role, m.unit_ids, m.move_ins, m.households,
              m.cash_account_id
       FROM sessions s
       JOIN users u ON u.id = s.user_id
       LEFT JOIN memberships m ON m.user_id = s.user_id AND m.building_id = $2
       LEFT JOIN buildings b ON b.id = m.building_id AND b.id = $2 AND b.closed_at IS NULL
       WHERE s.token_hash = $1`,
      [tokenHash, buildingId],
    );
    if (!row) return null;
    const {
      expiresAt,
      userId,
      displayName,
      membershipId,
      role,
      unitIds,
      moveIns,
      households,
      cashAccountId,
      ...building
    } = row;
    const caller = { expiresAt, user: { id: userId, displayName } };
    if (!building.id) return caller;
    return {
      ...caller,
      building,
      membership: { id: membershipId, role, unitIds, moveIns, households, cashAccountId },
    };
  },

  countHit: (key, now, resetsAt) =>
    db.row(
      `INSERT INTO rate_limits AS r (key, hits, resets_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN r.resets_at > $2 THEN r.hits + 1 ELSE 1 END,
         resets_at = CASE WHEN r.resets_at > $2 THEN r.resets_at ELSE $3 END
       RETURNING hits, resets_at`,
      [key, now, resetsAt],
    ),

  uncountHit: (key) =>
    db.rows('UPDATE rate_limits SET hits = hits - 1 WHERE key = $1 AND hits > 0', [key]),
});
