-- One sequence orders every kind of entry by creation.
CREATE SEQUENCE entry_seq;

CREATE TABLE dues_runs (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  period period NOT NULL,
  due_date date NOT NULL,
  -- What to offer next month. Null for a run that only filled in missing units.
  choices json,
  void_reason text
);
CREATE INDEX ON dues_runs (building_id, period, seq);

CREATE TABLE charges (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('dues', 'recurring', 'expenseShare', 'collection')),
  source_id uuid NOT NULL,
  name text,
  period period NOT NULL,
  due_date date NOT NULL,
  amount entry_amount NOT NULL,
  waived bigint NOT NULL CHECK (waived BETWEEN 0 AND amount),
  void_reason text,
  FOREIGN KEY (unit_id, building_id) REFERENCES units (id, building_id) ON DELETE CASCADE
);
CREATE INDEX ON charges (unit_id, due_date, seq);
CREATE INDEX ON charges (building_id, period) INCLUDE (unit_id, kind, name, amount, waived)
  WHERE void_reason IS NULL;
CREATE INDEX ON charges (building_id, due_date) INCLUDE (unit_id, amount, waived)
  WHERE void_reason IS NULL;
CREATE UNIQUE INDEX dues_once ON charges (building_id, period, unit_id)
  WHERE kind = 'dues' AND void_reason IS NULL;

CREATE TABLE waivers (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  charge_id uuid NOT NULL REFERENCES charges ON DELETE CASCADE,
  -- The charge's due date: a waiver counts whenever its charge does.
  date date NOT NULL,
  amount entry_amount NOT NULL,
  reason text NOT NULL,
  void_reason text
);
CREATE INDEX ON waivers (unit_id, date, seq);
CREATE INDEX ON waivers (building_id, date, seq);
CREATE INDEX ON waivers (charge_id);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  date date NOT NULL,
  amount entry_amount NOT NULL,
  method text NOT NULL CHECK (method IN ('cash', 'transfer', 'other')),
  status text NOT NULL CHECK (status IN ('pending', 'confirmed', 'rejected', 'voided', 'withdrawn')),
  payer_name text,
  note text,
  proof_file_id uuid,
  recorded_by uuid NOT NULL,
  reject_reason text,
  void_reason text,
  receipt_no text,
  verify_token text UNIQUE,
  -- What the receipt said when it was issued.
  receipt json,
  UNIQUE (building_id, receipt_no),
  CHECK ((receipt_no IS NOT NULL) = (status IN ('confirmed', 'voided'))),
  FOREIGN KEY (unit_id, building_id) REFERENCES units (id, building_id) ON DELETE CASCADE
);
CREATE INDEX ON payments (unit_id, date, seq) INCLUDE (status, amount);
CREATE INDEX ON payments (building_id, date, seq);
CREATE INDEX ON payments (building_id, status, date, seq) INCLUDE (unit_id, amount);

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  date date NOT NULL,
  amount entry_amount NOT NULL,
  reason text NOT NULL,
  void_reason text,
  FOREIGN KEY (unit_id, building_id) REFERENCES units (id, building_id) ON DELETE CASCADE
);
CREATE INDEX ON refunds (unit_id, date, seq);
CREATE INDEX ON refunds (building_id, date, seq);

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  date date NOT NULL,
  amount entry_amount NOT NULL,
  category text NOT NULL,
  vendor text,
  note text,
  -- The vendor and note in the spelling that search compares.
  search_text text NOT NULL,
  receipt_file_id uuid,
  split_mode text,
  -- The shares' due date and each unit's weight, so that an edit never re-reads the units.
  split json,
  version integer NOT NULL,
  created_by uuid NOT NULL,
  void_reason text
);
CREATE INDEX ON expenses (building_id, date, seq);

CREATE TABLE incomes (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  date date NOT NULL,
  amount entry_amount NOT NULL,
  source text NOT NULL,
  note text,
  created_by uuid NOT NULL,
  void_reason text
);
CREATE INDEX ON incomes (building_id, date, seq);

DO $$
DECLARE money text;
BEGIN
  FOREACH money IN ARRAY '{charges,waivers,payments,refunds,expenses,incomes}'::text[] LOOP
    EXECUTE format('CREATE TRIGGER never_deleted BEFORE DELETE ON %I
      WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_change()', money);
  END LOOP;
END $$;

-- Every row of a unit's ledger. `effect` is what the row does to the balance.
CREATE VIEW unit_entries AS
  SELECT unit_id, due_date AS date, seq, id, 'charge' AS type, amount::bigint,
    CASE WHEN void_reason IS NULL THEN -amount ELSE 0 END AS effect,
    kind, period::text, name, waived, NULL::text AS status, NULL::text AS receipt_no,
    NULL::text AS reason, void_reason, NULL::uuid AS recorded_by
  FROM charges
  UNION ALL
  SELECT unit_id, date, seq, id, 'payment', amount::bigint,
    CASE WHEN status = 'confirmed' THEN amount ELSE 0 END,
    method, NULL, NULL, NULL, status, receipt_no, reject_reason, void_reason, recorded_by
  FROM payments
  UNION ALL
  SELECT unit_id, date, seq, id, 'waiver', amount::bigint,
    CASE WHEN void_reason IS NULL THEN amount ELSE 0 END,
    NULL, NULL, NULL, NULL, NULL, NULL, reason, void_reason, NULL
  FROM waivers
  UNION ALL
  SELECT unit_id, date, seq, id, 'refund', amount::bigint,
    CASE WHEN void_reason IS NULL THEN -amount ELSE 0 END,
    NULL, NULL, NULL, NULL, NULL, NULL, reason, void_reason, NULL
  FROM refunds;
