-- A link's secret is not stored. It is sealed with these keys, so a new key ends it.
ALTER TABLE buildings ADD links_off boolean NOT NULL DEFAULT false, ADD link_key uuid;
-- By household.
ALTER TABLE units ADD link_keys json;

-- What a treasurer has opened in WhatsApp, or skipped. `ref` is a payment, an invite, a month,
-- or whom a reminder was for: a tenant, or a unit for its owner.
CREATE TABLE opened_messages (
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  ref text NOT NULL,
  kind text NOT NULL,
  day date NOT NULL,
  skipped boolean NOT NULL,
  PRIMARY KEY (building_id, ref)
);
CREATE INDEX ON opened_messages (building_id, day);
