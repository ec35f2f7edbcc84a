CREATE DOMAIN period AS text COLLATE "C";
CREATE DOMAIN entry_amount AS bigint CHECK (VALUE BETWEEN 1 AND 10000000000000);

CREATE TABLE buildings (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL,
  decimals smallint NOT NULL,
  country text,
  time_zone text NOT NULL,
  due_day smallint NOT NULL CHECK (due_day BETWEEN 1 AND 31),
  opening_fund bigint NOT NULL,
  opened_on date NOT NULL,
  how_to_pay text,
  visibility json NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  trial_ends_at date NOT NULL,
  subscription_expires_at date,
  subscription_owner_id uuid REFERENCES users,
  plan_id text,
  closed_at timestamptz,
  receipt_count integer NOT NULL,
  revision bigint NOT NULL,
  -- Kept totals: written with the rows that they sum, and rebuilt by a recount.
  fund_balance bigint NOT NULL,
  pending_count integer NOT NULL,
  billed_runs text[][] NOT NULL,
  -- The units' kept standings hold from the first day up to, but not on, the second.
  standings_from date NOT NULL,
  standings_until date NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE units (
  id uuid PRIMARY KEY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  position integer NOT NULL,
  label text NOT NULL,
  area_m2 numeric CHECK (area_m2 >= 0),
  shares numeric CHECK (shares >= 0),
  owner_name text,
  phone text,
  opening_balance bigint NOT NULL,
  archived boolean NOT NULL,
  -- Kept totals: the unit's condensed history, and what it came to when last worked out.
  account json NOT NULL,
  standing json NOT NULL,
  UNIQUE (id, building_id),
  UNIQUE (building_id, position)
) WITH (fillfactor = 45);

CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('admin', 'owner', 'resident')),
  unit_ids uuid[] NOT NULL,
  -- Unit id to move-in day, for the units whose earlier rows are folded.
  move_ins json NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, building_id)
);
CREATE INDEX ON memberships (building_id);

CREATE TABLE activity (
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  actor_id uuid,
  at timestamptz NOT NULL,
  action text NOT NULL,
  reason text,
  details json NOT NULL,
  PRIMARY KEY (building_id, seq)
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key uuid NOT NULL,
  building_id uuid REFERENCES buildings ON DELETE CASCADE,
  fingerprint text NOT NULL,
  answer json NOT NULL,
  PRIMARY KEY (user_id, key)
);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is not allowed', TG_OP, TG_TABLE_NAME;
END $$;

-- The depth test lets through the cascade that purges a closed building.
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON activity
  WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_change();
