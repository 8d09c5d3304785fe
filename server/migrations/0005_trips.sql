CREATE TYPE activity AS ENUM (
    'hiking', 'trail_running', 'climbing', 'surfing', 'kayaking', 'fishing', 'snowboarding',
    'skiing', 'date', 'other'
);

CREATE TYPE trip_status AS ENUM (
    'planned', 'active', 'returned', 'cancelled', 'overdue', 'alerted', 'resolved'
);

CREATE FUNCTION is_open(status trip_status) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT status IN ('active', 'overdue', 'alerted')
$$;

CREATE TABLE trips (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    status trip_status NOT NULL DEFAULT 'planned',
    activity activity NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    start_lat float8 NOT NULL,
    start_lng float8 NOT NULL,
    walk_id uuid CONSTRAINT trips_walk_exists REFERENCES walks,
    party_size integer NOT NULL,
    gear_notes text NOT NULL,
    due_at timestamptz NOT NULL,
    grace_min integer NOT NULL,
    share_location boolean NOT NULL,
    created_at timestamptz NOT NULL,
    started_at timestamptz,
    alerted_at timestamptz,
    ended_at timestamptz,
    -- When a contact left this open trip by deleting their data. Editing the contacts clears it.
    contact_removed_at timestamptz,
    -- The sweep acts once this has passed: the due time, the end of grace, or the reminder time.
    next_deadline_at timestamptz,
    CONSTRAINT trips_deadline_matches_status CHECK (
        CASE status
            WHEN 'active' THEN next_deadline_at IS NOT DISTINCT FROM due_at
            WHEN 'overdue' THEN next_deadline_at IS NOT NULL
            WHEN 'alerted' THEN true
            ELSE next_deadline_at IS NULL
        END
    )
);
CREATE UNIQUE INDEX trips_one_open_per_owner ON trips (owner_id) WHERE is_open(status);
CREATE INDEX ON trips (owner_id);
CREATE INDEX ON trips (next_deadline_at) WHERE next_deadline_at IS NOT NULL;

CREATE TABLE trip_contacts (
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    contact_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    notified_at timestamptz,
    acknowledged_at timestamptz,
    PRIMARY KEY (trip_id, contact_id)
);
CREATE INDEX ON trip_contacts (contact_id);

CREATE TABLE location_pings (
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    id uuid NOT NULL,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    accuracy_m float8,
    recorded_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    battery_percent integer,
    PRIMARY KEY (trip_id, id)
);
CREATE INDEX ON location_pings (trip_id, recorded_at);

-- The last known location: the newest by recorded_at, whatever the order of arrival.
CREATE FUNCTION find_last_ping(pinged_trip_id uuid)
RETURNS SETOF location_pings LANGUAGE sql STABLE AS $$
    SELECT * FROM location_pings WHERE trip_id = pinged_trip_id ORDER BY recorded_at DESC LIMIT 1
$$;

-- The access rule: which contact can read which trip at read_at. Every route and event that
-- shows a trip to anyone but its owner selects from this function.
CREATE FUNCTION list_trip_readers(read_at timestamptz)
RETURNS TABLE (trip_id uuid, contact_id uuid) LANGUAGE sql STABLE AS $$
    SELECT trip_contacts.trip_id, trip_contacts.contact_id
    FROM trip_contacts
    JOIN trips ON trips.id = trip_contacts.trip_id
    WHERE trips.status = 'alerted'
        OR (trips.status = 'resolved' AND trips.ended_at >= read_at - interval '168 hours')
$$;
