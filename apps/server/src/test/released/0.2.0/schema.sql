CREATE TABLE counters (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE media (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL,
    size integer NOT NULL,
    bytes bytea NOT NULL
);
ALTER TABLE ONLY media ALTER COLUMN bytes SET STORAGE EXTERNAL;
CREATE TABLE migrations (
    version integer NOT NULL
);
CREATE TABLE sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE sign_in_codes (
    address_hash text NOT NULL,
    code_hash text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE subscriptions (
    id text NOT NULL,
    user_id uuid NOT NULL,
    issued_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE usage_ledger (
    user_id uuid NOT NULL,
    period_start date NOT NULL,
    chars_used integer NOT NULL,
    ai_requests_used integer NOT NULL,
    CONSTRAINT usage_ledger_period_start_check CHECK ((EXTRACT(day FROM period_start) = (1)::numeric)),
    CONSTRAINT within_allowance CHECK ((((chars_used >= 0) AND (chars_used <= 50000)) AND ((ai_requests_used >= 0) AND (ai_requests_used <= 100))))
);
CREATE TABLE users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    media_bytes integer DEFAULT 0 NOT NULL,
    CONSTRAINT users_media_bytes_check CHECK ((media_bytes >= 0))
);
INSERT INTO counters VALUES ('codes:8e43ca37701228e74983efdbd0cff5c16b3b1e5d4e29a7c05626d4d25a018e11', 1, '2027-03-15 13:00:00+00');
INSERT INTO counters VALUES ('network:12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 2, '2027-03-15 13:00:00+00');
INSERT INTO counters VALUES ('codes:f871a76fb7b15231306b634dd91b385c48e9298974308e28e161d845e3e6f060', 1, '2027-03-15 13:00:00+00');
INSERT INTO counters VALUES ('wrong:8e43ca37701228e74983efdbd0cff5c16b3b1e5d4e29a7c05626d4d25a018e11', 0, '2027-03-16 12:00:00+00');
INSERT INTO media VALUES ('c6fa812d-36a0-487c-8b5d-17c6bd1e543b', '92bd7248-f302-43ee-97e1-8c6a7ead2d5c', 'audio/wav', 4096, '\x524946463800000057415645666d742010000000010001002256000044ac00000200100064617461140000000000000000000000000000000000000000000000');
INSERT INTO migrations VALUES (1);
INSERT INTO sessions VALUES ('596204a601e3c5567fc6e48cf2451e4a3d4e3d2f29f60b8a84a1a2c8ecf7ac52', '92bd7248-f302-43ee-97e1-8c6a7ead2d5c');
INSERT INTO sign_in_codes VALUES ('f871a76fb7b15231306b634dd91b385c48e9298974308e28e161d845e3e6f060', '32ab2b87b3d52a974d069d5745510104:5d1cb747d2db61f7cb8525fd737a919a0e2eb9b68865538205351e827743f70f', 0, '2027-03-15 12:10:00+00');
INSERT INTO subscriptions VALUES ('store:one', '92bd7248-f302-43ee-97e1-8c6a7ead2d5c', '2027-03-15 12:00:00+00', '2027-06-13 12:00:00+00');
INSERT INTO usage_ledger VALUES ('92bd7248-f302-43ee-97e1-8c6a7ead2d5c', '2027-03-01', 12, 1);
INSERT INTO users VALUES ('92bd7248-f302-43ee-97e1-8c6a7ead2d5c', 'ana@example.com', 4096);
ALTER TABLE ONLY counters
    ADD CONSTRAINT counters_pkey PRIMARY KEY (key);
ALTER TABLE ONLY media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);
ALTER TABLE ONLY migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY usage_ledger
    ADD CONSTRAINT usage_ledger_pkey PRIMARY KEY (user_id, period_start);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX media_user_id_idx ON media USING btree (user_id);
CREATE INDEX sessions_user_id_idx ON sessions USING btree (user_id);
CREATE INDEX subscriptions_user_id_idx ON subscriptions USING btree (user_id);
ALTER TABLE ONLY media
    ADD CONSTRAINT media_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE;
