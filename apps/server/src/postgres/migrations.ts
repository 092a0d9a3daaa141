import { MONTHLY_AI_REQUESTS, MONTHLY_CHARACTERS } from '@vireo/contracts';

/** In order, and only ever appended to. New limits need a step that replaces `within_allowance`. */
export const MIGRATIONS: string[] = [
  `CREATE TABLE users (
     id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
     email text NOT NULL UNIQUE,
     media_bytes integer NOT NULL DEFAULT 0 CHECK (media_bytes >= 0)
   );

   CREATE TABLE sessions (
     token_hash text PRIMARY KEY,
     user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
   );
   CREATE INDEX ON sessions (user_id);

   CREATE TABLE media (
     id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
     user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
     type text NOT NULL,
     size integer NOT NULL,
     bytes bytea NOT NULL
   );
   CREATE INDEX ON media (user_id);
   -- Audio hardly compresses.
   ALTER TABLE media ALTER bytes SET STORAGE EXTERNAL;

   CREATE TABLE sign_in_codes (
     address_hash text PRIMARY KEY,
     code_hash text NOT NULL,
     tries integer NOT NULL DEFAULT 0,
     expires_at timestamptz NOT NULL
   );

   CREATE TABLE counters (
     key text PRIMARY KEY,
     count integer NOT NULL,
     expires_at timestamptz NOT NULL
   );

   -- These two outlive a deleted user, so they have no foreign key.
   CREATE TABLE subscriptions (
     id text PRIMARY KEY,
     user_id uuid NOT NULL,
     issued_at timestamptz NOT NULL,
     expires_at timestamptz NOT NULL
   );
   CREATE INDEX ON subscriptions (user_id);

   CREATE TABLE usage_ledger (
     user_id uuid NOT NULL,
     period_start date NOT NULL CHECK (extract(day FROM period_start) = 1),
     chars_used integer NOT NULL,
     ai_requests_used integer NOT NULL,
     PRIMARY KEY (user_id, period_start),
     CONSTRAINT within_allowance CHECK (
       chars_used BETWEEN 0 AND ${MONTHLY_CHARACTERS}
       AND ai_requests_used BETWEEN 0 AND ${MONTHLY_AI_REQUESTS}
     )
   );`,
];
