DROP TABLE saved_stores, stores;
DROP FUNCTION find_next_open_change, is_open, get_minute_of_week, list_open_bounds, project_coordinate;
DROP DOMAIN report_reason;
