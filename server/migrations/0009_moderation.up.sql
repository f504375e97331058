-- Everything that can be reported, in one shape. post_id and store_id name the screens that show it.
CREATE VIEW moderation_targets (type, id, author_id, status, text, image_id, post_id, store_id) AS
    SELECT 'post'::text, id, author_id, status, text, image_ids[1], id, store_id
    FROM posts
    UNION ALL
    SELECT 'comment'::text, id, author_id, status, text, NULL::uuid, post_id, NULL::uuid
    FROM comments
    UNION ALL
    SELECT 'review'::text, id, author_id, status, text, NULL::uuid, NULL::uuid, store_id
    FROM reviews
    UNION ALL
    SELECT
        'store'::text, id, owner_id, status,
        concat_ws(E'\n', name, address, nullif(description, ''), nullif(array_to_string(tags, ', '), '')),
        image_ids[1], NULL::uuid, id
    FROM stores
    UNION ALL
    SELECT 'goods_tag'::text, id, creator_id, status, label, NULL::uuid, NULL::uuid, store_id
    FROM goods_tags
    UNION ALL
    SELECT
        'user'::text, id, id,
        CASE WHEN deleted_at IS NOT NULL THEN 'deleted' WHEN suspended_at IS NOT NULL THEN 'hidden' ELSE 'active' END,
        coalesce(nickname, ''), avatar_id, NULL::uuid, NULL::uuid
    FROM users;

-- The reports of one target that are resolved together.
CREATE TABLE report_groups (
    id          uuid PRIMARY KEY,
    target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'review', 'store', 'goods_tag', 'user')),
    target_id   uuid NOT NULL,
    state       text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
    created_at  timestamptz NOT NULL,
    resolved_by uuid REFERENCES users,
    resolved_at timestamptz,
    CHECK ((state = 'open') = (resolved_at IS NULL))
);
CREATE UNIQUE INDEX report_groups_open_index ON report_groups (target_type, target_id) WHERE state = 'open';
CREATE INDEX report_groups_newest_index ON report_groups (created_at, id);
CREATE INDEX report_groups_state_index ON report_groups (state, created_at, id);

CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    group_id    uuid NOT NULL REFERENCES report_groups,
    reporter_id uuid NOT NULL REFERENCES users,
    reason      report_reason NOT NULL,
    -- The target's text at the time of the report.
    target_text text NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (group_id, reporter_id)
);

CREATE TABLE moderation_log (
    id           uuid PRIMARY KEY,
    moderator_id uuid NOT NULL REFERENCES users,
    action       text NOT NULL CHECK (action IN ('hide', 'unhide', 'dismiss', 'suspend', 'unsuspend')),
    target_type  text NOT NULL,
    target_id    uuid NOT NULL,
    reason       report_reason,
    created_at   timestamptz NOT NULL
);
