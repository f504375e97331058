DROP TABLE idempotency_keys, blocks, nonces, refresh_tokens, sessions, users;
