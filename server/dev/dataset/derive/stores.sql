-- A tag was added by its creator, and by a quarter of the first reviewers of its store.
INSERT INTO goods_tag_additions (tag_id, user_id)
SELECT id, creator_id FROM goods_tags WHERE status <> 'deleted'
UNION
SELECT goods_tags.id, reviewers.author_id
FROM goods_tags
JOIN (
    SELECT store_id, author_id, row_number() OVER (PARTITION BY store_id ORDER BY id) FROM reviews
) AS reviewers USING (store_id)
WHERE status <> 'deleted' AND row_number <= 20 AND (uuid_hash(goods_tags.id) + row_number) % 4 = 0;

INSERT INTO stock_reports (tag_id, user_id, reported_at)
SELECT tag_id, user_id, reported_at
FROM goods_tag_additions
JOIN goods_tags ON goods_tags.id = tag_id
WHERE reported_at > (SELECT max(reported_at) - interval '7 days' FROM goods_tags)
ORDER BY reported_at;

UPDATE goods_tags
SET addition_count = counts.addition_count, report_count = counts.report_count
FROM (
    SELECT tag_id, count(*) AS addition_count, count(reported_at) AS report_count
    FROM goods_tag_additions
    LEFT JOIN stock_reports USING (tag_id, user_id)
    GROUP BY tag_id
) AS counts
WHERE id = tag_id;

INSERT INTO goods_labels (label_key, label, store_count, report_count)
SELECT
    label_key, min(label),
    sum(count_if_active(stores.status, count_if_active(goods_tags.status, 1))),
    sum(count_if_active(stores.status, count_if_active(goods_tags.status, report_count)))
FROM goods_tags
JOIN stores ON stores.id = store_id
GROUP BY label_key;

UPDATE stores
SET post_count = counts.post_count, store_post_count = counts.store_post_count
FROM (
    SELECT store_id, count(*) AS post_count, count(store_owner_id) AS store_post_count
    FROM posts
    WHERE status = 'active'
    GROUP BY store_id
) AS counts
WHERE id = store_id;

UPDATE stores
SET (review_count, rating_sum, rating_counts) = (
        SELECT sum(count), sum(count * stars), array_agg(count ORDER BY stars)
        FROM generate_series(1, 5) AS stars,
            LATERAL (SELECT count(*) FROM reviews WHERE store_id = stores.id AND status = 'active' AND rating = stars) AS counts
    ),
    open_bounds = (
        SELECT list_open_bounds(range_agg(int4range(
            day_start + date_part('epoch', "opensAt")::integer / 60,
            day_start + date_part('epoch', "closesAt")::integer / 60 + ("closesAt" <= "opensAt")::integer * 1440
        )))
        FROM jsonb_to_recordset(opening_hours) AS hours (weekday integer, "opensAt" time, "closesAt" time),
            generate_series((weekday - 8) * 1440, (weekday + 6) * 1440, 7 * 1440) AS day_start
    );

WITH documents AS (
    SELECT stores.*, coalesce((
        SELECT string_agg(label_key, ' ' ORDER BY label_key) FROM goods_tags WHERE store_id = stores.id AND status = 'active'
    ), '') AS goods_keys
    FROM stores
), texts AS (
    INSERT INTO store_search (store_id, created_at, search_text)
    SELECT id, created_at, search_key || ' ' || goods_keys FROM documents
)
INSERT INTO store_goods_search (store_id, location, grams, label_keys)
SELECT id, project_coordinate(lng, lat), build_grams(goods_keys), goods_keys FROM documents;
