-- Finds the tags that a viewer's blocks can hide.
CREATE INDEX goods_tags_creator_index ON goods_tags (creator_id, store_id);
