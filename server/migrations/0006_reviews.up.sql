CREATE TABLE reviews (
    id            uuid PRIMARY KEY,
    store_id      uuid NOT NULL REFERENCES stores,
    author_id     uuid NOT NULL REFERENCES users,
    rating        integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text          text NOT NULL,
    status        text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
    -- Deletion keeps the reason, so that a hidden review is still hidden when it is written again.
    hidden_reason report_reason,
    created_at    timestamptz NOT NULL,
    edited_at     timestamptz,
    UNIQUE (store_id, author_id)
);
CREATE INDEX reviews_store_index ON reviews (store_id, created_at, id) WHERE status <> 'deleted';
CREATE INDEX reviews_author_index ON reviews (author_id, created_at, id) INCLUDE (status) WHERE status <> 'deleted';

CREATE FUNCTION update_store_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.status = 'active' THEN
        UPDATE stores
        SET review_count = review_count - 1,
            rating_sum = rating_sum - OLD.rating,
            rating_counts[OLD.rating] = rating_counts[OLD.rating] - 1
        WHERE id = OLD.store_id;
    END IF;
    IF NEW.status = 'active' THEN
        UPDATE stores
        SET review_count = review_count + 1,
            rating_sum = rating_sum + NEW.rating,
            rating_counts[NEW.rating] = rating_counts[NEW.rating] + 1
        WHERE id = NEW.store_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_store_rating AFTER INSERT OR UPDATE OF status, rating ON reviews
    FOR EACH ROW EXECUTE FUNCTION update_store_rating();
