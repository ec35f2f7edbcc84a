-- A building's first cash account has the building's id, and no name until it is given one.
CREATE TABLE cash_accounts (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  name text,
  kind text NOT NULL CHECK (kind IN ('cash', 'bank', 'wallet', 'person')),
  -- A kept total: the sum of its movements.
  balance bigint NOT NULL
);
CREATE INDEX ON cash_accounts (building_id, seq);

-- The journal: all the cash that counts. No `from_id` or `to_id` means the outside.
CREATE TABLE movements (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  day date NOT NULL,
  from_id uuid,
  to_id uuid,
  amount entry_amount NOT NULL,
  source text NOT NULL,
  source_id uuid NOT NULL,
  unit_id uuid,
  category text,
  CHECK (from_id IS DISTINCT FROM to_id)
);
CREATE INDEX ON movements (building_id, day, seq) INCLUDE (from_id, to_id, amount, source);
CREATE INDEX ON movements (source_id);

INSERT INTO movements (building_id, day, from_id, to_id, amount, source, source_id, unit_id, category)
SELECT building_id, day, CASE WHEN inward < 0 THEN building_id END,
  CASE WHEN inward > 0 THEN building_id END, abs(inward), source, id, unit_id, category
FROM (
  SELECT id AS building_id, opened_on AS day, 0 AS seq, opening_fund AS inward, 'opening' AS source,
    id, NULL::uuid AS unit_id, NULL AS category
  FROM buildings WHERE opening_fund <> 0
  UNION ALL
  SELECT building_id, date, seq, amount, 'payment', id, unit_id, NULL
  FROM payments WHERE status = 'confirmed'
  UNION ALL
  SELECT building_id, date, seq, amount, 'income', id, NULL, NULL FROM incomes WHERE void_reason IS NULL
  UNION ALL
  SELECT building_id, date, seq, -amount, 'expense', id, NULL, category
  FROM expenses WHERE void_reason IS NULL
  UNION ALL
  SELECT building_id, date, seq, -amount, 'refund', id, unit_id, NULL
  FROM refunds WHERE void_reason IS NULL
) entries ORDER BY seq;

INSERT INTO cash_accounts (id, building_id, kind, balance)
SELECT b.id, b.id, 'cash', coalesce(sum(CASE WHEN to_id IS NULL THEN -amount ELSE amount END), 0)
FROM buildings b LEFT JOIN movements m ON m.building_id = b.id GROUP BY b.id;

DO $$
DECLARE differing text;
BEGIN
  SELECT string_agg(b.id::text, ', ') INTO differing
  FROM buildings b JOIN cash_accounts a USING (id) WHERE a.balance <> b.fund_balance;
  IF differing IS NOT NULL THEN
    RAISE EXCEPTION 'The fund differs from its entries in %. Run "recount" with the earlier version first.', differing;
  END IF;
END $$;
