DROP TABLE stores;
DROP FUNCTION project_coordinate;
