-- Which money covers which debt. No payment means the opening credit; no charge and no refund means
-- the opening debt. A negative row undoes part of an earlier one from its own day on.
CREATE TABLE coverage (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint PRIMARY KEY DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  payment_id uuid,
  charge_id uuid,
  refund_id uuid,
  amount bigint NOT NULL CHECK (amount <> 0),
  day date NOT NULL,
  -- The due date of an instalment that was covered before it.
  early_until date,
  FOREIGN KEY (unit_id, building_id) REFERENCES units (id, building_id) ON DELETE CASCADE
);
CREATE INDEX ON coverage (unit_id);
CREATE INDEX ON coverage (charge_id);
CREATE INDEX ON coverage (building_id, day) WHERE day < early_until;

-- Kept totals: each is the sum of its coverage rows.
ALTER TABLE charges ADD covered bigint NOT NULL DEFAULT 0;
ALTER TABLE refunds ADD covered bigint NOT NULL DEFAULT 0;
ALTER TABLE payments ADD used bigint NOT NULL DEFAULT 0;
ALTER TABLE units
  ADD opening_debt_covered bigint NOT NULL DEFAULT 0,
  ADD opening_credit_used bigint NOT NULL DEFAULT 0;

ALTER TABLE payments
  ADD collection_id uuid,
  ADD charge_ids uuid[],
  ADD pays_ahead boolean NOT NULL DEFAULT false;

-- Null for a waiver that counts from its charge's due date, as all did until now.
ALTER TABLE waivers ADD given_on date;

-- Until now a unit's money went to its refunds, and then to its debts, oldest first. Each debt keeps
-- what that gives it today. Laid end to end by date, money and debts are linked where they overlap.
WITH money AS (
  SELECT *, sum(amount) OVER (PARTITION BY unit_id ORDER BY day, seq) AS upto
  FROM (
    SELECT id AS unit_id, NULL::uuid AS payment_id, date '1970-01-01' AS day, 0 AS seq,
      opening_balance AS amount
    FROM units WHERE opening_balance > 0
    UNION ALL
    SELECT unit_id, id, date, seq, amount FROM payments WHERE status = 'confirmed'
  ) rows
), owed AS (
  SELECT *, sum(amount) OVER (PARTITION BY unit_id ORDER BY refund_id IS NULL, day, seq) - amount AS before
  FROM (
    SELECT id AS unit_id, building_id, NULL::uuid AS charge_id, NULL::uuid AS refund_id, NULL AS kind,
      date '1970-01-01' AS day, 0 AS seq, -opening_balance AS amount
    FROM units WHERE opening_balance < 0
    UNION ALL
    SELECT unit_id, building_id, id, NULL, kind, due_date, seq, amount - waived
    FROM charges WHERE void_reason IS NULL
    UNION ALL
    SELECT unit_id, building_id, NULL, id, NULL, date, seq, amount FROM refunds WHERE void_reason IS NULL
  ) rows
), debts AS (
  SELECT *, sum(covered) OVER (PARTITION BY unit_id ORDER BY day, seq) AS upto
  FROM (
    SELECT owed.*, least(amount, total - before) AS covered
    FROM owed JOIN (SELECT unit_id, max(upto) AS total FROM money GROUP BY 1) totals USING (unit_id)
    WHERE amount > 0 AND total > before
  ) rows
), links AS (
  SELECT d.building_id, d.unit_id, m.payment_id, d.charge_id, d.refund_id, d.kind, d.day AS due_date,
    least(m.upto, d.upto) - greatest(m.upto - m.amount, d.upto - d.covered) AS amount,
    least(m.upto, d.upto) AS place,
    -- Money from before a debt was billed covers it only once its month has begun.
    CASE WHEN d.seq < m.seq THEN m.day
      ELSE greatest(m.day, least(date_trunc('month', d.day)::date, b.standings_from)) END AS day
  FROM money m
  JOIN debts d ON d.unit_id = m.unit_id AND m.upto - m.amount < d.upto AND d.upto - d.covered < m.upto
  JOIN buildings b ON b.id = d.building_id
)
INSERT INTO coverage (building_id, unit_id, payment_id, charge_id, refund_id, amount, day, early_until)
SELECT building_id, unit_id, payment_id, charge_id, refund_id, amount, day,
  CASE WHEN kind = 'collection' AND day < due_date THEN due_date END
FROM links ORDER BY unit_id, place;

