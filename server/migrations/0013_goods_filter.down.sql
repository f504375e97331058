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

    INSERT INTO store_goods_search AS stored (store_id, location, grams)
    VALUES (store.id, project_coordinate(store.lng, store.lat), build_grams(goods_keys))
    ON CONFLICT (store_id) DO UPDATE SET location = excluded.location, grams = excluded.grams
    WHERE stored.location <-> excluded.location > 0 OR stored.grams <> excluded.grams;
    RETURN NULL;
END $$;

ALTER TABLE store_goods_search DROP COLUMN label_keys;
DROP INDEX goods_tag_additions_tag_index;
