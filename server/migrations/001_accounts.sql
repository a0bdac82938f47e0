-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  verified boolean NOT NULL DEFAULT false,
  name text NOT NULL,
  birth_date date NOT NULL,
  sex text,
  height_cm double precision,
  activity_level text,
  conditions text[] NOT NULL DEFAULT '{}',
  units text NOT NULL DEFAULT 'metric',
  sugar_unit text NOT NULL DEFAULT 'mg_dl',
  vegetarian boolean NOT NULL DEFAULT false,
  is_coordinator boolean NOT NULL DEFAULT false,
  -- Numbers this user's writes. Raising it locks the row, so they commit in the order of their numbers.
  last_seq bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 80);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE codes (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  purpose text,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- rate-limiter-flexible sets these columns. Keys hold hashes, never addresses.
CREATE TABLE attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
