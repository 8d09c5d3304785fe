use anyhow::ensure;
use serde::Serialize;
use sqlx::{PgConnection, types::Json as JsonColumn};

use super::entry::Entry;
use crate::{
    geometry::{MAX_MAP_POINT_COUNT, Route},
    search::{Tag, normalize_search_text},
};

const UPSERT_BATCH_SIZE: usize = 500;

#[derive(Serialize)]
struct WalkRecord<'a> {
    #[serde(flatten)]
    entry: &'a Entry,
    search_text: String,
}

/// Loads the walks with these `source_ids`, retired or not; without ids, all that are not retired.
pub async fn load_entries(
    connection: &mut PgConnection,
    source_ids: Option<&[String]>,
) -> sqlx::Result<Vec<Entry>> {
    sqlx::query!(
        r#"SELECT source_id, name, region, lat, lng, length_km, grade, attribution,
               good_for AS "good_for: Vec<Tag>", excluded_tags AS "excluded_tags: Vec<Tag>",
               (SELECT route FROM walk_routes WHERE walk_id = id) AS "route: JsonColumn<Route>"
           FROM walks WHERE coalesce(source_id = ANY($1), NOT is_retired) ORDER BY source_id"#,
        source_ids,
    )
    .map(|row| Entry {
        source_id: row.source_id,
        name: row.name,
        region: row.region,
        lat: row.lat,
        lng: row.lng,
        length_km: row.length_km,
        grade: row.grade,
        good_for: row.good_for,
        excluded_tags: row.excluded_tags,
        attribution: row.attribution,
        route: row.route.map(|route| route.0),
    })
    .fetch_all(connection)
    .await
}

/// Upserts by `source_id`, which keeps each walk's id, ratings, photos and retired state.
pub async fn upsert_entries(connection: &mut PgConnection, entries: &[Entry]) -> sqlx::Result<()> {
    for batch in entries.chunks(UPSERT_BATCH_SIZE) {
        upsert_walks(connection, batch).await?;
        upsert_routes(connection, batch).await?;
    }
    Ok(())
}

pub async fn set_retired(
    connection: &mut PgConnection,
    source_id: &str,
    is_retired: bool,
) -> anyhow::Result<()> {
    let result = sqlx::query!(
        "UPDATE walks SET is_retired = $2 WHERE source_id = $1",
        source_id,
        is_retired
    )
    .execute(connection)
    .await?;
    ensure!(result.rows_affected() > 0, "no walk has source_id {source_id:?}");
    Ok(())
}

async fn upsert_walks(connection: &mut PgConnection, entries: &[Entry]) -> sqlx::Result<()> {
    let records: Vec<_> = entries
        .iter()
        .map(|entry| {
            let parts = [normalize_search_text(&entry.name), normalize_search_text(&entry.region)];
            WalkRecord { entry, search_text: parts.join("\n") }
        })
        .collect();
    sqlx::query!(
        "INSERT INTO walks (source_id, name, region, search_text, lat, lng, length_km, grade,
             good_for, excluded_tags, attribution)
         SELECT source_id, name, region, search_text, lat, lng, length_km, grade, good_for,
             excluded_tags, attribution
         FROM jsonb_populate_recordset(NULL::walks, $1)
         ON CONFLICT (source_id) DO UPDATE
         SET name = excluded.name, region = excluded.region, search_text = excluded.search_text,
             lat = excluded.lat, lng = excluded.lng, length_km = excluded.length_km,
             grade = excluded.grade, good_for = excluded.good_for,
             excluded_tags = excluded.excluded_tags, attribution = excluded.attribution",
        JsonColumn(records) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn upsert_routes(connection: &mut PgConnection, entries: &[Entry]) -> sqlx::Result<()> {
    let (source_ids, routes, map_routes): (Vec<_>, Vec<_>, Vec<_>) = entries
        .iter()
        .filter_map(|entry| {
            let route = entry.route.as_ref()?;
            let map_route = route.simplify_to(MAX_MAP_POINT_COUNT);
            Some((entry.source_id.clone(), JsonColumn(route), JsonColumn(map_route)))
        })
        .collect();
    sqlx::query!(
        "INSERT INTO walk_routes (walk_id, route, map_route)
         SELECT (SELECT id FROM walks WHERE source_id = input.source_id), route, map_route
         FROM unnest($1::text[], $2::jsonb[], $3::jsonb[]) AS input (source_id, route, map_route)
         ON CONFLICT (walk_id) DO UPDATE SET route = excluded.route, map_route = excluded.map_route",
        &source_ids,
        routes as _,
        map_routes as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
