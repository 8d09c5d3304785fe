-- A login. It outlives its profile when the user deletes their data but keeps the account.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lower-cased by the server.
    email text NOT NULL UNIQUE,
    password_hash text,
    email_verified_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE magic_links (
    code_hash bytea PRIMARY KEY,
    email text NOT NULL,
    -- Set on a verification link, which only a session of this user can redeem.
    required_user_id uuid REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE profiles (
    id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    display_name text NOT NULL,
    phone text NOT NULL DEFAULT '',
    contact_note text NOT NULL DEFAULT '',
    invite_code text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TYPE push_platform AS ENUM ('ios', 'android');

-- A push token is deleted with the session that registered it.
CREATE TABLE push_tokens (
    profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform push_platform NOT NULL
);

-- user_id has no foreign key: the request remains after its user is deleted.
CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL,
    requested_at timestamptz NOT NULL,
    completed_at timestamptz
);
CREATE INDEX ON deletion_requests (id) WHERE completed_at IS NULL;
