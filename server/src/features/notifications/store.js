export const notificationStore = (db) => ({
  /** The members who hold one of these units, or have one of these roles. */
  recipients: (buildingId, unitIds, roles) =>
    db.rows(
      `SELECT m.user_id, m.role, m.unit_ids, m.move_ins, m.households, u.muted_topics, u.email, u.locale
       FROM memberships m JOIN users u ON u.id = m.user_id
       WHERE m.building_id = $1 AND (m.unit_ids && $2 OR m.role = ANY($3))`,
      [buildingId, unitIds, roles],
    ),

  /** Numbers each user's rows on from their last. Inboxes are locked in one order. */
  addNotifications: (buildingId, createdAt, rows) =>
    db.rows(
      `WITH new AS (
         SELECT *, row_number() OVER (PARTITION BY "userId" ORDER BY ordinality DESC) - 1 AS back
         FROM ROWS FROM (json_to_recordset($3) AS (id uuid, "userId" uuid, kind text, details json))
           WITH ORDINALITY
       ), numbered AS (
         INSERT INTO inboxes SELECT "userId", count(*) FROM new GROUP BY 1 ORDER BY 1
         ON CONFLICT (user_id) DO UPDATE SET last_seq = inboxes.last_seq + excluded.last_seq
         RETURNING *
       )
       INSERT INTO notifications (id, user_id, seq, building_id, kind, details, created_at, read)
       SELECT id, user_id, last_seq - back, $1, kind, details, $2, false
       FROM new JOIN numbered ON user_id = "userId"`,
      [buildingId, createdAt, JSON.stringify(rows)],
    ),

  /** A row while the session lasts, with the building's revision while its user is a member. */
  watchedBy: (tokenHash, buildingId) =>
    db.row(
      `SELECT (SELECT revision FROM buildings b JOIN memberships m ON m.building_id = b.id
               WHERE b.id = $2 AND m.user_id = s.user_id)
       FROM sessions s WHERE token_hash = $1`,
      [tokenHash, buildingId],
    ),
});
