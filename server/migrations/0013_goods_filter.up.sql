CREATE INDEX goods_tag_additions_tag_index ON goods_tag_additions (tag_id, user_id);

-- The keys of the active goods tags, separated by spaces. They confirm a match of grams without
-- reading the tags.
ALTER TABLE store_goods_search ADD COLUMN label_keys text COLLATE "C" NOT NULL DEFAULT '';

UPDATE store_goods_search
SET label_keys = tags.label_keys
FROM (
    SELECT store_id, string_agg(label_key, ' ' ORDER BY label_key) AS label_keys
    FROM goods_tags
    WHERE status = 'active'
    GROUP BY store_id
) AS tags
WHERE tags.store_id = store_goods_search.store_id;

CREATE OR REPLACE FUNCTION update_store_search() RETURNS trigger LANGUAGE plpgsql AS $$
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

    INSERT INTO store_goods_search AS stored (store_id, location, grams, label_keys)
    VALUES (store.id, project_coordinate(store.lng, store.lat), build_grams(goods_keys), goods_keys)
    ON CONFLICT (store_id) DO UPDATE
    SET location = excluded.location, grams = excluded.grams, label_keys = excluded.label_keys
    WHERE stored.location <-> excluded.location > 0 OR stored.label_keys <> excluded.label_keys;
    RETURN NULL;
END $$;
