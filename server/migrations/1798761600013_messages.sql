-- Mails and texts that are still to be sent. Each is put into words when it goes.
CREATE TABLE messages (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  user_id uuid,
  unit_id uuid REFERENCES units ON DELETE CASCADE,
  details json,
  created_at timestamptz NOT NULL,
  tries integer NOT NULL
);
CREATE INDEX ON messages (unit_id);

INSERT INTO messages (kind, user_id, unit_id, created_at, tries)
  SELECT 'reminder', user_id, unit_id, day, 1 FROM undelivered_reminders;
DROP TABLE undelivered_reminders;

ALTER TABLE units ADD reminded_on date;
UPDATE units SET reminded_on = last.day
FROM (
  SELECT (details ->> 'unitId')::uuid AS unit_id, max(created_at AT TIME ZONE 'UTC')::date AS day
  FROM notifications WHERE kind = 'reminder' GROUP BY 1
) last
WHERE id = last.unit_id;

-- Null for the contact that the account was made with.
ALTER TABLE users ADD email_added_at timestamptz, ADD phone_added_at timestamptz;
