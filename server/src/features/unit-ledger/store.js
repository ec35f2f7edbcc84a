import { LAST_DAY } from '@sullam/ledger';

const IS_SEEN = '(date >= $2 OR recorded_by IS NOT DISTINCT FROM $3)';
const NEWEST = [LAST_DAY, Number.MAX_SAFE_INTEGER];

export const unitLedgerStore = (db) => ({
  /** The unit's entries that a member sees, newest first, from after a cursor. */
  ledgerPage: ({ unitId, from, recordedBy }, { after = NEWEST, limit = null }) =>
    db.rows(
      `SELECT id, seq, type, date, amount, effect, kind, period, name, waived, status, receipt_no,
              reason, void_reason, early
       FROM unit_entries WHERE unit_id = $1 AND ${IS_SEEN} AND (date, seq) < ($4, $5)
       ORDER BY date DESC, seq DESC LIMIT $6`,
      [unitId, from, recordedBy, ...after, limit],
    ),

  /** The effect of all its entries, but for those on the pages before that cursor. */
  async effectUpTo({ unitId, from, recordedBy }, after = NEWEST) {
    const { effect } = await db.row(
      `SELECT coalesce(sum(effect), 0) AS effect FROM unit_entries
       WHERE unit_id = $1 AND NOT (${IS_SEEN} AND (date, seq) >= ($4, $5))`,
      [unitId, from, recordedBy, ...after],
    );
    return effect;
  },
});
