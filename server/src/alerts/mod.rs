//! Trips as their contacts see them. The SQL function `list_trip_readers` is the access rule.

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, types::Json as JsonColumn};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    events::Resource,
    http::{
        extract::{PathId, QueryParams},
        page::{List, MAX_PAGE_SIZE, Page, PageParams},
    },
    notifications::{MessageKind, outbox},
    state::AppState,
    trips::{Activity, TripStatus, pings::Ping},
};

#[derive(Serialize, ToSchema)]
pub struct Alert {
    trip_id: Uuid,
    /// `alerted` or `resolved`.
    status: TripStatus,
    /// The tripper's name.
    display_name: String,
    phone: String,
    contact_note: String,
    activity: Activity,
    title: String,
    description: String,
    start_lat: f64,
    start_lng: f64,
    #[schema(required)]
    walk_id: Option<Uuid>,
    #[schema(required)]
    walk_name: Option<String>,
    party_size: i32,
    gear_notes: String,
    share_location: bool,
    started_at: DateTime<Utc>,
    due_at: DateTime<Utc>,
    alerted_at: DateTime<Utc>,
    #[schema(required)]
    ended_at: Option<DateTime<Utc>>,
    #[schema(required, value_type = Option<Ping>)]
    last_ping: Option<JsonColumn<Ping>>,
    /// When the caller acknowledged.
    #[schema(required)]
    acknowledged_at: Option<DateTime<Utc>>,
    #[schema(value_type = Vec<AlertedContact>)]
    other_contacts: JsonColumn<Vec<AlertedContact>>,
    server_time: DateTime<Utc>,
}

#[derive(Serialize, Deserialize, ToSchema)]
struct AlertedContact {
    display_name: String,
    #[schema(required)]
    acknowledged_at: Option<DateTime<Utc>>,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_alerts))
        .routes(routes!(get_alert))
        .routes(routes!(acknowledge_alert))
}

/// Lists the caller's open alerts, then those resolved in the last 7 days.
#[utoipa::path(get, path = "/alerts", params(PageParams),
    responses((status = 200, body = List<Alert>)))]
async fn list_alerts(
    State(state): State<AppState>,
    session: Session,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<List<Alert>>> {
    let page = page.parse_page(MAX_PAGE_SIZE)?;
    let items = load_alerts(&state.pool, session.user_id, None, page, state.clock.now()).await?;
    Ok(Json(List { items }))
}

#[utoipa::path(get, path = "/alerts/{trip_id}", params(("trip_id" = Uuid, Path)),
    responses((status = 200, body = Alert)))]
async fn get_alert(
    State(state): State<AppState>,
    session: Session,
    PathId(trip_id): PathId,
) -> ApiResult<Json<Alert>> {
    load_alert(&state.pool, session.user_id, trip_id, state.clock.now()).await.map(Json)
}

/// Records that the caller is acting on the alert, and cancels the reminder for every contact.
#[utoipa::path(post, path = "/alerts/{trip_id}/acknowledge", params(("trip_id" = Uuid, Path)),
    responses((status = 200, body = Alert)))]
async fn acknowledge_alert(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(trip_id): PathId,
) -> ApiResult<Json<Alert>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let reader_ids = list_reader_ids(&mut *transaction, trip_id, now).await?;
    if !reader_ids.contains(&user_id) {
        return Err(ApiError::NotFound);
    }
    let owner_id = sqlx::query_scalar!(
        "UPDATE trips SET next_deadline_at = NULL WHERE id = $1 RETURNING owner_id",
        trip_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    sqlx::query!(
        "UPDATE trip_contacts SET acknowledged_at = $3
         WHERE trip_id = $1 AND contact_id = $2 AND acknowledged_at IS NULL",
        trip_id,
        user_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    outbox::cancel_messages(&mut transaction, trip_id, &[MessageKind::AlertReminder]).await?;
    let alert = load_alert(&mut *transaction, user_id, trip_id, now).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::Trips, [owner_id]);
    state.events.publish_change(Resource::Alerts, reader_ids);
    Ok(Json(alert))
}

/// Returns the contacts who can read the trip at `now`.
pub async fn list_reader_ids(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT contact_id AS "id!" FROM list_trip_readers($2) WHERE trip_id = $1"#,
        trip_id,
        now,
    )
    .fetch_all(executor)
    .await
}

async fn load_alert(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    trip_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Alert> {
    let mut alerts = load_alerts(executor, user_id, Some(trip_id), Page::FIRST_ROW, now).await?;
    alerts.pop().ok_or(ApiError::NotFound)
}

pub async fn load_alerts(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    trip_id: Option<Uuid>,
    page: Page,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Alert>> {
    let Page { limit, offset } = page;
    sqlx::query_file_as!(Alert, "src/alerts/load_alerts.sql", user_id, trip_id, now, limit, offset)
        .fetch_all(executor)
        .await
}
