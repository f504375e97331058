CREATE TABLE comments (
    id              uuid PRIMARY KEY,
    post_id         uuid NOT NULL REFERENCES posts,
    author_id       uuid NOT NULL REFERENCES users,
    parent_id       uuid,
    -- Ordering by these two columns lists each top-level comment, oldest first, before its replies.
    thread_id       uuid GENERATED ALWAYS AS (coalesce(parent_id, id)) STORED,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    -- These two columns let comments_parent_check require a top-level parent.
    is_reply        boolean GENERATED ALWAYS AS (parent_id IS NOT NULL) STORED,
    is_parent_reply boolean GENERATED ALWAYS AS (false) STORED,
    text            text NOT NULL,
    status          text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
    hidden_reason   report_reason,
    created_at      timestamptz NOT NULL,
    edited_at       timestamptz,
    UNIQUE (id, post_id, is_reply),
    CONSTRAINT comments_parent_check
        FOREIGN KEY (parent_id, post_id, is_parent_reply) REFERENCES comments (id, post_id, is_reply)
);
CREATE INDEX comments_thread_index ON comments (post_id, thread_id, sequence_number);
CREATE INDEX comments_author_index ON comments (author_id) WHERE status <> 'deleted';

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.status = 'active' THEN
        UPDATE post_counters SET comment_count = comment_count - 1 WHERE post_id = OLD.post_id;
    END IF;
    IF NEW.status = 'active' THEN
        UPDATE post_counters SET comment_count = comment_count + 1 WHERE post_id = NEW.post_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_comment_count AFTER INSERT OR UPDATE OF status ON comments
    FOR EACH ROW EXECUTE FUNCTION update_comment_count();
