-- A unit's own fields as the API gives them to an admin, so that the list need not write them anew.
CREATE FUNCTION unit_details(
  id uuid, label text, "areaM2" numeric, shares numeric, "ownerName" text, phone text,
  "openingBalance" bigint, archived boolean
) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT to_json(unit)::text
  FROM (SELECT id, label, "areaM2", shares, "ownerName", phone, "openingBalance", archived) unit
$$;

ALTER TABLE units ADD details text NOT NULL GENERATED ALWAYS AS (
  unit_details(id, label, area_m2, shares, owner_name, phone, opening_balance, archived)
) STORED;
