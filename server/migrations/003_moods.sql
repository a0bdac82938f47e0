-- Up Migration

CREATE TABLE moods (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  id uuid,
  seq bigint NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  taken_at timestamptz,
  answers integer[],
  score integer,
  band text,
  self_harm_flag boolean,
  PRIMARY KEY (user_id, id),
  CHECK (deleted = (taken_at IS NULL))
);
CREATE INDEX ON moods (user_id, seq);
