CREATE TABLE users (
    id           uuid PRIMARY KEY,
    provider     text NOT NULL CHECK (provider IN ('platform', 'regionalA', 'regionalB')),
    provider_sub text NOT NULL,
    nickname     text,
    -- The nickname without differences of case, width, spacing or invisible characters.
    nickname_key text CONSTRAINT users_nickname_key_unique UNIQUE,
    avatar_id    uuid,
    role         text NOT NULL CHECK (role IN ('member', 'moderator')),
    created_at   timestamptz NOT NULL,
    UNIQUE (provider, provider_sub)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    rotated_at timestamptz
);
CREATE INDEX refresh_tokens_session_index ON refresh_tokens (session_id);
