CREATE TABLE updates (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  platform text NOT NULL,
  runtime_version text NOT NULL,
  -- The manifest's id, or null for a directive to go back to the built-in version.
  id uuid,
  -- Kept as text, since the signature is over these exact bytes.
  body text NOT NULL,
  signature text NOT NULL,
  created_at timestamptz NOT NULL
);
