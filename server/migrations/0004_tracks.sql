CREATE TABLE tracks (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    name text NOT NULL,
    search_text text COLLATE "C" NOT NULL,
    good_for tag[] NOT NULL,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    length_km float8 NOT NULL,
    point_count integer NOT NULL,
    started_at timestamptz,
    ended_at timestamptz,
    created_at timestamptz NOT NULL,
    -- Simplified GeoJSON MultiLineStrings, for lists and for maps.
    thumbnail_route jsonb NOT NULL,
    map_route jsonb NOT NULL,
    -- [{lat, lng, t, segment_index}]
    points jsonb NOT NULL
);
CREATE INDEX ON tracks (owner_id);
