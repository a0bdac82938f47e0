-- Up Migration

CREATE TABLE goals (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  target_weight_kg double precision,
  pace_kg_per_week double precision,
  updated_at timestamptz NOT NULL DEFAULT now()
);

-- A deleted entry keeps only its id and seq, so every other column allows null.

CREATE TABLE metrics (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  id uuid,
  seq bigint NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  recorded_at timestamptz,
  weight_kg double precision,
  systolic integer,
  diastolic integer,
  blood_sugar_mg_dl double precision,
  blood_sugar_type text,
  resting_hr integer,
  waist_cm double precision,
  PRIMARY KEY (user_id, id),
  CHECK (deleted = (recorded_at IS NULL))
);
CREATE INDEX ON metrics (user_id, seq);

CREATE TABLE activities (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  id uuid,
  seq bigint NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  type text,
  status text,
  started_at timestamptz,
  ended_at timestamptz,
  moving_sec integer,
  elapsed_sec integer,
  distance_m double precision,
  kcal double precision,
  avg_speed_mps double precision,
  route jsonb,
  PRIMARY KEY (user_id, id),
  CHECK (deleted = (started_at IS NULL))
);
CREATE INDEX ON activities (user_id, seq);
