SELECT json_build_object(
    'exported_at', $2::timestamptz,
    'profile', (
        SELECT to_json(profile) FROM (
            SELECT id, email, email_verified_at, display_name, phone, contact_note, invite_code,
                profiles.created_at
            FROM profiles JOIN users USING (id) WHERE id = $1
        ) profile
    ),
    'contact_links', ARRAY(
        SELECT to_json(link) FROM (
            SELECT link_id AS id, status, other_id AS profile_id, display_name
            FROM link_sides JOIN profiles ON profiles.id = other_id WHERE user_id = $1
        ) link
    ),
    'trips', ARRAY(
        SELECT to_json(trip) FROM (
            SELECT id, status, activity, title, description, start_lat, start_lng, walk_id,
                party_size, gear_notes, due_at, grace_min, share_location, created_at, started_at,
                alerted_at, ended_at,
                ARRAY(SELECT contact_id FROM trip_contacts WHERE trip_id = trips.id) AS contact_ids,
                ARRAY(
                    SELECT to_json(location_pings) FROM location_pings
                    WHERE trip_id = trips.id ORDER BY recorded_at
                ) AS pings
            FROM trips WHERE owner_id = $1 ORDER BY created_at
        ) trip
    ),
    'tracks', ARRAY(
        SELECT to_json(track) FROM (
            SELECT id, name, good_for, length_km, started_at, ended_at, created_at, points
            FROM tracks WHERE owner_id = $1 ORDER BY created_at
        ) track
    ),
    'ratings', ARRAY(
        SELECT to_json(rating) FROM (
            SELECT walk_id, name AS walk_name, stars, walk_ratings.good_for, created_at
            FROM walk_ratings JOIN walks ON walks.id = walk_id WHERE user_id = $1
        ) rating
    ),
    'photos', ARRAY(
        SELECT to_json(photo) FROM (
            SELECT walk_photos.id, walk_id, name AS walk_name, created_at
            FROM walk_photos JOIN walks ON walks.id = walk_id WHERE user_id = $1
        ) photo
    )
)::text AS "document!"
