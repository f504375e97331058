DROP TABLE post_views, likes, post_counters, posts;
DROP FUNCTION update_like_count, update_view_count, update_store_post_counts;
