INSERT INTO post_counters (post_id, like_count, comment_count, view_count)
SELECT id, coalesce(likes.count, 0), coalesce(comments.count, 0), coalesce(views.count, 0)
FROM posts
LEFT JOIN (SELECT post_id AS id, count(*) FROM likes GROUP BY 1) AS likes USING (id)
LEFT JOIN (SELECT post_id AS id, count(*) FROM comments WHERE status = 'active' GROUP BY 1) AS comments USING (id)
LEFT JOIN (SELECT post_id AS id, count(*) FROM post_views GROUP BY 1) AS views USING (id)
ORDER BY id;

INSERT INTO post_search (post_id, created_at, text_key)
SELECT id, created_at, text_key FROM posts ORDER BY id;
