-- The plan of a month is the last one that starts in it or before it.
CREATE TABLE fee_plans (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  first_period period NOT NULL,
  cycle_months smallint NOT NULL CHECK (cycle_months IN (1, 3, 6, 12)),
  amount_per_unit entry_amount,
  total bigint,
  split_mode text,
  custom_amounts json,
  -- Unit id to a fee of its own, which stands outside any total. A fee of 0 leaves the unit out.
  fixed_fees json NOT NULL,
  -- The run whose amounts it took, if an admin did not set it directly.
  run_id uuid
);
CREATE INDEX ON fee_plans (building_id, first_period, seq);

-- Each run that billed differently from the one before starts a plan, for the same units.
INSERT INTO fee_plans (id, building_id, first_period, cycle_months, amount_per_unit, total, split_mode,
  custom_amounts, fixed_fees, run_id)
SELECT gen_random_uuid(), building_id, period, 1, (terms ->> 'amountPerUnit')::bigint,
  (terms ->> 'total')::bigint, terms ->> 'splitMode', nullif(terms -> 'customAmounts', 'null'),
  (SELECT coalesce(json_object_agg(u.id, fee), '{}')
   FROM units u, LATERAL (SELECT CASE
     WHEN terms -> 'unitIds' ? u.id::text THEN (terms -> 'overrides' ->> u.id::text)::bigint
     WHEN NOT u.archived THEN 0 END AS fee) own
   WHERE u.building_id = runs.building_id AND fee IS NOT NULL),
  id
FROM (
  SELECT *, choices::jsonb AS terms,
    lag(choices::jsonb) OVER (PARTITION BY building_id ORDER BY period, seq) AS before
  FROM dues_runs WHERE void_reason IS NULL AND choices IS NOT NULL
) runs
WHERE terms IS DISTINCT FROM before ORDER BY period, seq;

ALTER TABLE dues_runs DROP choices,
  ADD months smallint NOT NULL DEFAULT 1,
  -- The units that it billed nothing, on purpose.
  ADD excused uuid[] NOT NULL DEFAULT '{}',
  ADD voided_on date;
UPDATE dues_runs r SET voided_on = coalesce((
  SELECT max(at AT TIME ZONE 'UTC')::date FROM activity a
  WHERE a.building_id = r.building_id AND action = 'dues.voided' AND details ->> 'period' = r.period
), due_date) WHERE void_reason IS NOT NULL;

-- Kept: each plan's first month and cycle, which every member's screens need.
ALTER TABLE buildings ADD cycles json[] NOT NULL DEFAULT '{}';
UPDATE buildings b SET cycles = ARRAY(
  SELECT json_build_object('from', min(first_period), 'cycleMonths', 1)
  FROM fee_plans WHERE building_id = b.id HAVING count(*) > 0);

CREATE TABLE unit_types (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  name text NOT NULL,
  factor numeric NOT NULL CHECK (factor >= 0)
);
CREATE INDEX ON unit_types (building_id, seq);

CREATE TABLE unit_groups (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  name text NOT NULL,
  unit_ids uuid[] NOT NULL
);
CREATE INDEX ON unit_groups (building_id, seq);

ALTER TABLE units ADD type_id uuid,
  -- The part of the opening debt that is known by month.
  ADD opening_months json[],
  DROP CONSTRAINT units_building_id_position_key,
  ADD UNIQUE (building_id, position) DEFERRABLE;

CREATE TABLE meter_bills (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  name text NOT NULL,
  period period NOT NULL,
  due_date date NOT NULL,
  read_on date NOT NULL,
  rate numeric,
  total bigint,
  amount bigint NOT NULL,
  readings json[] NOT NULL,
  void_reason text
);
CREATE INDEX ON meter_bills (building_id, period, seq);

ALTER TABLE charges ADD months smallint NOT NULL DEFAULT 1, ADD reading json,
  DROP CONSTRAINT charges_kind_check,
  ADD CHECK (kind IN ('dues', 'recurring', 'expenseShare', 'collection', 'single', 'meter'));
CREATE INDEX long_charges ON charges (unit_id, period) WHERE months > 1;
CREATE INDEX dues_by_month ON charges (building_id, kind, period, months);

ALTER TABLE recurring_charges ADD due_day smallint, ADD group_id uuid,
  DROP CONSTRAINT recurring_charges_frequency_check,
  ADD CHECK (frequency IN ('monthly', 'quarterly', 'halfYearly', 'yearly'));
ALTER TABLE collections ADD every_months smallint NOT NULL DEFAULT 1;

-- The charge that each row is about, with its months and its reading.
ALTER VIEW unit_entries RENAME TO unit_effects;
CREATE VIEW unit_entries AS
  SELECT e.*, c.months, c.reading,
    CASE WHEN e.type = 'waiver' THEN
      json_build_object('kind', c.kind, 'name', c.name, 'period', c.period, 'months', c.months) END AS charge
  FROM unit_effects e LEFT JOIN charges c ON c.id = e.charge_id;
