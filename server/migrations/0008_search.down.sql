DROP INDEX stores_prefix_index, posts_prefix_index;
DROP INDEX post_counters_views_index, post_counters_comments_index, post_counters_likes_index;
DROP INDEX goods_labels_grams_index;
DROP TABLE store_goods_search, store_search, post_search;
DROP FUNCTION update_store_search, update_post_search, build_grams CASCADE;
