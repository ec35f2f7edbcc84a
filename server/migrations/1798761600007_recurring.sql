CREATE TABLE recurring_charges (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  name text NOT NULL,
  total entry_amount NOT NULL,
  frequency text NOT NULL CHECK (frequency IN ('monthly', 'yearly')),
  split_mode text NOT NULL,
  custom_amounts json,
  -- Null means every unit, those added later too.
  unit_ids uuid[],
  start_date date NOT NULL,
  end_date date,
  next_date date,
  state text NOT NULL CHECK (state IN ('active', 'paused', 'stopped')),
  -- The error code that paused it. Null when an admin did.
  pause_cause text
);
CREATE INDEX ON recurring_charges (building_id, seq);
CREATE INDEX ON recurring_charges (state, next_date);
CREATE UNIQUE INDEX recurring_once ON charges (source_id, period, unit_id) WHERE kind = 'recurring';

CREATE TABLE collections (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  name text NOT NULL,
  total entry_amount NOT NULL,
  instalments smallint NOT NULL,
  due_date date NOT NULL,
  void_reason text
);
CREATE INDEX ON collections (building_id, seq);

-- The next month to bill automatically, or null when that is switched off.
ALTER TABLE buildings ADD auto_dues_from period;
