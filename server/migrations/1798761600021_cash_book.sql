-- `opening` is the account's part of the opening fund; the first account has the rest. `user_id` is
-- the collector who takes cash into it.
ALTER TABLE cash_accounts ADD opening bigint NOT NULL DEFAULT 0,
  ADD archived boolean NOT NULL DEFAULT false, ADD counted_on date, ADD user_id uuid;

ALTER TABLE memberships DROP CONSTRAINT memberships_role_check,
  ADD CHECK (role IN ('admin', 'owner', 'resident', 'collector', 'auditor')),
  ADD cash_account_id uuid;

CREATE TABLE cash_transfers (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('entry_seq'),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  date date NOT NULL,
  from_id uuid NOT NULL,
  to_id uuid NOT NULL CHECK (to_id <> from_id),
  amount entry_amount NOT NULL,
  note text,
  -- The expense that its fee was saved as.
  fee_id uuid,
  void_reason text
);
CREATE INDEX ON cash_transfers (building_id, date, seq);
CREATE TRIGGER never_deleted BEFORE DELETE ON cash_transfers
  WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_change();

CREATE TABLE usual_bills (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  name text NOT NULL,
  category text NOT NULL,
  -- Null for one that differs each month.
  amount entry_amount,
  -- The person whose advance is taken off it.
  advance_account_id uuid,
  first_period period NOT NULL
);
CREATE INDEX ON usual_bills (building_id, seq);

-- The building's own categories, by id.
ALTER TABLE buildings ADD categories json NOT NULL DEFAULT '{}';

-- An entry with no `cash_account_id` is the first account's.
ALTER TABLE payments ADD cash_account_id uuid, ADD expense_id uuid;
ALTER TABLE refunds ADD cash_account_id uuid;
ALTER TABLE incomes ADD cash_account_id uuid, ADD category text;
ALTER TABLE expenses ADD cash_account_id uuid, ADD paid_by_unit_id uuid, ADD collection_id uuid,
  ADD advance_account_id uuid, ADD advance_amount entry_amount,
  ADD usual_bill_id uuid, ADD usual_period period,
  ADD more_file_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX ON payments (cash_account_id) WHERE cash_account_id IS NOT NULL;
CREATE INDEX ON payments (expense_id) WHERE expense_id IS NOT NULL;
CREATE INDEX ON expenses (collection_id) WHERE collection_id IS NOT NULL;
CREATE INDEX ON expenses (usual_bill_id, usual_period) WHERE usual_bill_id IS NOT NULL;
CREATE INDEX ON expenses USING gin (more_file_ids);

-- A surplus is credited back as waivers, which name their collection.
ALTER TABLE collections ADD finished_on date;
ALTER TABLE waivers ADD collection_id uuid;
CREATE INDEX ON waivers (collection_id) WHERE collection_id IS NOT NULL;
