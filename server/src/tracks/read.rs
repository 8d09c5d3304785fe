use anyhow::Context;
use axum::{
    Json,
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::{PgPool, types::Json as JsonColumn};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{gpx_writer::write_gpx, points::TrackPoint};
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    geometry::Route,
    http::{
        extract::{PathId, QueryParams},
        page::{CountedList, MAX_PAGE_SIZE, PageParams},
    },
    search::{SearchParams, SortOrder, Tag},
    state::AppState,
};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Track {
    id: Uuid,
    name: String,
    good_for: Vec<Tag>,
    /// The first point.
    lat: f64,
    lng: f64,
    length_km: f64,
    point_count: i32,
    /// Null when no point has a time.
    #[schema(required)]
    started_at: Option<DateTime<Utc>>,
    #[schema(required)]
    ended_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
    /// Simplified: to 96 points in a list, otherwise to 2,000.
    #[schema(value_type = Route)]
    route: JsonColumn<Route>,
    /// From a list's `lat` and `lng` parameters.
    #[schema(required)]
    distance_km: Option<f64>,
}

#[derive(Serialize, ToSchema)]
pub struct TrackWithPoints {
    #[serde(flatten)]
    track: Track,
    #[schema(value_type = Option<Vec<TrackPoint>>)]
    points: Option<Box<RawValue>>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PointsParams {
    /// Default true. False omits the full point array.
    include_points: Option<bool>,
}

/// Searches the caller's track names. The default order is newest first.
#[utoipa::path(get, path = "/tracks", params(SearchParams, PageParams),
    responses((status = 200, body = CountedList<Track>)))]
pub async fn list_tracks(
    State(state): State<AppState>,
    session: Session,
    QueryParams(search): QueryParams<SearchParams>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<CountedList<Track>>> {
    let (search, page) = (search.parse_search()?, page.parse_page(MAX_PAGE_SIZE)?);
    let row = sqlx::query!(
        r#"WITH matches AS (
               SELECT id, name, search_text, good_for, lat, lng, length_km, point_count, started_at,
                   ended_at, created_at, thumbnail_route AS route,
                   get_distance_km($4, $5, lat, lng) AS distance_km
               FROM tracks WHERE owner_id = $1 AND strpos(search_text, $2) > 0 AND good_for @> $3
           )
           SELECT (SELECT count(*) FROM matches) AS "total_count!",
               to_json(ARRAY(
                   SELECT matches FROM matches
                   ORDER BY CASE $6 WHEN 'distance' THEN distance_km WHEN 'length' THEN length_km END,
                       CASE $6 WHEN 'name' THEN search_text END,
                       coalesce(started_at, created_at) DESC, id
                   LIMIT $7 OFFSET $8
               )) AS "items!: JsonColumn<Vec<Track>>""#,
        session.user_id,
        search.text,
        &search.tags as &[Tag],
        search.lat,
        search.lng,
        search.sort.map(SortOrder::as_str),
        page.limit,
        page.offset,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(CountedList { items: row.items.0, total_count: row.total_count }))
}

#[utoipa::path(get, path = "/tracks/{id}", params(("id" = Uuid, Path), PointsParams),
    responses((status = 200, body = TrackWithPoints)))]
pub async fn get_track(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(track_id): PathId,
    QueryParams(params): QueryParams<PointsParams>,
) -> ApiResult<Json<TrackWithPoints>> {
    let track = load_track(&state.pool, user_id, track_id).await?;
    let points = match params.include_points {
        Some(false) => None,
        _ => Some(load_points_json(&state.pool, user_id, track_id).await?),
    };
    Ok(Json(TrackWithPoints { track, points }))
}

/// Returns the track as GPX 1.1.
#[utoipa::path(get, path = "/tracks/{id}/gpx", params(("id" = Uuid, Path)),
    responses((status = 200, content_type = "application/gpx+xml", body = String)))]
pub async fn export_track(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(track_id): PathId,
) -> ApiResult<Response> {
    let name = load_track(&state.pool, user_id, track_id).await?.name;
    let points_json = load_points_json(&state.pool, user_id, track_id).await?;
    let write_document = move || {
        let points: Vec<TrackPoint> = serde_json::from_str(points_json.get())?;
        write_gpx(&name, &points).context("cannot write the GPX document")
    };
    let document = state.file_cpu_pool.run_task(write_document).await??;
    let headers = [
        (header::CONTENT_TYPE, "application/gpx+xml"),
        (header::CONTENT_DISPOSITION, "attachment; filename=\"track.gpx\""),
    ];
    Ok((headers, document).into_response())
}

pub async fn load_track(pool: &PgPool, owner_id: Uuid, track_id: Uuid) -> ApiResult<Track> {
    sqlx::query_as!(
        Track,
        r#"SELECT id, name, good_for AS "good_for: _", lat, lng, length_km, point_count, started_at,
               ended_at, created_at, map_route AS "route: _", NULL::float8 AS distance_km
           FROM tracks WHERE id = $1 AND owner_id = $2"#,
        track_id,
        owner_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::NotFound)
}

async fn load_points_json(
    pool: &PgPool,
    owner_id: Uuid,
    track_id: Uuid,
) -> ApiResult<Box<RawValue>> {
    let points = sqlx::query_scalar!(
        r#"SELECT points AS "points: JsonColumn<Box<RawValue>>" FROM tracks
           WHERE id = $1 AND owner_id = $2"#,
        track_id,
        owner_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(points.ok_or(ApiError::NotFound)?.0)
}
