SELECT trips.id AS trip_id, status AS "status: _", display_name, phone, contact_note,
    activity AS "activity: _", title, description, start_lat, start_lng, walk_id, party_size,
    gear_notes, share_location, started_at AS "started_at!", due_at, alerted_at AS "alerted_at!",
    ended_at, $3::timestamptz AS "server_time!",
    (SELECT name FROM walks WHERE walks.id = walk_id) AS walk_name,
    (SELECT to_json(ping) FROM find_last_ping(trips.id) ping) AS "last_ping: _",
    (SELECT acknowledged_at FROM trip_contacts WHERE trip_id = trips.id AND contact_id = $1),
    to_json(ARRAY(
        SELECT json_build_object('display_name', display_name, 'acknowledged_at', acknowledged_at)
        FROM trip_contacts JOIN profiles ON profiles.id = contact_id
        WHERE trip_id = trips.id AND contact_id <> $1
        ORDER BY display_name
    )) AS "other_contacts!: _"
FROM list_trip_readers($3) readers
JOIN trips ON trips.id = readers.trip_id
JOIN profiles ON profiles.id = trips.owner_id
WHERE readers.contact_id = $1 AND trips.id = coalesce($2, trips.id)
ORDER BY ended_at DESC NULLS FIRST, alerted_at DESC, trips.id
LIMIT $4 OFFSET $5
