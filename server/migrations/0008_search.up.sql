-- Returns the unigrams and bigrams of search_text. Unlike pg_trgm and to_tsvector, the result does
-- not depend on the database locale, and it serves terms of one or two syllables.
CREATE FUNCTION build_grams(search_text text) RETURNS tsvector
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN array_to_tsvector(ARRAY(
        SELECT substr(search_text, start_index, gram_length)
        FROM generate_series(1, length(search_text)) AS start_index, generate_series(1, 2) AS gram_length
    ));

-- The grams have their own tables so that other updates do not rewrite their index entries.
CREATE TABLE post_search (
    post_id    uuid PRIMARY KEY REFERENCES posts,
    -- A copy, so that matches can be sorted without reading their posts.
    created_at timestamptz NOT NULL,
    grams      tsvector NOT NULL
);
CREATE INDEX post_search_grams_index ON post_search USING gin (grams) WITH (fastupdate = off);

CREATE TABLE store_search (
    store_id    uuid PRIMARY KEY REFERENCES stores,
    -- stores.search_key and the keys of the active goods tags, separated by spaces.
    search_text text COLLATE "C" NOT NULL,
    grams       tsvector GENERATED ALWAYS AS (build_grams(search_text)) STORED
);
CREATE INDEX store_search_grams_index ON store_search USING gin (grams) WITH (fastupdate = off);

CREATE FUNCTION update_post_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO post_search (post_id, created_at, grams)
    VALUES (NEW.id, NEW.created_at, build_grams(NEW.text_key))
    ON CONFLICT (post_id) DO UPDATE SET grams = excluded.grams;
    RETURN NULL;
END $$;
CREATE TRIGGER update_post_search AFTER INSERT OR UPDATE OF text_key ON posts
    FOR EACH ROW EXECUTE FUNCTION update_post_search();

CREATE FUNCTION update_store_search() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    store stores;
BEGIN
    IF TG_TABLE_NAME = 'stores' THEN
        store := NEW;
    ELSE
        -- After the lock, the next statement sees the tags of every concurrent transaction.
        SELECT * INTO store FROM stores WHERE id = NEW.store_id FOR NO KEY UPDATE;
    END IF;

    INSERT INTO store_search (store_id, search_text)
    SELECT store.id, concat_ws(' ', store.search_key, string_agg(label_key, ' ' ORDER BY label_key))
    FROM goods_tags
    WHERE store_id = store.id AND status = 'active'
    ON CONFLICT (store_id) DO UPDATE SET search_text = excluded.search_text
    WHERE store_search.search_text <> excluded.search_text;
    RETURN NULL;
END $$;
CREATE TRIGGER update_store_search AFTER INSERT OR UPDATE OF search_key ON stores
    FOR EACH ROW EXECUTE FUNCTION update_store_search();
CREATE TRIGGER update_store_search AFTER INSERT OR UPDATE OF status ON goods_tags
    FOR EACH ROW EXECUTE FUNCTION update_store_search();

-- The sort orders of a post search.
CREATE INDEX post_search_newest_index ON post_search (created_at, post_id);
CREATE INDEX post_counters_likes_index ON post_counters (like_count, post_id);
CREATE INDEX post_counters_comments_index ON post_counters (comment_count, post_id);
CREATE INDEX post_counters_views_index ON post_counters (view_count, post_id);

-- The prefix queries of a limited search.
CREATE INDEX posts_prefix_index ON posts (left(text_key, 20)) WHERE status <> 'deleted';
CREATE INDEX stores_prefix_index ON stores (left(name_key, 20)) WHERE status <> 'deleted';
