-- Must match get_id in population.rs.
CREATE FUNCTION pg_temp.get_id(i bigint) RETURNS uuid LANGUAGE sql IMMUTABLE AS $$
    SELECT (lpad(to_hex(i * 2654435761 % 4294967296), 8, '0') || lpad(to_hex(i), 24, '0'))::uuid
$$;

CREATE TEMPORARY TABLE people AS
SELECT i, pg_temp.get_id(i) AS id, i < :trip_count AS has_trip
FROM generate_series(0, :trip_count + 1) i ORDER BY id;

INSERT INTO users (id, email, created_at) SELECT id, 'user-' || i || '@example.com', now() FROM people;

INSERT INTO profiles (id, display_name, invite_code, created_at)
SELECT id, 'User ' || i, i, now() FROM people;

INSERT INTO sessions (id, user_id, token_hash, last_used_at)
SELECT id, id, sha256(('session-' || i)::bytea), now() FROM people;

INSERT INTO push_tokens (profile_id, session_id, token, platform)
SELECT id, id, 'push-' || i, 'ios' FROM people;

INSERT INTO trips (id, owner_id, status, activity, title, description, start_lat, start_lng,
    party_size, gear_notes, due_at, next_deadline_at, grace_min, share_location, created_at,
    started_at)
SELECT id, id, 'active', 'hiking', 'Trip ' || i, 'Up the ridge and back along the creek', -33.5,
    151.3, 1, 'White hatchback, red jacket', now() + interval '10 days', now() + interval '10 days',
    0, true, now(), now()
FROM people WHERE has_trip;

INSERT INTO trip_contacts (trip_id, contact_id)
SELECT id, unnest(ARRAY[pg_temp.get_id(i + 1), pg_temp.get_id(i + 2)]) FROM people WHERE has_trip;

INSERT INTO contact_links (owner_id, contact_id, status, created_at)
SELECT trip_id, contact_id, 'accepted', now() FROM trip_contacts;
