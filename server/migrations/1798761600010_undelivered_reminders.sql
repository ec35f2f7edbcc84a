-- Reminder mails to try again. Each is written anew, with what the unit owes by then.
CREATE TABLE undelivered_reminders (
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  unit_id uuid NOT NULL,
  user_id uuid NOT NULL,
  day date NOT NULL,
  PRIMARY KEY (building_id, unit_id, user_id)
);
