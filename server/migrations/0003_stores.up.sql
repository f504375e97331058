CREATE DOMAIN report_reason AS text CHECK (
    VALUE IN ('spam', 'scam', 'harassment', 'inappropriate', 'false_information', 'closed_down', 'other')
);

CREATE TABLE stores (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES users,
    name             text NOT NULL,
    name_key         text COLLATE "C" NOT NULL,
    -- The comparison keys of the name, the address and the tags, separated by spaces.
    search_key       text NOT NULL,
    categories       text[] NOT NULL CHECK (
        cardinality(categories) BETWEEN 1 AND 3
        AND categories <@ '{capsule_toys,figures,character_goods,trading_cards,lottery_prize_goods,other}'
    ),
    description      text NOT NULL,
    tags             text[] NOT NULL CHECK (cardinality(tags) <= 10),
    image_ids        uuid[] NOT NULL CHECK (cardinality(image_ids) <= 8),
    phone            text NOT NULL,
    website          text NOT NULL,
    lat              double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng              double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    geohash          text NOT NULL CHECK (length(geohash) = 9),
    address          text NOT NULL,
    -- The check fails for a zone that PostgreSQL does not know, which would make reads fail.
    time_zone        text NOT NULL CHECK (timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL),
    opening_hours    jsonb NOT NULL,
    -- opening_hours as ascending minutes from Monday 00:00, for the previous, current and next week.
    -- Openings and closings alternate. NULL if the hours are unknown.
    open_bounds      integer[],
    status           text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
    hidden_reason    report_reason,
    post_count       integer NOT NULL DEFAULT 0 CHECK (post_count >= 0),
    store_post_count integer NOT NULL DEFAULT 0 CHECK (store_post_count >= 0),
    review_count     integer NOT NULL DEFAULT 0 CHECK (review_count >= 0),
    rating_sum       integer NOT NULL DEFAULT 0 CHECK (rating_sum >= 0),
    rating_counts    integer[] NOT NULL DEFAULT '{0,0,0,0,0}' CHECK (0 <= ALL(rating_counts)),
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL,
    UNIQUE (id, owner_id)
);

-- Projects a coordinate so that planar distance approximates ground distance in Korea, where the
-- cosine of the latitude is 0.8.
CREATE FUNCTION project_coordinate(lng double precision, lat double precision) RETURNS point
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN point(lng * 0.8, lat);

CREATE INDEX stores_location_index ON stores
    USING gist (project_coordinate(lng, lat), array_to_tsvector(categories) tsvector_ops (siglen = 16))
    WHERE status <> 'deleted';
CREATE INDEX stores_newest_index ON stores (created_at, id) WHERE status <> 'deleted';
CREATE INDEX stores_owner_index ON stores (owner_id, created_at, id) INCLUDE (status) WHERE status <> 'deleted';

-- Returns the value of stores.open_bounds. The end of the next week is not a closing.
CREATE FUNCTION list_open_bounds(open_minutes int4multirange) RETURNS integer[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (
        SELECT array_agg(bound ORDER BY bound)
        FROM unnest(open_minutes) AS period, unnest(ARRAY[lower(period), upper(period)]) AS bound
        WHERE bound < 2 * 7 * 24 * 60
    );

-- The epoch is a Thursday, three days after the start of its week.
CREATE FUNCTION get_minute_of_week(local_time timestamp) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (floor(date_part('epoch', local_time) / 60)::integer + 3 * 24 * 60) % (7 * 24 * 60);

-- Returns NULL if the hours are unknown. width_bucket counts the bounds that have passed.
CREATE FUNCTION is_open(open_bounds integer[], local_time timestamp) RETURNS boolean
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN width_bucket(get_minute_of_week(local_time), open_bounds) % 2 = 1;

-- Returns the local time at which is_open next changes, or NULL if it never does.
CREATE FUNCTION find_next_open_change(open_bounds integer[], local_time timestamp) RETURNS timestamp
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN date_trunc('week', local_time)
        + make_interval(mins => open_bounds[width_bucket(get_minute_of_week(local_time), open_bounds) + 1]);

CREATE TABLE saved_stores (
    user_id    uuid NOT NULL REFERENCES users,
    store_id   uuid NOT NULL REFERENCES stores,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, store_id)
);
CREATE INDEX saved_stores_store_index ON saved_stores (store_id);
