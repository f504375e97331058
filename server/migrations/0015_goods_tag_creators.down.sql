DROP INDEX goods_tags_creator_index;
