CREATE TABLE invites (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  role text NOT NULL,
  unit_ids uuid[] NOT NULL,
  moved_in_on date,
  expires_at timestamptz NOT NULL,
  used_by uuid REFERENCES users
);
CREATE INDEX ON invites (building_id, seq);
