CREATE TABLE goods_labels (
    label_key    text COLLATE "C" PRIMARY KEY,
    label        text NOT NULL,
    -- The number of active stores that have the label as an active tag.
    store_count  integer NOT NULL DEFAULT 0 CHECK (store_count >= 0),
    -- The number of stock reports of those tags.
    report_count integer NOT NULL DEFAULT 0 CHECK (report_count >= 0)
);
CREATE INDEX goods_labels_count_index ON goods_labels (store_count DESC, label_key);
CREATE INDEX goods_labels_trending_index ON goods_labels (report_count DESC, label_key) WHERE report_count > 0;

CREATE TABLE goods_tags (
    id             uuid PRIMARY KEY,
    store_id       uuid NOT NULL REFERENCES stores,
    creator_id     uuid NOT NULL REFERENCES users,
    label          text NOT NULL,
    label_key      text COLLATE "C" NOT NULL REFERENCES goods_labels,
    addition_count integer NOT NULL DEFAULT 0 CHECK (addition_count >= 0),
    report_count   integer NOT NULL DEFAULT 0 CHECK (report_count >= 0),
    -- The latest stock report.
    availability   text NOT NULL CHECK (availability IN ('in_stock', 'sold_out')),
    reported_at    timestamptz NOT NULL,
    status         text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
    -- Deletion keeps the reason, so that a hidden tag is still hidden when it is added again.
    hidden_reason  report_reason,
    UNIQUE (store_id, label_key)
);
-- The tags of a store are on different pages, which this index saves a goods filter from reading.
CREATE INDEX goods_tags_match_index ON goods_tags (store_id)
    INCLUDE (label_key, id, creator_id, status, label, availability, reported_at) WHERE status = 'active';

CREATE TABLE goods_tag_additions (
    tag_id  uuid NOT NULL REFERENCES goods_tags,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (user_id, tag_id)
);

-- One row for each member and tag, so that repeated reports do not make a label trend.
-- A row is deleted when it leaves the trending period.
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

CREATE FUNCTION update_report_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE goods_tags SET report_count = report_count + 1 WHERE id = NEW.tag_id;
    ELSE
        UPDATE goods_tags SET report_count = report_count - 1 WHERE id = OLD.tag_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_report_count AFTER INSERT OR DELETE ON stock_reports
    FOR EACH ROW EXECUTE FUNCTION update_report_count();

-- Returns what a row adds to a sum of amount over active rows. status is NULL before an insert.
CREATE FUNCTION count_if_active(status text, amount integer) RETURNS integer
    LANGUAGE sql IMMUTABLE
    RETURN CASE WHEN status = 'active' THEN amount ELSE 0 END;

CREATE FUNCTION update_label_counts_of_tag() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    store_delta integer := count_if_active(NEW.status, 1) - count_if_active(OLD.status, 1);
    report_delta integer := count_if_active(NEW.status, NEW.report_count) - count_if_active(OLD.status, OLD.report_count);
BEGIN
    -- The lock serializes this change with a change to the store's status.
    IF (SELECT status FROM stores WHERE id = NEW.store_id FOR NO KEY UPDATE) = 'active' THEN
        UPDATE goods_labels
        SET store_count = store_count + store_delta, report_count = report_count + report_delta
        WHERE label_key = NEW.label_key AND (store_delta, report_delta) <> (0, 0);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_label_counts AFTER INSERT OR UPDATE OF status, report_count ON goods_tags
    FOR EACH ROW EXECUTE FUNCTION update_label_counts_of_tag();

CREATE FUNCTION update_label_counts_of_store() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    label_keys text[] := ARRAY(SELECT label_key FROM goods_tags WHERE store_id = NEW.id AND status = 'active');
    store_delta integer := count_if_active(NEW.status, 1) - count_if_active(OLD.status, 1);
BEGIN
    -- Locking in key order prevents a deadlock between stores that share labels.
    PERFORM FROM goods_labels WHERE label_key = ANY(label_keys) ORDER BY label_key FOR NO KEY UPDATE;

    UPDATE goods_labels
    SET store_count = store_count + store_delta,
        report_count = goods_labels.report_count + store_delta * goods_tags.report_count
    FROM goods_tags
    WHERE goods_tags.store_id = NEW.id AND goods_tags.status = 'active' AND goods_tags.label_key = goods_labels.label_key;
    RETURN NULL;
END $$;
CREATE TRIGGER update_label_counts AFTER UPDATE OF status ON stores
    FOR EACH ROW EXECUTE FUNCTION update_label_counts_of_store();
