-- A notification holds references and no text, so that reading it applies the visibility rule.
CREATE TABLE notifications (
    recipient_id uuid NOT NULL REFERENCES users,
    -- The recipients of one activity share its ID, which makes a repeated delivery a conflict.
    id           uuid NOT NULL,
    type         text NOT NULL,
    actor_id     uuid REFERENCES users,
    post_id      uuid REFERENCES posts,
    comment_id   uuid REFERENCES comments,
    store_id     uuid REFERENCES stores,
    review_id    uuid REFERENCES reviews,
    goods_tag_id uuid REFERENCES goods_tags,
    reason       report_reason,
    is_read      boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (recipient_id, id)
);
CREATE INDEX notifications_newest_index ON notifications (recipient_id, created_at, id);
CREATE INDEX notifications_unread_index ON notifications (recipient_id) WHERE NOT is_read;
CREATE INDEX notifications_goods_index ON notifications (goods_tag_id, created_at) WHERE type = 'goods_seen';
