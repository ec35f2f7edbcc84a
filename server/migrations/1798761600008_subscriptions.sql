CREATE TABLE purchases (
  id text PRIMARY KEY,
  -- No foreign key: a purchase stays used after its building is purged.
  building_id uuid NOT NULL,
  plan_id text NOT NULL,
  created_at timestamptz NOT NULL
);

-- The last "your plan is ending" warning sent, as its last day and days ahead.
ALTER TABLE buildings ADD plan_warning text;
