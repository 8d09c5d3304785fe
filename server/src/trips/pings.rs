use axum::{Json, extract::State};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::{PgExecutor, types::Json as JsonColumn};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    events::Resource,
    geometry::is_valid_position,
    http::{
        extract::{JsonBody, PathId, QueryParams},
        page::{List, PageParams},
    },
    state::AppState,
};

const MAX_BATCH_SIZE: usize = 2500;
/// A ping from further ahead would stay the last location while newer ones arrive.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Ping {
    id: Uuid,
    lat: f64,
    lng: f64,
    #[schema(required)]
    accuracy_m: Option<f64>,
    recorded_at: DateTime<Utc>,
    received_at: DateTime<Utc>,
    #[schema(required)]
    battery_percent: Option<i32>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct NewPing {
    id: Uuid,
    lat: f64,
    lng: f64,
    /// Null when unknown.
    accuracy_m: Option<f64>,
    recorded_at: DateTime<Utc>,
    #[schema(minimum = 0, maximum = 100)]
    battery_percent: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
pub struct PingBatch {
    // Parsed one at a time, so that a malformed ping does not fail its batch.
    #[schema(value_type = Vec<NewPing>, max_items = 2500)]
    pings: Vec<Box<RawValue>>,
}

#[derive(Serialize, ToSchema)]
pub struct PingBatchResult {
    stored_count: usize,
    invalid_count: usize,
    /// Valid pings that were duplicates, followed the end of the trip, or came with sharing off.
    ignored_count: usize,
}

pub struct InsertedPings {
    stored_count: i64,
    reader_ids: Vec<Uuid>,
}

impl NewPing {
    fn is_valid(&self, now: DateTime<Utc>) -> bool {
        is_valid_position(self.lat, self.lng)
            && self.accuracy_m.is_none_or(|accuracy| accuracy >= 0.0)
            && self.battery_percent.is_none_or(|percent| (0..=100).contains(&percent))
            && (DateTime::UNIX_EPOCH..=now + MAX_CLOCK_SKEW).contains(&self.recorded_at)
    }
}

/// Stores pings, deduplicated by `id`. An invalid ping is skipped and counted.
#[utoipa::path(post, path = "/trips/{id}/pings", params(("id" = Uuid, Path)),
    request_body = PingBatch, responses((status = 200, body = PingBatchResult)))]
pub async fn upload_pings(
    State(state): State<AppState>,
    session: Session,
    PathId(trip_id): PathId,
    JsonBody(PingBatch { pings }): JsonBody<PingBatch>,
) -> ApiResult<Json<PingBatchResult>> {
    if pings.len() > MAX_BATCH_SIZE {
        let reason = format!("must have at most {MAX_BATCH_SIZE} items, got {}", pings.len());
        return Err(ApiError::invalid_field("pings", reason, "Too many locations at once"));
    }
    let now = state.clock.now();
    let valid_pings: Vec<_> = pings
        .iter()
        .filter_map(|ping| serde_json::from_str::<NewPing>(ping.get()).ok())
        .filter(|ping| ping.is_valid(now))
        .collect();
    let inserted = insert_pings(&state.pool, session.user_id, trip_id, &valid_pings, now).await?;
    state.events.publish_change(Resource::Alerts, inserted.reader_ids);

    let stored_count = inserted.stored_count as usize;
    Ok(Json(PingBatchResult {
        stored_count,
        invalid_count: pings.len() - valid_pings.len(),
        ignored_count: valid_pings.len() - stored_count,
    }))
}

/// Lists pings newest first, for the owner or an alerted contact. `limit` is at most 2,500.
#[utoipa::path(get, path = "/trips/{id}/pings", params(("id" = Uuid, Path), PageParams),
    responses((status = 200, body = List<Ping>)))]
pub async fn list_pings(
    State(state): State<AppState>,
    session: Session,
    PathId(trip_id): PathId,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<List<Ping>>> {
    let page = page.parse_page(MAX_BATCH_SIZE as i64)?;
    sqlx::query!(
        "SELECT id FROM trips
         WHERE id = $1 AND (owner_id = $2 OR EXISTS (
             SELECT FROM list_trip_readers($3) WHERE trip_id = $1 AND contact_id = $2
         ))",
        trip_id,
        session.user_id,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;

    let items = sqlx::query_as!(
        Ping,
        "SELECT id, lat, lng, accuracy_m, recorded_at, received_at, battery_percent
         FROM location_pings WHERE trip_id = $1 ORDER BY recorded_at DESC, id LIMIT $2 OFFSET $3",
        trip_id,
        page.limit,
        page.offset,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(List { items }))
}

pub async fn insert_pings(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    trip_id: Uuid,
    pings: &[NewPing],
    now: DateTime<Utc>,
) -> ApiResult<InsertedPings> {
    sqlx::query_as!(
        InsertedPings,
        r#"WITH trip AS (
               SELECT share_location, started_at, ended_at FROM trips WHERE id = $1 AND owner_id = $2
           ),
           inserted AS (
               INSERT INTO location_pings
                   (trip_id, id, lat, lng, accuracy_m, recorded_at, battery_percent, received_at)
               SELECT $1, id, lat, lng, accuracy_m, recorded_at, battery_percent, $4
               FROM trip, jsonb_populate_recordset(NULL::location_pings, $3)
               WHERE share_location AND started_at IS NOT NULL
                   AND (ended_at IS NULL OR recorded_at <= ended_at)
               ON CONFLICT DO NOTHING
               RETURNING id
           )
           SELECT (SELECT count(*) FROM inserted) AS "stored_count!",
               ARRAY(SELECT contact_id FROM list_trip_readers($4) WHERE trip_id = $1)
                   AS "reader_ids!"
           FROM trip"#,
        trip_id,
        owner_id,
        JsonColumn(pings) as _,
        now,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)
}