UPDATE charges SET covered = total
FROM (SELECT charge_id, sum(amount) AS total FROM coverage GROUP BY 1) sums WHERE id = charge_id;
UPDATE refunds SET covered = total
FROM (SELECT refund_id, sum(amount) AS total FROM coverage GROUP BY 1) sums WHERE id = refund_id;
UPDATE payments SET used = total
FROM (SELECT payment_id, sum(amount) AS total FROM coverage GROUP BY 1) sums WHERE id = payment_id;
UPDATE units SET opening_debt_covered = coalesce(debt, 0), opening_credit_used = coalesce(credit, 0)
FROM (
  SELECT unit_id,
    sum(amount) FILTER (WHERE charge_id IS NULL AND refund_id IS NULL) AS debt,
    sum(amount) FILTER (WHERE payment_id IS NULL) AS credit
  FROM coverage GROUP BY 1
) sums WHERE id = unit_id;

CREATE INDEX unsettled_charges ON charges (building_id, unit_id)
  WHERE void_reason IS NULL AND covered <> amount - waived;
CREATE INDEX unsettled_payments ON payments (unit_id)
  WHERE status IN ('pending', 'confirmed') AND used <> amount;

-- A charge is recent if either its own month or its due date is.
CREATE FUNCTION later_month(period text, due_date date) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT greatest(period, extract(year FROM due_date)::text || '-' || lpad(extract(month FROM due_date)::text, 2, '0'))
$$;
CREATE INDEX recent_charges ON charges (unit_id, later_month(period, due_date)) WHERE void_reason IS NULL;

CREATE VIEW open_charges AS
  SELECT id, building_id, unit_id, kind, source_id, period, due_date, amount - waived - covered AS amount
  FROM charges WHERE void_reason IS NULL AND covered <> amount - waived;

-- A standing now holds for one day, `settled_on`. The first request or job of a day renews it.
ALTER TABLE units DROP account, DROP figures, DROP details, ADD bills json NOT NULL DEFAULT '[]',
  ALTER standing DROP NOT NULL;
DROP FUNCTION unit_details;
ALTER TABLE buildings DROP standings_from, DROP standings_until,
  ADD settled_on date NOT NULL DEFAULT '1970-01-01';

-- So that a report sums years of this view without reading its rows.
DROP INDEX charges_building_id_due_date_unit_id_amount_waived_idx;
CREATE INDEX live_charges ON charges (building_id, due_date) INCLUDE (unit_id, amount, kind, id)
  WHERE void_reason IS NULL;
CREATE INDEX live_payments ON payments (building_id, date) INCLUDE (unit_id, amount, status)
  WHERE void_reason IS NULL;

-- What covers an instalment early counts on its own day, as a row that is `early`, and not again on
-- the due date.
DROP VIEW unit_entries;
CREATE VIEW unit_entries AS
  SELECT building_id, unit_id, due_date AS date, seq, id, 'charge' AS type, amount::bigint,
    CASE
      WHEN void_reason IS NOT NULL THEN 0
      WHEN kind <> 'collection' THEN -amount
      ELSE (SELECT coalesce(sum(v.amount), 0)::bigint FROM coverage v
            WHERE v.charge_id = charges.id AND v.day < v.early_until) - amount
    END AS effect,
    kind, period::text, name, waived, NULL::text AS status, NULL::text AS receipt_no,
    NULL::text AS reason, void_reason, NULL::uuid AS recorded_by, false AS early,
    id AS charge_id
  FROM charges
  UNION ALL
  SELECT v.building_id, v.unit_id, v.day, v.seq, v.id, 'charge', abs(v.amount), -v.amount,
    c.kind, c.period, c.name, 0, NULL, NULL, NULL, NULL, NULL, true, c.id
  FROM coverage v JOIN charges c ON c.id = v.charge_id WHERE v.day < v.early_until
  UNION ALL
  SELECT building_id, unit_id, date, seq, id, 'payment', amount::bigint,
    CASE WHEN status = 'confirmed' THEN amount ELSE 0 END,
    method, NULL, NULL, NULL, status, receipt_no, reject_reason, void_reason, recorded_by, false, NULL
  FROM payments
  UNION ALL
  SELECT building_id, unit_id, date, seq, id, 'waiver', amount::bigint,
    CASE WHEN void_reason IS NULL THEN amount ELSE 0 END,
    NULL, NULL, NULL, NULL, NULL, NULL, reason, void_reason, NULL, false, charge_id
  FROM waivers
  UNION ALL
  SELECT building_id, unit_id, date, seq, id, 'refund', amount::bigint,
    CASE WHEN void_reason IS NULL THEN -amount ELSE 0 END,
    NULL, NULL, NULL, NULL, NULL, NULL, reason, void_reason, NULL, false, NULL
  FROM refunds;
