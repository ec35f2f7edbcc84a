import { LAST_DAY } from '@sullam/ledger';

const IN_SCOPE = 'unit_id = $1 AND (date >= $2 OR recorded_by = $3)';
const NEWEST = [LAST_DAY, Number.MAX_SAFE_INTEGER];

export const unitLedgerStore = (db) => ({
  unitEntries: ({ unitId, from, recordedBy }, { after = NEWEST, limit = null }) =>
    db.rows(
      `SELECT id, seq, type, date, amount, effect, kind, period, name, waived, status, receipt_no,
              reason, void_reason
       FROM unit_entries WHERE ${IN_SCOPE} AND (date, seq) < ($4, $5)
       ORDER BY date DESC, seq DESC LIMIT $6`,
      [unitId, from, recordedBy, ...after, limit],
    ),

  async effectSince({ unitId, from, recordedBy }, cursor) {
    const { effect } = await db.row(
      `SELECT coalesce(sum(effect), 0) AS effect FROM unit_entries
       WHERE ${IN_SCOPE} AND (date, seq) >= ($4, $5)`,
      [unitId, from, recordedBy, ...cursor],
    );
    return effect;
  },
});
