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

-- A former admin has seen the codes that were open in their time, and may not join with those.
CREATE TABLE former_admins (
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  user_id uuid NOT NULL,
  last_invite_seq bigint NOT NULL,
  PRIMARY KEY (building_id, user_id, last_invite_seq)
);
