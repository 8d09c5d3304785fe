-- Sorts and counts narrow rows in one scan, then reads the other columns for one page.
WITH matches AS MATERIALIZED (
    SELECT id, search_text,
        CASE $5::text
            WHEN 'distance' THEN get_distance_km($3, $4, lat, lng)
            WHEN 'length' THEN length_km
        END AS sort_key
    FROM match_walks($1, $2)
),
page AS (SELECT * FROM matches ORDER BY sort_key, search_text, id LIMIT $6 OFFSET $7)
SELECT walks.id, name, region, lat, lng, length_km, grade, rating_avg, rating_count,
    matching_tags AS "good_for: Vec<Tag>",
    get_distance_km($3, $4, lat, lng) AS distance_km,
    (SELECT count(*) FROM matches) AS "total_count!"
FROM page JOIN walks USING (id)
ORDER BY sort_key, page.search_text, page.id
