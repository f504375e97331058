-- The notifications of the last three days are unread.
INSERT INTO notifications (recipient_id, id, type, actor_id, post_id, comment_id, store_id, review_id, created_at, is_read)
SELECT *, created_at < (SELECT max(created_at) - interval '3 days' FROM posts)
FROM (
    SELECT posts.author_id, posts.id, 'like', likes.user_id, posts.id, NULL::uuid, NULL::uuid, NULL::uuid, likes.created_at
    FROM (SELECT DISTINCT ON (post_id) * FROM likes ORDER BY post_id, created_at DESC) AS likes
    JOIN posts ON posts.id = likes.post_id
    UNION ALL
    SELECT posts.author_id, comments.id, 'comment', comments.author_id, posts.id, comments.id, NULL, NULL, comments.created_at
    FROM comments
    JOIN posts ON posts.id = comments.post_id
    UNION ALL
    SELECT stores.owner_id, reviews.id, 'review', reviews.author_id, NULL, NULL, stores.id, reviews.id, reviews.created_at
    FROM reviews
    JOIN stores ON stores.id = reviews.store_id
) AS activities (recipient_id, id, type, actor_id, post_id, comment_id, store_id, review_id, created_at)
WHERE recipient_id <> actor_id
ORDER BY created_at;
