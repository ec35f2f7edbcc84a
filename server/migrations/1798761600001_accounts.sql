CREATE TABLE users (
  id uuid PRIMARY KEY,
  display_name text NOT NULL,
  email text UNIQUE,
  phone text UNIQUE,
  locale text NOT NULL CHECK (locale IN ('ar', 'en')),
  muted_topics text[] NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  identifier_hash text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz NOT NULL,
  wrong_count integer NOT NULL,
  locked_until timestamptz
);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz NOT NULL
);
