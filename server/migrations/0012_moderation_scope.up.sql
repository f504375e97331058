-- True for a store post that is hidden only because its store is, and that is restored with it.
ALTER TABLE posts ADD COLUMN is_hidden_with_store boolean NOT NULL DEFAULT false;

UPDATE posts
SET status = 'hidden', hidden_reason = stores.hidden_reason, is_hidden_with_store = true
FROM stores
WHERE stores.id = posts.store_id AND stores.status = 'hidden' AND posts.kind = 'store' AND posts.status = 'active';

ALTER TABLE moderation_log
    DROP CONSTRAINT moderation_log_action_check,
    ADD CONSTRAINT moderation_log_action_check
        CHECK (action IN ('hide', 'unhide', 'dismiss', 'suspend', 'unsuspend', 'reset_profile'));
