SELECT id, status AS "status: TripStatus", activity AS "activity: Activity", title, description,
    start_lat, start_lng, walk_id, party_size, gear_notes, due_at, grace_min, share_location,
    started_at, alerted_at, ended_at, contact_removed_at,
    (SELECT name FROM walks WHERE walks.id = walk_id) AS walk_name,
    (SELECT to_json(ping) FROM find_last_ping(trips.id) ping) AS "last_ping: JsonColumn<Ping>",
    to_json(ARRAY(
        SELECT json_build_object(
            'contact_id', contact_id,
            'display_name', (SELECT display_name FROM profiles WHERE id = contact_id),
            'notified_at', notified_at,
            'acknowledged_at', acknowledged_at,
            'delivery_status', (
                SELECT CASE
                    WHEN bool_or(outbox.status = 'sent') THEN 'sent'
                    WHEN bool_or(outbox.status = 'pending') THEN 'pending'
                    WHEN count(*) > 0 THEN 'failed'
                END
                FROM outbox
                WHERE notified_at IS NOT NULL AND subject_id = trip_id
                    AND recipient_id = contact_id AND kind IN ('alert', 'alert_reminder')
            )
        )
        FROM trip_contacts WHERE trip_id = trips.id ORDER BY contact_id
    )) AS "contacts!: JsonColumn<Vec<TripContact>>"
FROM trips
WHERE owner_id = $1 AND id = coalesce($2, id) AND coalesce((ended_at IS NOT NULL) = $3, true)
ORDER BY ended_at DESC NULLS FIRST, started_at NULLS LAST, due_at, id
LIMIT $4 OFFSET $5
