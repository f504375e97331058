CREATE TABLE users (
    id                uuid PRIMARY KEY,
    provider          text NOT NULL CHECK (provider IN ('platform', 'regionalA', 'regionalB')),
    provider_sub      text,
    nickname          text,
    -- The nickname without differences of case, width, spacing or invisible characters.
    nickname_key      text CONSTRAINT users_nickname_key_unique UNIQUE,
    avatar_id         uuid,
    role              text NOT NULL CHECK (role IN ('member', 'moderator')),
    created_at        timestamptz NOT NULL,
    terms_accepted_at timestamptz,
    suspended_at      timestamptz,
    deleted_at        timestamptz,
    -- Kept only if the account was suspended when deleted, so that a new account stays suspended.
    provider_sub_hash bytea,
    UNIQUE (provider, provider_sub),
    -- A deleted account is an anonymized row.
    CHECK ((deleted_at IS NULL) = (provider_sub IS NOT NULL)),
    CHECK (deleted_at IS NULL OR num_nonnulls(nickname, nickname_key, avatar_id) = 0)
);
CREATE INDEX users_provider_sub_hash_index ON users (provider_sub_hash) WHERE provider_sub_hash IS NOT NULL;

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
CREATE INDEX refresh_tokens_expiry_index ON refresh_tokens (expires_at);

CREATE TABLE nonces (
    nonce_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id);

CREATE TABLE idempotency_keys (
    user_id       uuid NOT NULL REFERENCES users,
    resource_type text NOT NULL,
    key           text NOT NULL,
    resource_id   uuid NOT NULL,
    PRIMARY KEY (user_id, resource_type, key)
);
