DROP TABLE comments;
DROP FUNCTION update_comment_count;
