DROP TABLE refresh_tokens, sessions, users;
