export const restoreStore = (db) => ({
  isRestoredCopy: async () =>
    Boolean(await db.row('SELECT 1 FROM installation WHERE home <> present_home()')),

  /** Records where the database lives now, and says whether that is news. */
  settleIn: async () =>
    Boolean(
      await db.row(
        'UPDATE installation SET home = present_home() WHERE home <> present_home() RETURNING 1',
      ),
    ),

  moveInboxesTo: (seq) =>
    db.rows(
      `INSERT INTO inboxes SELECT id, $1 FROM users ORDER BY id
       ON CONFLICT (user_id) DO UPDATE SET last_seq = greatest(inboxes.last_seq, excluded.last_seq)`,
      [seq],
    ),
});
