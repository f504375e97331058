DROP TABLE likes, post_counters, posts;
DROP FUNCTION update_like_count, update_store_post_counts;
