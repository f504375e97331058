CREATE TABLE posts (
    id             uuid PRIMARY KEY,
    author_id      uuid NOT NULL REFERENCES users,
    store_id       uuid REFERENCES stores,
    kind           text NOT NULL CHECK (kind IN ('feed', 'store')),
    -- NULL for a feed post, which exempts it from posts_store_owner_check.
    store_owner_id uuid GENERATED ALWAYS AS (CASE WHEN kind = 'store' THEN author_id END) STORED,
    text           text NOT NULL,
    text_key       text COLLATE "C" NOT NULL,
    image_ids      uuid[] NOT NULL CHECK (cardinality(image_ids) <= 4),
    status         text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
    hidden_reason  report_reason,
    created_at     timestamptz NOT NULL,
    edited_at      timestamptz,
    CHECK (kind = 'feed' OR store_id IS NOT NULL),
    CONSTRAINT posts_store_owner_check
        FOREIGN KEY (store_id, store_owner_id) REFERENCES stores (id, owner_id)
);
CREATE INDEX posts_newest_index ON posts (created_at, id) WHERE status <> 'deleted';
CREATE INDEX posts_store_index ON posts (store_id, created_at, id, kind) WHERE status <> 'deleted';
CREATE INDEX posts_author_index ON posts (author_id, created_at, id) INCLUDE (status) WHERE status <> 'deleted';

-- Counters have their own table so that a like does not rewrite the post and its index entries.
CREATE TABLE post_counters (
    post_id       uuid NOT NULL REFERENCES posts,
    like_count    integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
    comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
    view_count    integer NOT NULL DEFAULT 0 CHECK (view_count >= 0),
    PRIMARY KEY (post_id) INCLUDE (like_count, comment_count, view_count)
);

CREATE TABLE likes (
    post_id    uuid NOT NULL REFERENCES posts,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user_index ON likes (user_id, post_id);

CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE post_counters SET like_count = like_count + 1 WHERE post_id = NEW.post_id;
    ELSE
        UPDATE post_counters SET like_count = like_count - 1 WHERE post_id = OLD.post_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
    FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE TABLE post_views (
    user_id         uuid NOT NULL REFERENCES users,
    post_id         uuid NOT NULL REFERENCES posts,
    last_counted_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, post_id)
);

CREATE FUNCTION update_view_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE post_counters SET view_count = view_count + 1 WHERE post_id = NEW.post_id;
    RETURN NULL;
END $$;
CREATE TRIGGER update_view_count AFTER INSERT OR UPDATE OF last_counted_at ON post_views
    FOR EACH ROW EXECUTE FUNCTION update_view_count();

CREATE FUNCTION update_store_post_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Locking in ID order prevents a deadlock between posts that move in opposite directions.
    PERFORM FROM stores WHERE id IN (OLD.store_id, NEW.store_id) ORDER BY id FOR NO KEY UPDATE;

    IF OLD.status = 'active' THEN
        UPDATE stores
        SET post_count = post_count - 1,
            store_post_count = store_post_count - (OLD.kind = 'store')::integer
        WHERE id = OLD.store_id;
    END IF;
    IF NEW.status = 'active' THEN
        UPDATE stores
        SET post_count = post_count + 1,
            store_post_count = store_post_count + (NEW.kind = 'store')::integer
        WHERE id = NEW.store_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_store_post_counts AFTER INSERT OR UPDATE OF status, store_id ON posts
    FOR EACH ROW EXECUTE FUNCTION update_store_post_counts();
