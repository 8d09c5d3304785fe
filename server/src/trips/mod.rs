//! Trips as their owner sees them. Contacts read a trip only through `alerts`.

pub mod commands;
mod contacts;
mod edit;
pub mod pings;
mod plan;
pub mod read;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::plan::Activity;
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "trip_status", rename_all = "snake_case")]
pub enum TripStatus {
    Planned,
    Active,
    Returned,
    Cancelled,
    Overdue,
    Alerted,
    Resolved,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(read::list_trips, edit::save_trip))
        .routes(routes!(read::get_trip, edit::update_trip))
        .routes(routes!(commands::start_trip))
        .routes(routes!(commands::extend_trip))
        .routes(routes!(commands::check_in_trip))
        .routes(routes!(commands::cancel_trip))
        .routes(routes!(pings::list_pings, pings::upload_pings))
}

struct LockedTrip {
    status: TripStatus,
    due_at: DateTime<Utc>,
}

/// Locks the trip against other commands and the sweep until the transaction ends.
async fn lock_trip(
    connection: &mut PgConnection,
    owner_id: Uuid,
    trip_id: Uuid,
) -> ApiResult<LockedTrip> {
    sqlx::query_as!(
        LockedTrip,
        r#"SELECT status AS "status: _", due_at FROM trips
           WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE"#,
        trip_id,
        owner_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

fn build_status_conflict(action: &str, status: TripStatus) -> ApiError {
    let code = match status {
        TripStatus::Planned => "trip_not_started",
        TripStatus::Active | TripStatus::Overdue => "trip_started",
        TripStatus::Alerted => "trip_alerted",
        TripStatus::Returned | TripStatus::Cancelled | TripStatus::Resolved => "trip_ended",
    };
    ApiError::conflict(code, format!("cannot {action} a trip with status {status:?}"))
}
