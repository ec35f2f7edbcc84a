import { FIRST_DAY, addMonths, periodOf } from '@sullam/ledger';

const CHARGE =
  'id, seq, unit_id, kind, source_id, name, period, months, due_date, amount, waived, covered, owners_pay';

export const unitBookStore = (db) => ({
  /**
   * These units' live rows that are not settled, and their charges of this month on, or from the
   * last month that had one due from the occupant. That is the same few rows after ten years as after one.
   */
  async currentRows(buildingId, unitIds, today) {
    const [charges, payments, refunds] = await Promise.all([
      // With no statistics yet any index may be chosen, so each part names its building or its order.
      db.rows(
        `SELECT ${CHARGE} FROM charges
         WHERE building_id = $1 AND unit_id = ANY($2) AND void_reason IS NULL AND covered <> amount - waived
         UNION
         SELECT ${CHARGE} FROM unnest($2::uuid[]) unit, LATERAL (
           SELECT * FROM charges WHERE building_id = $1 AND unit_id = unit AND void_reason IS NULL
           AND later_month(period, due_date) >= least($4, to_char(coalesce((
             SELECT due_date FROM charges
             WHERE unit_id = unit AND due_date <= $3 AND void_reason IS NULL AND kind <> 'collection' AND NOT owners_pay
             ORDER BY due_date DESC, seq DESC LIMIT 1), '${FIRST_DAY}'), 'YYYY-MM'))
           OFFSET 0) recent
         UNION
         SELECT ${CHARGE} FROM charges
         WHERE building_id = $1 AND unit_id = ANY($2) AND months > 1 AND period >= $5 AND void_reason IS NULL`,
        [buildingId, unitIds, today, periodOf(today), addMonths(today, -11)],
      ),
      db.rows(
        `SELECT id, seq, unit_id, household_id, date, amount, status, used FROM payments
         WHERE unit_id = ANY($1) AND status IN ('pending', 'confirmed') AND used <> amount`,
        [unitIds],
      ),
      db.rows(
        'SELECT * FROM refunds WHERE unit_id = ANY($1) AND void_reason IS NULL AND covered <> amount',
        [unitIds],
      ),
    ]);
    return { charges, payments, refunds };
  },
});
