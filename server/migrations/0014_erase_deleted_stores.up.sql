UPDATE stores
SET name = '', name_key = '', tags = '{}', address = '', lat = 0, lng = 0, geohash = 's00000000',
    opening_hours = '[]', open_bounds = NULL
WHERE status = 'deleted';
