INSERT INTO images (id, owner_id, parent_id, created_at, width, height)
SELECT *, 1600, 1200
FROM (
    SELECT unnest(image_ids), author_id, id, created_at FROM posts
    UNION ALL
    SELECT unnest(image_ids), owner_id, id, created_at FROM stores
    UNION ALL
    SELECT avatar_id, id, id, created_at FROM users WHERE avatar_id IS NOT NULL
) AS attachments (id, owner_id, parent_id, created_at);
