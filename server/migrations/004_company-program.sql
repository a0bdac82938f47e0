-- Up Migration

-- A worker is a user with a request that is not withdrawn. A withdrawn one keeps only its id,
-- so that a late decision on it can be refused.
CREATE TABLE worker_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending',
  employee_no text,
  unit text,
  reject_reason text
);
CREATE INDEX ON worker_requests (user_id);
CREATE UNIQUE INDEX ON worker_requests (user_id) WHERE status <> 'withdrawn';
CREATE INDEX ON worker_requests (seq) WHERE status = 'pending';

CREATE TABLE articles (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  title text NOT NULL,
  category text NOT NULL,
  body text NOT NULL,
  cover_url text,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  published_at timestamptz,
  published boolean GENERATED ALWAYS AS (published_at IS NOT NULL) STORED,
  updated_at timestamptz NOT NULL DEFAULT now()
);
