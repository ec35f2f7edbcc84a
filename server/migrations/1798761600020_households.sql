-- A unit's owners and tenants. Its first owner has the unit's id, and no row until it is sold.
CREATE TABLE households (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'tenant')),
  name text,
  phone text,
  first_day date,
  last_day date,
  -- How far its days have been acted on, in members' access and the unit's own name and phone.
  state text NOT NULL CHECK (state IN ('coming', 'present', 'former')),
  had_members boolean NOT NULL DEFAULT false,
  -- Its spare money has become the unit's.
  left_spare boolean NOT NULL DEFAULT false,
  -- A tenant from before there were households, whose balance includes all that came earlier.
  inherits boolean NOT NULL DEFAULT false,
  FOREIGN KEY (unit_id, building_id) REFERENCES units (id, building_id) ON DELETE CASCADE
);
CREATE INDEX ON households (unit_id);
CREATE INDEX ON households (building_id, state);

CREATE TEMPORARY TABLE residents ON COMMIT DROP AS
  SELECT m.id, m.building_id, m.user_id, key::uuid AS unit_id, value::date AS moved_in
  FROM memberships m, json_each_text(move_ins)
  WHERE role = 'resident' AND value IS NOT NULL AND key::uuid = ANY(unit_ids);

INSERT INTO households (id, building_id, unit_id, role, name, first_day, state, had_members, inherits)
SELECT DISTINCT ON (unit_id) gen_random_uuid(), building_id, unit_id, 'tenant',
  nullif(display_name, ''), moved_in, 'present', true, true
FROM residents JOIN users ON users.id = user_id ORDER BY unit_id, moved_in;

-- Unit id to `{ id, isTenant }`. A unit that is not named means its first owner.
ALTER TABLE memberships ADD households json NOT NULL DEFAULT '{}';
UPDATE memberships m SET households = own.households FROM (
  SELECT r.id, json_object_agg(unit_id, json_build_object('id', h.id, 'isTenant', true, 'inherits', true)) AS households
  FROM residents r JOIN households h USING (unit_id) GROUP BY r.id
) own WHERE m.id = own.id;

ALTER TABLE payments ADD household_id uuid, ADD by_tenant boolean NOT NULL DEFAULT false;
ALTER TABLE refunds ADD household_id uuid;
ALTER TABLE waivers ADD household_id uuid;
ALTER TABLE coverage ADD household_id uuid;

-- A payment is its sender's. What an admin entered is the tenant's from the day of moving in.
UPDATE payments p SET household_id = h.id, by_tenant = true FROM households h
WHERE h.unit_id = p.unit_id AND (
  (p.unit_id, recorded_by) IN (SELECT unit_id, user_id FROM residents)
  OR date >= first_day AND NOT EXISTS (
    SELECT FROM memberships m WHERE user_id = recorded_by AND m.building_id = p.building_id AND m.role <> 'admin'));
UPDATE refunds r SET household_id = h.id FROM households h WHERE h.unit_id = r.unit_id AND date >= first_day;
UPDATE waivers w SET household_id = h.id FROM households h WHERE h.unit_id = w.unit_id AND date >= first_day;
UPDATE coverage c SET household_id = p.household_id FROM payments p WHERE p.id = payment_id AND by_tenant;
UPDATE payments SET household_id = unit_id WHERE household_id IS NULL;
UPDATE refunds SET household_id = unit_id WHERE household_id IS NULL;
UPDATE waivers SET household_id = unit_id WHERE household_id IS NULL;
ALTER TABLE payments ALTER household_id SET NOT NULL;
ALTER TABLE refunds ALTER household_id SET NOT NULL;
ALTER TABLE waivers ALTER household_id SET NOT NULL;

ALTER TABLE charges ADD owners_pay boolean NOT NULL DEFAULT false;
ALTER TABLE collections ADD owners_pay boolean NOT NULL DEFAULT false;
ALTER TABLE recurring_charges ADD owners_pay boolean NOT NULL DEFAULT false;

ALTER TABLE invites ADD created_by uuid, ADD household_id uuid,
  ADD names_move_in boolean NOT NULL DEFAULT false;

DROP VIEW unit_entries;
CREATE VIEW unit_entries AS
  SELECT e.*, c.months, c.reading, c.owners_pay,
    CASE WHEN c.id IS NOT NULL THEN json_build_object('kind', c.kind, 'name', c.name,
      'period', c.period, 'months', c.months, 'dueDate', c.due_date) END AS charge,
    CASE e.type
      WHEN 'payment' THEN (SELECT household_id FROM payments WHERE id = e.id)
      WHEN 'refund' THEN (SELECT household_id FROM refunds WHERE id = e.id)
      WHEN 'waiver' THEN (SELECT household_id FROM waivers WHERE id = e.id)
    END AS household_id
  FROM unit_effects e LEFT JOIN charges c ON c.id = e.charge_id;

CREATE TABLE clearances (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  building_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  number text NOT NULL,
  verify_token text NOT NULL UNIQUE,
  -- What it said when it was issued, and the entries that made that true.
  letter json NOT NULL,
  payment_ids uuid[] NOT NULL,
  waiver_ids uuid[] NOT NULL,
  UNIQUE (building_id, number),
  FOREIGN KEY (unit_id, building_id) REFERENCES units (id, building_id) ON DELETE CASCADE
);
CREATE INDEX ON clearances (unit_id);
ALTER TABLE buildings ADD clearance_count integer NOT NULL DEFAULT 0;
