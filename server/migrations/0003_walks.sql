CREATE TYPE tag AS ENUM ('dogs', 'swimming', 'prams', 'waterfalls', 'views', 'kids');

CREATE FUNCTION subtract_tags(tags tag[], excluded_tags tag[]) RETURNS tag[]
LANGUAGE sql IMMUTABLE AS $$
    SELECT ARRAY(SELECT unnest(tags) EXCEPT SELECT unnest(excluded_tags) ORDER BY 1)
$$;

-- Great-circle distance on a sphere with the Earth's mean radius.
CREATE FUNCTION get_distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT 6371.0088::float8 * acos(float8larger(-1, float8smaller(1,
        sin(radians(lat1)) * sin(radians(lat2))
        + cos(radians(lat1)) * cos(radians(lat2)) * cos(radians(lng2 - lng1)))))
$$;

CREATE TABLE walks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    is_retired boolean NOT NULL DEFAULT false,
    -- The normalised name and region, separated by a line feed.
    search_text text COLLATE "C" NOT NULL,
    matching_tags tag[] NOT NULL
        GENERATED ALWAYS AS (subtract_tags(good_for || rated_tags, excluded_tags)) STORED,
    length_km float8,
    source_id text NOT NULL UNIQUE,
    name text NOT NULL,
    region text NOT NULL,
    grade integer CHECK (grade BETWEEN 1 AND 5),
    attribution text NOT NULL,
    good_for tag[] NOT NULL,
    excluded_tags tag[] NOT NULL,
    -- Aggregates of walk_ratings.
    rated_tags tag[] NOT NULL DEFAULT '{}',
    rating_avg float8,
    rating_count integer NOT NULL DEFAULT 0
);

-- The walks that a search shows. query_text must be normalised like search_text.
CREATE FUNCTION match_walks(query_text text, required_tags tag[])
RETURNS SETOF walks LANGUAGE sql STABLE AS $$
    SELECT * FROM walks
    WHERE NOT is_retired AND strpos(search_text, query_text) > 0
        AND (cardinality(required_tags) = 0 OR matching_tags @> required_tags)
$$;

-- Separate from walks, so that a search scans narrow rows.
CREATE TABLE walk_routes (
    walk_id uuid PRIMARY KEY REFERENCES walks ON DELETE CASCADE,
    -- GeoJSON MultiLineStrings: as imported, and simplified for maps.
    route jsonb NOT NULL,
    map_route jsonb NOT NULL
);

CREATE TABLE walk_ratings (
    walk_id uuid NOT NULL REFERENCES walks,
    user_id uuid NOT NULL REFERENCES profiles,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    good_for tag[] NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (walk_id, user_id)
);
CREATE INDEX ON walk_ratings (user_id);

CREATE TABLE walk_photos (
    id uuid PRIMARY KEY,
    walk_id uuid NOT NULL REFERENCES walks,
    user_id uuid NOT NULL REFERENCES profiles,
    -- The common prefix of the full-size file and the thumbnail.
    storage_path text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON walk_photos (walk_id);
CREATE INDEX ON walk_photos (user_id, walk_id);

-- Files that no photo refers to: those of deleted photos and of unfinished uploads.
CREATE TABLE orphaned_photo_files (
    storage_path text PRIMARY KEY,
    delete_at timestamptz NOT NULL,
    deletion_request_id uuid REFERENCES deletion_requests
);
