CREATE TABLE stores (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES users,
    idempotency_key  text,
    name             text NOT NULL,
    name_key         text NOT NULL,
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
    status           text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
    post_count       integer NOT NULL DEFAULT 0 CHECK (post_count >= 0),
    store_post_count integer NOT NULL DEFAULT 0 CHECK (store_post_count >= 0),
    review_count     integer NOT NULL DEFAULT 0 CHECK (review_count >= 0),
    rating_sum       integer NOT NULL DEFAULT 0 CHECK (rating_sum >= 0),
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL,
    UNIQUE (owner_id, idempotency_key),
    UNIQUE (id, owner_id)
);

-- Projects a coordinate so that planar distance approximates ground distance in Korea, where the
-- cosine of the latitude is 0.8.
CREATE FUNCTION project_coordinate(lng double precision, lat double precision) RETURNS point
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN point(lng * 0.8, lat);

CREATE INDEX stores_location_index ON stores USING gist (project_coordinate(lng, lat))
    WHERE status <> 'deleted';
CREATE INDEX stores_newest_index ON stores (created_at, id) WHERE status <> 'deleted';
