-- `closings` are the days that the books were closed through, in order. The last one holds.
-- `handover_id` is the handover that has had no answer.
ALTER TABLE buildings ADD year_start smallint NOT NULL DEFAULT 1 CHECK (year_start BETWEEN 1 AND 12),
  ADD month_names text, ADD shows_hijri boolean NOT NULL DEFAULT false,
  ADD closings text[] NOT NULL DEFAULT '{}', ADD handover_id uuid;

-- The part that its receipt names for collections, if any.
ALTER TABLE payments ADD for_repairs entry_amount;
UPDATE payments SET for_repairs = (
  SELECT nullif(sum((cover ->> 'amount')::bigint), 0) FROM json_array_elements(receipt -> 'covers') cover
  WHERE cover ->> 'kind' = 'collection')
WHERE receipt::text LIKE '%"collection"%';
CREATE INDEX ON payments (building_id, date, seq) WHERE for_repairs IS NOT NULL;

CREATE TABLE budgets (
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  year text NOT NULL,
  -- An amount for each category.
  spending json NOT NULL,
  reserve bigint NOT NULL,
  other_income bigint NOT NULL,
  PRIMARY KEY (building_id, year)
);

CREATE TABLE handovers (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  -- Memberships, which may have ended since.
  treasurer_id uuid NOT NULL,
  successor_id uuid NOT NULL,
  -- The treasurer's role and units once it is accepted.
  afterwards json NOT NULL,
  date date NOT NULL,
  -- The names and figures as they stood when it was offered.
  record json NOT NULL,
  status text NOT NULL CHECK (status IN ('offered', 'accepted', 'declined', 'withdrawn')),
  answered_on date
);
CREATE INDEX ON handovers (building_id, seq);
