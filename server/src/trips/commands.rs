//! The owner's state transitions. Each is safe to replay, because the app retries them.

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    TripStatus::{self, Active, Alerted, Cancelled, Overdue, Planned, Resolved, Returned},
    build_status_conflict,
    contacts::check_contacts,
    lock_trip,
    plan::check_due_at,
    read::{Trip, load_trip},
};
use crate::{
    auth::session::Session,
    clock::truncate_to_database_precision,
    database::violates_constraint,
    error::{ApiError, ApiResult},
    events::Resource,
    http::extract::{JsonBody, PathId},
    notifications::{MessageKind, outbox},
    state::AppState,
    validation::Validator,
};

#[derive(Deserialize, ToSchema)]
pub struct ExtendRequest {
    /// Later than the current due time, and 15 minutes to 14 days after `requested_at`.
    due_at: DateTime<Utc>,
    /// When the user tapped, for a queued request. Defaults to now and is clamped to now.
    requested_at: Option<DateTime<Utc>>,
}

#[derive(Clone, Copy)]
pub enum EndCommand {
    CheckIn,
    Cancel,
}

pub struct EndedTrip {
    trip: Trip,
    /// The contacts for whom a safe message was queued.
    notified_ids: Vec<Uuid>,
}

/// Starts a planned trip, after checking its due time and contacts again.
#[utoipa::path(post, path = "/trips/{id}/start", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trip)))]
pub async fn start_trip(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(trip_id): PathId,
) -> ApiResult<Json<Trip>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    match lock_trip(&mut transaction, user_id, trip_id).await?.status {
        Planned => activate_trip(&mut transaction, user_id, trip_id, now).await?,
        Active | Overdue | Alerted => {}
        status => return Err(build_status_conflict("start", status)),
    }
    let trip = load_trip(&mut *transaction, user_id, trip_id, now).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::Trips, [user_id]);
    Ok(Json(trip))
}

/// Sets a later due time on an active or overdue trip.
#[utoipa::path(post, path = "/trips/{id}/extend", params(("id" = Uuid, Path)),
    request_body = ExtendRequest, responses((status = 200, body = Trip)))]
pub async fn extend_trip(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(trip_id): PathId,
    JsonBody(request): JsonBody<ExtendRequest>,
) -> ApiResult<Json<Trip>> {
    let now = state.clock.now();
    let due_at = truncate_to_database_precision(request.due_at);
    let mut transaction = state.pool.begin().await?;
    let stored = lock_trip(&mut transaction, user_id, trip_id).await?;
    if !matches!(stored.status, Active | Overdue) {
        return Err(build_status_conflict("extend", stored.status));
    }
    if due_at < stored.due_at {
        let reason = format!("must be later than {}, got {due_at}", stored.due_at);
        let user_text = "Choose a time after your current due time";
        return Err(ApiError::invalid_field("due_at", reason, user_text));
    }
    if due_at > stored.due_at {
        let mut validator = Validator::default();
        check_due_at(&mut validator, due_at, request.requested_at.unwrap_or(now).min(now));
        validator.into_result()?;
        sqlx::query!(
            "UPDATE trips SET status = 'active', due_at = $2, next_deadline_at = $2 WHERE id = $1",
            trip_id,
            due_at,
        )
        .execute(&mut *transaction)
        .await?;
        outbox::cancel_messages(&mut transaction, trip_id, &[MessageKind::Overdue]).await?;
    }
    let trip = load_trip(&mut *transaction, user_id, trip_id, now).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::Trips, [user_id]);
    Ok(Json(trip))
}

/// Ends a trip from any state. After an alert, it sends the contacts a safe message.
#[utoipa::path(post, path = "/trips/{id}/check-in", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trip)))]
pub async fn check_in_trip(
    State(state): State<AppState>,
    session: Session,
    PathId(trip_id): PathId,
) -> ApiResult<Json<Trip>> {
    run_end_command(&state, session.user_id, trip_id, EndCommand::CheckIn).await.map(Json)
}

/// Like check-in, but an active or overdue trip ends as `cancelled`.
#[utoipa::path(post, path = "/trips/{id}/cancel", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trip)))]
pub async fn cancel_trip(
    State(state): State<AppState>,
    session: Session,
    PathId(trip_id): PathId,
) -> ApiResult<Json<Trip>> {
    run_end_command(&state, session.user_id, trip_id, EndCommand::Cancel).await.map(Json)
}

async fn activate_trip(
    connection: &mut PgConnection,
    owner_id: Uuid,
    trip_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let plan = load_trip(&mut *connection, owner_id, trip_id, now).await?.plan;
    let mut validator = Validator::default();
    check_due_at(&mut validator, plan.due_at, now);
    check_contacts(connection, &mut validator, owner_id, &plan.contact_ids, &[]).await?;
    validator.into_result()?;

    let result = sqlx::query!(
        "UPDATE trips SET status = 'active', started_at = $2, next_deadline_at = due_at
         WHERE id = $1",
        trip_id,
        now,
    )
    .execute(connection)
    .await;
    match result {
        Ok(_) => Ok(()),
        Err(error) if violates_constraint(&error, "trips_one_open_per_owner") => {
            Err(ApiError::conflict("trip_open", "the caller already has an open trip"))
        }
        Err(error) => Err(error.into()),
    }
}

async fn run_end_command(
    state: &AppState,
    owner_id: Uuid,
    trip_id: Uuid,
    command: EndCommand,
) -> ApiResult<Trip> {
    let mut connection = state.pool.acquire().await?;
    let ended = end_trip(&mut connection, owner_id, trip_id, command, state.clock.now()).await?;
    state.events.publish_change(Resource::Trips, [owner_id]);
    if !ended.notified_ids.is_empty() {
        state.wake_outbox_workers();
        state.events.publish_change(Resource::Alerts, ended.notified_ids);
    }
    Ok(ended.trip)
}

pub async fn end_trip(
    connection: &mut PgConnection,
    owner_id: Uuid,
    trip_id: Uuid,
    command: EndCommand,
    now: DateTime<Utc>,
) -> ApiResult<EndedTrip> {
    let mut transaction = connection.begin().await?;
    let status = lock_trip(&mut transaction, owner_id, trip_id).await?.status;
    let final_status = match (status, command) {
        (Active | Overdue, EndCommand::CheckIn) => Returned,
        (Active | Overdue, EndCommand::Cancel) | (Planned, _) => Cancelled,
        (Alerted, _) => Resolved,
        (Returned | Cancelled | Resolved, _) => status,
    };
    if final_status != status {
        sqlx::query!(
            "UPDATE trips SET status = $2, ended_at = $3, next_deadline_at = NULL WHERE id = $1",
            trip_id,
            final_status as TripStatus,
            now,
        )
        .execute(&mut *transaction)
        .await?;
    }
    if matches!(status, Overdue | Alerted) {
        let kinds = [MessageKind::Overdue, MessageKind::Alert, MessageKind::AlertReminder];
        outbox::cancel_messages(&mut transaction, trip_id, &kinds).await?;
    }
    let notified_ids = if status == Alerted {
        outbox::enqueue_for_contacts(&mut transaction, MessageKind::Safe, &[trip_id], now).await?
    } else {
        Vec::new()
    };
    let trip = load_trip(&mut *transaction, owner_id, trip_id, now).await?;
    transaction.commit().await?;
    Ok(EndedTrip { trip, notified_ids })
}
