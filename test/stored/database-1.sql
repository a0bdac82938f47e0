SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.activities (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    seq bigint NOT NULL,
    deleted boolean DEFAULT false NOT NULL,
    type text,
    status text,
    started_at timestamp with time zone,
    ended_at timestamp with time zone,
    moving_sec integer,
    elapsed_sec integer,
    distance_m double precision,
    kcal double precision,
    avg_speed_mps double precision,
    route jsonb,
    CONSTRAINT activities_check CHECK ((deleted = (started_at IS NULL)))
);
CREATE TABLE public.articles (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    title text NOT NULL,
    category text NOT NULL,
    body text NOT NULL,
    cover_url text,
    author_id uuid,
    published_at timestamp with time zone,
    published boolean GENERATED ALWAYS AS ((published_at IS NOT NULL)) STORED,
    updated_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE public.articles ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.articles_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.attempts (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.codes (
    user_id uuid NOT NULL,
    purpose text NOT NULL,
    code_hash bytea NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.goals (
    user_id uuid NOT NULL,
    type text NOT NULL,
    target_weight_kg double precision,
    pace_kg_per_week double precision,
    updated_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.metrics (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    seq bigint NOT NULL,
    deleted boolean DEFAULT false NOT NULL,
    recorded_at timestamp with time zone,
    weight_kg double precision,
    systolic integer,
    diastolic integer,
    blood_sugar_mg_dl double precision,
    blood_sugar_type text,
    resting_hr integer,
    waist_cm double precision,
    CONSTRAINT metrics_check CHECK ((deleted = (recorded_at IS NULL)))
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.moods (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    seq bigint NOT NULL,
    deleted boolean DEFAULT false NOT NULL,
    taken_at timestamp with time zone,
    answers integer[],
    score integer,
    band text,
    self_harm_flag boolean,
    CONSTRAINT moods_check CHECK ((deleted = (taken_at IS NULL)))
);
CREATE TABLE public.sessions (
    token_hash bytea NOT NULL,
    user_id uuid NOT NULL,
    used_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    verified boolean DEFAULT false NOT NULL,
    name text NOT NULL,
    birth_date date NOT NULL,
    sex text,
    height_cm double precision,
    activity_level text,
    conditions text[] DEFAULT '{}'::text[] NOT NULL,
    units text DEFAULT 'metric'::text NOT NULL,
    sugar_unit text DEFAULT 'mg_dl'::text NOT NULL,
    vegetarian boolean DEFAULT false NOT NULL,
    is_coordinator boolean DEFAULT false NOT NULL,
    last_seq bigint DEFAULT 0 NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
)
WITH (fillfactor='80');
CREATE TABLE public.worker_requests (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    user_id uuid NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    employee_no text,
    unit text,
    reject_reason text
);
ALTER TABLE public.worker_requests ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.worker_requests_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.activities VALUES ('687f1f39-72cb-45c0-a602-125486c16faf', '85726cdd-0442-4343-b94d-4e81c17d84da', 3, false, 'walk', 'saved', '2026-03-20 09:00:00+00', '2026-03-20 09:30:00+00', 1700, NULL, 2380, 116, 1.4, '[{"t": 1774000000000, "acc": 4.123456789, "lat": 51.5, "lng": -0.15, "speed": 5.123456789}, {"t": 1774000002000, "acc": 4.123456789, "lat": 51.500014285510204, "lng": -0.1499888890123443, "speed": 5.123456789}, {"t": 1774000004000, "acc": 4.123456789, "lat": 51.500028571020415, "lng": -0.14997777802468862, "speed": 5.123456789}]');
INSERT INTO public.articles OVERRIDING SYSTEM VALUE VALUES ('6a808410-8225-46d7-8501-fa09e63c136b', 1, 'Take the stairs', 'exercise', 'One flight is a start.', NULL, '687f1f39-72cb-45c0-a602-125486c16faf', '2027-01-08 12:35:08.899143+00', DEFAULT, '2027-01-08 12:35:08.899143+00');
INSERT INTO public.goals VALUES ('687f1f39-72cb-45c0-a602-125486c16faf', 'lose', 65, 0.25, '2027-01-08 12:35:08.859736+00');
INSERT INTO public.metrics VALUES ('687f1f39-72cb-45c0-a602-125486c16faf', '28d92a1d-51c7-4c20-8b22-1076137d7c18', 1, false, '2026-03-20 18:40:00+00', 70, 138, 86, NULL, NULL, NULL, NULL);
INSERT INTO public.metrics VALUES ('687f1f39-72cb-45c0-a602-125486c16faf', 'af7ce281-9803-46a3-93fb-c1a301be5c0c', 2, true, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.migrations VALUES (1, '001_accounts', '2027-01-08 12:35:07.528635');
INSERT INTO public.migrations VALUES (2, '002_health-records', '2027-01-08 12:35:07.528635');
INSERT INTO public.migrations VALUES (3, '003_moods', '2027-01-08 12:35:07.528635');
INSERT INTO public.migrations VALUES (4, '004_company-program', '2027-01-08 12:35:07.528635');
INSERT INTO public.moods VALUES ('687f1f39-72cb-45c0-a602-125486c16faf', '0adf2dee-ba1c-401d-86e7-06c37f78c7b9', 4, false, '2026-03-20 20:00:00+00', '{1,0,2,1,0,1,0}', 5, 'mild', false);
INSERT INTO public.users VALUES ('687f1f39-72cb-45c0-a602-125486c16faf', 'sample@example.com', '$argon2id$v=19$m=19456,t=2,p=1$LYKM5cizAXWSlPQEpx0SdQ$8t4yibIadfS/EwBJpUdqNPCFYsfdH3d1sQV3x5yU2lc', true, 'Ann Walker', '1964-03-02', 'female', 165, 'light', '{hypertension}', 'metric', 'mg_dl', false, true, 4, '2027-01-08 12:35:07.989458+00');
INSERT INTO public.worker_requests OVERRIDING SYSTEM VALUE VALUES ('0a2a7ccd-bdf7-48fb-a324-695cfdebfcef', 1, '687f1f39-72cb-45c0-a602-125486c16faf', 'approved', '012345', 'Depot', NULL);
SELECT pg_catalog.setval('public.articles_seq_seq', 1, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 4, true);
SELECT pg_catalog.setval('public.worker_requests_seq_seq', 1, true);
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT activities_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_seq_key UNIQUE (seq);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (user_id, purpose);
ALTER TABLE ONLY public.goals
    ADD CONSTRAINT goals_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.metrics
    ADD CONSTRAINT metrics_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.moods
    ADD CONSTRAINT moods_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.worker_requests
    ADD CONSTRAINT worker_requests_pkey PRIMARY KEY (id);
CREATE INDEX activities_user_id_seq_idx ON public.activities USING btree (user_id, seq);
CREATE INDEX metrics_user_id_seq_idx ON public.metrics USING btree (user_id, seq);
CREATE INDEX moods_user_id_seq_idx ON public.moods USING btree (user_id, seq);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX worker_requests_seq_idx ON public.worker_requests USING btree (seq) WHERE (status = 'pending'::text);
CREATE INDEX worker_requests_user_id_idx ON public.worker_requests USING btree (user_id);
CREATE UNIQUE INDEX worker_requests_user_id_idx1 ON public.worker_requests USING btree (user_id) WHERE (status <> 'withdrawn'::text);
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT activities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.goals
    ADD CONSTRAINT goals_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.metrics
    ADD CONSTRAINT metrics_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.moods
    ADD CONSTRAINT moods_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.worker_requests
    ADD CONSTRAINT worker_requests_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
