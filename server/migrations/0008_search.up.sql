-- Returns the unigrams and bigrams of search_text. Unlike pg_trgm and to_tsvector, the result does
-- not depend on the database locale, and it serves terms of one or two syllables.
-- The cost keeps the planner from calling it for each row where an index has the result.
CREATE FUNCTION build_grams(search_text text) RETURNS tsvector
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
DECLARE
    grams text[] := string_to_array(search_text, NULL);
BEGIN
    FOR end_index IN 2..cardinality(grams) LOOP
        grams := array_append(grams, grams[end_index - 1] || grams[end_index]);
    END LOOP;
    RETURN array_to_tsvector(grams);
END $$;

-- The searched texts have their own tables, so that other updates do not rewrite their index
-- entries, and so that matches are checked and sorted without reading their posts or stores.
CREATE TABLE post_search (
    post_id    uuid PRIMARY KEY REFERENCES posts,
    created_at timestamptz NOT NULL,
    text_key   text COLLATE "C" NOT NULL
);
CREATE INDEX post_search_grams_index ON post_search USING gin (build_grams(text_key)) WITH (fastupdate = off);

CREATE TABLE store_search (
    store_id    uuid PRIMARY KEY REFERENCES stores,
    created_at  timestamptz NOT NULL,
    -- stores.search_key and the keys of the active goods tags, separated by spaces.
    search_text text COLLATE "C" NOT NULL
);
CREATE INDEX store_search_grams_index ON store_search USING gin (build_grams(search_text)) WITH (fastupdate = off);

-- Each node of this index has a signature of the goods below it, so a nearest-neighbour scan skips
-- the areas that lack the requested goods.
CREATE TABLE store_goods_search (
    store_id uuid PRIMARY KEY REFERENCES stores,
    location point NOT NULL,
    grams    tsvector NOT NULL
);
CREATE INDEX store_goods_search_index ON store_goods_search USING gist (location, grams tsvector_ops (siglen = 512));

CREATE INDEX goods_labels_grams_index ON goods_labels USING gin (build_grams(label_key)) WITH (fastupdate = off);

CREATE FUNCTION update_post_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO post_search (post_id, created_at, text_key)
    VALUES (NEW.id, NEW.created_at, NEW.text_key)
    ON CONFLICT (post_id) DO UPDATE SET text_key = excluded.text_key;
    RETURN NULL;
END $$;
CREATE TRIGGER update_post_search AFTER INSERT OR UPDATE OF text_key ON posts
    FOR EACH ROW EXECUTE FUNCTION update_post_search();

CREATE FUNCTION update_store_search() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    store stores;
    goods_keys text;
BEGIN
    IF TG_TABLE_NAME = 'stores' THEN
        store := NEW;
    ELSE
        -- After the lock, the next statement sees the tags of every concurrent transaction.
        SELECT * INTO store FROM stores WHERE id = NEW.store_id FOR NO KEY UPDATE;
    END IF;

    SELECT coalesce(string_agg(label_key, ' ' ORDER BY label_key), '') INTO goods_keys
    FROM goods_tags
    WHERE store_id = store.id AND status = 'active';

    INSERT INTO store_search (store_id, created_at, search_text)
    VALUES (store.id, store.created_at, store.search_key || ' ' || goods_keys)
    ON CONFLICT (store_id) DO UPDATE SET search_text = excluded.search_text
    WHERE store_search.search_text <> excluded.search_text;

    INSERT INTO store_goods_search AS stored (store_id, location, grams)
    VALUES (store.id, project_coordinate(store.lng, store.lat), build_grams(goods_keys))
    ON CONFLICT (store_id) DO UPDATE SET location = excluded.location, grams = excluded.grams
    WHERE stored.location <-> excluded.location > 0 OR stored.grams <> excluded.grams;
    RETURN NULL;
END $$;
CREATE TRIGGER update_store_search AFTER INSERT OR UPDATE OF search_key, lat, lng ON stores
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
