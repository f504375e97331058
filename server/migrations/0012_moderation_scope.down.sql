ALTER TABLE posts DROP COLUMN is_hidden_with_store;

-- NOT VALID keeps the logged profile resets.
ALTER TABLE moderation_log
    DROP CONSTRAINT moderation_log_action_check,
    ADD CONSTRAINT moderation_log_action_check
        CHECK (action IN ('hide', 'unhide', 'dismiss', 'suspend', 'unsuspend')) NOT VALID;
