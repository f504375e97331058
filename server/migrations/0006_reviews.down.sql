DROP TABLE reviews;
DROP FUNCTION update_store_rating;
