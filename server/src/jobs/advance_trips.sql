-- Advances up to $2 trips whose deadline is before $1, and sets the next deadline of each:
--   within grace     -> overdue, until the end of grace
--   past grace       -> alerted, until the reminder
--   already alerted  -> the reminder is due, and no deadline follows
WITH due AS MATERIALIZED (
    SELECT id, status, next_deadline_at, due_at + make_interval(mins => grace_min) AS grace_ends_at
    FROM trips
    WHERE next_deadline_at < $1
    ORDER BY next_deadline_at
    LIMIT $2
    FOR NO KEY UPDATE SKIP LOCKED
),
advanced AS (SELECT *, status = 'alerted' OR $1 > grace_ends_at AS is_alerted FROM due)
UPDATE trips
SET status = CASE WHEN is_alerted THEN 'alerted' ELSE 'overdue' END::trip_status,
    alerted_at = CASE WHEN is_alerted THEN coalesce(alerted_at, $1) END,
    next_deadline_at = CASE
        WHEN advanced.status = 'alerted' THEN NULL
        WHEN is_alerted THEN $1 + interval '60 minutes'
        ELSE grace_ends_at
    END
FROM advanced
WHERE trips.id = advanced.id
RETURNING trips.id AS trip_id, owner_id, advanced.status AS "previous_status: _",
    trips.status AS "status: _", advanced.next_deadline_at AS "deadline_at!"
