use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, types::Json as JsonColumn};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    TripStatus,
    pings::Ping,
    plan::{Activity, TripPlan},
};
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    http::{
        extract::{PathId, QueryParams},
        page::{List, MAX_PAGE_SIZE, Page, PageParams},
    },
    state::AppState,
};

#[derive(Serialize, ToSchema)]
pub struct Trip {
    #[serde(flatten)]
    pub plan: TripPlan,
    owner_id: Uuid,
    status: TripStatus,
    #[schema(required)]
    walk_name: Option<String>,
    contacts: Vec<TripContact>,
    #[schema(required)]
    last_ping: Option<Ping>,
    #[schema(required)]
    started_at: Option<DateTime<Utc>>,
    #[schema(required)]
    alerted_at: Option<DateTime<Utc>>,
    #[schema(required)]
    ended_at: Option<DateTime<Utc>>,
    /// When a contact left this open trip by deleting their data. Editing the contacts clears it.
    #[schema(required)]
    contact_removed_at: Option<DateTime<Utc>>,
    server_time: DateTime<Utc>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
struct TripContact {
    contact_id: Uuid,
    display_name: String,
    /// When the alert was queued. `delivery_status` says whether it was sent.
    #[schema(required)]
    notified_at: Option<DateTime<Utc>>,
    #[schema(required)]
    acknowledged_at: Option<DateTime<Utc>>,
    /// Null before the alert.
    #[schema(required)]
    delivery_status: Option<DeliveryStatus>,
}

/// The best result over both channels. `sent` means that the gateway or SMTP server accepted it.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum DeliveryStatus {
    Pending,
    Sent,
    Failed,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TripScope {
    /// Planned and open trips.
    Current,
    Ended,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ScopeParams {
    scope: Option<TripScope>,
}

pub struct TripFilter {
    pub owner_id: Uuid,
    pub trip_id: Option<Uuid>,
    pub scope: Option<TripScope>,
    pub page: Page,
}

/// Lists the caller's trips: the open one, then planned ones by due time, then the latest ended.
#[utoipa::path(get, path = "/trips", params(ScopeParams, PageParams),
    responses((status = 200, body = List<Trip>)))]
pub async fn list_trips(
    State(state): State<AppState>,
    session: Session,
    QueryParams(ScopeParams { scope }): QueryParams<ScopeParams>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<List<Trip>>> {
    let page = page.parse_page(MAX_PAGE_SIZE)?;
    let filter = TripFilter { owner_id: session.user_id, trip_id: None, scope, page };
    Ok(Json(List { items: load_trips(&state.pool, filter, state.clock.now()).await? }))
}

#[utoipa::path(get, path = "/trips/{id}", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trip)))]
pub async fn get_trip(
    State(state): State<AppState>,
    session: Session,
    PathId(trip_id): PathId,
) -> ApiResult<Json<Trip>> {
    load_trip(&state.pool, session.user_id, trip_id, state.clock.now()).await.map(Json)
}

pub async fn load_trip(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    trip_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Trip> {
    let filter =
        TripFilter { owner_id, trip_id: Some(trip_id), scope: None, page: Page::FIRST_ROW };
    load_trips(executor, filter, now).await?.pop().ok_or(ApiError::NotFound)
}

pub async fn load_trips(
    executor: impl PgExecutor<'_>,
    filter: TripFilter,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Trip>> {
    sqlx::query_file!(
        "src/trips/load_trips.sql",
        filter.owner_id,
        filter.trip_id,
        filter.scope.map(|scope| scope == TripScope::Ended),
        filter.page.limit,
        filter.page.offset,
    )
    .map(|row| Trip {
        plan: TripPlan {
            id: row.id,
            activity: row.activity,
            title: row.title,
            description: row.description,
            start_lat: row.start_lat,
            start_lng: row.start_lng,
            walk_id: row.walk_id,
            party_size: row.party_size,
            gear_notes: row.gear_notes,
            due_at: row.due_at,
            grace_min: row.grace_min,
            share_location: row.share_location,
            contact_ids: row.contacts.iter().map(|contact| contact.contact_id).collect(),
        },
        owner_id: filter.owner_id,
        status: row.status,
        walk_name: row.walk_name,
        contacts: row.contacts.0,
        last_ping: row.last_ping.map(|ping| ping.0),
        started_at: row.started_at,
        alerted_at: row.alerted_at,
        ended_at: row.ended_at,
        contact_removed_at: row.contact_removed_at,
        server_time: now,
    })
    .fetch_all(executor)
    .await
}
