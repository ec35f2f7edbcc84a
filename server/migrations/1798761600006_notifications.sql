-- Numbering a user's notifications under this row's lock makes them commit in order, so a cursor
-- never skips one.
CREATE TABLE inboxes (
  user_id uuid PRIMARY KEY,
  last_seq bigint NOT NULL
);

CREATE TABLE notifications (
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  seq bigint NOT NULL,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  kind text NOT NULL,
  details json NOT NULL,
  created_at timestamptz NOT NULL,
  read boolean NOT NULL,
  PRIMARY KEY (user_id, seq)
);

CREATE TABLE devices (
  token text PRIMARY KEY,
  platform text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON devices (token_hash);

CREATE TABLE reminders (
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  day date NOT NULL,
  sent boolean NOT NULL,
  PRIMARY KEY (building_id, day)
);
CREATE INDEX ON reminders (sent, day);
