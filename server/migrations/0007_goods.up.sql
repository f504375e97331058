CREATE TABLE goods_labels (
    label_key   text COLLATE "C" PRIMARY KEY,
    label       text NOT NULL,
    -- The number of active stores that have the label as an active tag.
    store_count integer NOT NULL DEFAULT 0 CHECK (store_count >= 0)
);
CREATE INDEX goods_labels_count_index ON goods_labels (store_count DESC, label_key);

CREATE TABLE goods_tags (
    id             uuid PRIMARY KEY,
    store_id       uuid NOT NULL REFERENCES stores,
    creator_id     uuid NOT NULL REFERENCES users,
    label          text NOT NULL,
    label_key      text COLLATE "C" NOT NULL REFERENCES goods_labels,
    addition_count integer NOT NULL DEFAULT 0 CHECK (addition_count >= 0),
    -- The latest stock report.
    availability   text NOT NULL CHECK (availability IN ('in_stock', 'sold_out')),
    reported_at    timestamptz NOT NULL,
    status         text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
    -- Deletion keeps the reason, so that a hidden tag is still hidden when it is added again.
    hidden_reason  report_reason,
    UNIQUE (store_id, label_key)
);
CREATE INDEX goods_tags_label_index ON goods_tags (label_key) WHERE status = 'active';

CREATE TABLE goods_tag_additions (
    tag_id  uuid NOT NULL REFERENCES goods_tags,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (user_id, tag_id)
);

-- One row for each member and tag, so that repeated reports do not make a label trend.
CREATE TABLE stock_reports (
    tag_id      uuid NOT NULL REFERENCES goods_tags,
    user_id     uuid NOT NULL REFERENCES users,
    reported_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, tag_id)
);
CREATE INDEX stock_reports_time_index ON stock_reports (reported_at);

CREATE TABLE watches (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    label      text NOT NULL,
    label_key  text COLLATE "C" NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, label_key)
);
CREATE INDEX watches_label_index ON watches (label_key);

CREATE FUNCTION update_addition_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE goods_tags SET addition_count = addition_count + 1 WHERE id = NEW.tag_id;
    ELSE
        UPDATE goods_tags SET addition_count = addition_count - 1 WHERE id = OLD.tag_id;
        UPDATE goods_tags SET status = 'deleted' WHERE id = OLD.tag_id AND addition_count = 0;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_addition_count AFTER INSERT OR DELETE ON goods_tag_additions
    FOR EACH ROW EXECUTE FUNCTION update_addition_count();

-- Returns what a status change adds to a count of active rows. old_status is NULL for a new row.
CREATE FUNCTION get_active_delta(old_status text, new_status text) RETURNS integer
    LANGUAGE sql IMMUTABLE
    RETURN (new_status = 'active')::integer - (old_status IS NOT DISTINCT FROM 'active')::integer;

CREATE FUNCTION update_label_count_of_tag() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- The lock serializes this change with a change to the store's status.
    IF (SELECT status FROM stores WHERE id = NEW.store_id FOR NO KEY UPDATE) = 'active' THEN
        UPDATE goods_labels
        SET store_count = store_count + get_active_delta(OLD.status, NEW.status)
        WHERE label_key = NEW.label_key AND get_active_delta(OLD.status, NEW.status) <> 0;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_label_count AFTER INSERT OR UPDATE OF status ON goods_tags
    FOR EACH ROW EXECUTE FUNCTION update_label_count_of_tag();

CREATE FUNCTION update_label_counts_of_store() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    label_keys text[] := ARRAY(SELECT label_key FROM goods_tags WHERE store_id = NEW.id AND status = 'active');
BEGIN
    -- Locking in key order prevents a deadlock between stores that share labels.
    PERFORM FROM goods_labels WHERE label_key = ANY(label_keys) ORDER BY label_key FOR NO KEY UPDATE;

    UPDATE goods_labels
    SET store_count = store_count + get_active_delta(OLD.status, NEW.status)
    WHERE label_key = ANY(label_keys);
    RETURN NULL;
END $$;
CREATE TRIGGER update_label_counts AFTER UPDATE OF status ON stores
    FOR EACH ROW EXECUTE FUNCTION update_label_counts_of_store();
