-- One viewed post in 25 was reported by its first viewers. A fifth of those groups are open.
WITH reported_views AS (
    SELECT post_views.*, posts.text, row_number() OVER (PARTITION BY post_id ORDER BY last_counted_at)
    FROM post_views
    JOIN posts ON posts.id = post_id
    WHERE uuid_hash(post_id) % 25 = 0 AND user_id <> author_id
), groups AS (
    INSERT INTO report_groups (id, target_type, target_id, state, created_at, resolved_by, resolved_at)
    SELECT post_id, 'post', post_id, state, last_counted_at, moderators.id, CASE WHEN state <> 'open' THEN last_counted_at END
    FROM (
        SELECT *, (ARRAY['open', 'actioned', 'dismissed', 'dismissed', 'dismissed'])[1 + abs(uuid_hash(post_id) / 25 % 5)] AS state
        FROM reported_views
        WHERE row_number = 1
    ) AS first_views
    LEFT JOIN (SELECT id FROM users WHERE role = 'moderator') AS moderators ON state <> 'open'
)
INSERT INTO reports (id, group_id, reporter_id, reason, target_text, created_at)
SELECT md5(post_id::text || user_id)::uuid, post_id, user_id, (ARRAY['spam', 'scam', 'spam'])[row_number], text, last_counted_at
FROM reported_views
WHERE row_number <= 3;
