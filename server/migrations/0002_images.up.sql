CREATE TABLE images (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    -- The post, store or user that shows the image. NULL until the upload is attached.
    parent_id  uuid,
    width      integer NOT NULL CHECK (width > 0),
    height     integer NOT NULL CHECK (height > 0),
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX images_parent_index ON images (parent_id);
CREATE INDEX images_deleted_index ON images (deleted_at) WHERE deleted_at IS NOT NULL;
