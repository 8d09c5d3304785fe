use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::session::{Session, revoke_sessions},
    error::{ApiError, ApiResult},
    events::Resource,
    http::extract::JsonBody,
    notifications::{
        MessageKind,
        outbox::{self, NewMessage},
    },
    photos::cleanup,
    state::AppState,
    walks::ratings,
};

const CONFIRMATION: &str = "DELETE";

#[derive(Deserialize, ToSchema)]
pub struct NewDeletionRequest {
    /// Must be `DELETE`.
    confirmation: String,
    /// Removes the login too.
    #[serde(default)]
    delete_account: bool,
}

#[derive(Serialize, ToSchema)]
pub struct DeletionRequest {
    id: Uuid,
    requested_at: DateTime<Utc>,
    /// Null while photo files remain to be removed.
    #[schema(required)]
    completed_at: Option<DateTime<Utc>>,
}

/// Erases the user's data and revokes their sessions. Returns 409 while they have an open trip.
#[utoipa::path(post, path = "/deletion-requests", request_body = NewDeletionRequest,
    responses((status = 200, body = DeletionRequest)))]
pub async fn delete_data(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    JsonBody(request): JsonBody<NewDeletionRequest>,
) -> ApiResult<Json<DeletionRequest>> {
    if request.confirmation != CONFIRMATION {
        let reason = format!("must be {CONFIRMATION:?}");
        return Err(ApiError::invalid_field("confirmation", reason, "Type DELETE to confirm"));
    }
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_user_data(&mut transaction, user_id).await?;
    check_no_open_trip(&mut transaction, user_id).await?;

    let request_id = sqlx::query_scalar!(
        "INSERT INTO deletion_requests (user_id, requested_at) VALUES ($1, $2) RETURNING id",
        user_id,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let linked_ids = sqlx::query_scalar!(
        r#"SELECT other_id AS "other_id!" FROM link_sides WHERE user_id = $1"#,
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let trip_owner_ids = leave_open_trips(&mut transaction, user_id, now).await?;
    ratings::delete_user_ratings(&mut transaction, user_id).await?;
    cleanup::orphan_user_photos(&mut transaction, user_id, request_id, now).await?;
    outbox::delete_user_messages(&mut transaction, user_id, now).await?;
    delete_account_rows(&mut transaction, user_id, request.delete_account).await?;
    transaction.commit().await?;

    state.wake_outbox_workers();
    state.events.publish_change(Resource::Profile, [user_id]);
    state.events.publish_change(Resource::ContactLinks, linked_ids);
    state.events.publish_change(Resource::Trips, trip_owner_ids);
    cleanup::try_delete_orphaned_files(&state).await;

    let deletion_request = sqlx::query_as!(
        DeletionRequest,
        "SELECT id, requested_at, completed_at FROM deletion_requests WHERE id = $1",
        request_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(deletion_request))
}

/// Locks trips before the profile, as the sweep does; the reverse order deadlocks with it. The
/// profile lock blocks new rows that refer to the user.
async fn lock_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM trips
         WHERE id IN (SELECT id FROM trips WHERE owner_id = $1
                      UNION SELECT trip_id FROM trip_contacts WHERE contact_id = $1)
         ORDER BY id FOR UPDATE",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!("SELECT id FROM users JOIN profiles USING (id) WHERE id = $1 FOR UPDATE", user_id)
        .fetch_optional(connection)
        .await?
        .ok_or(ApiError::Unauthenticated)?;
    Ok(())
}

async fn check_no_open_trip(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let open_trip_id = sqlx::query_scalar!(
        "SELECT id FROM trips WHERE owner_id = $1 AND is_open(status)",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    match open_trip_id {
        Some(id) => Err(ApiError::conflict("trip_open", format!("trip {id} must end first"))),
        None => Ok(()),
    }
}

/// Tells the owner of each open trip that names the user as a contact. Returns those owners.
async fn leave_open_trips(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let trips = sqlx::query!(
        "UPDATE trips SET contact_removed_at = $2
         WHERE is_open(status) AND id IN (SELECT trip_id FROM trip_contacts WHERE contact_id = $1)
         RETURNING id, owner_id",
        user_id,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    let messages: Vec<_> = trips
        .iter()
        .map(|trip| NewMessage::for_owner(MessageKind::ContactRemoved, trip.id, trip.owner_id))
        .collect();
    outbox::enqueue_messages(connection, &messages, now).await?;
    Ok(trips.into_iter().map(|trip| trip.owner_id).collect())
}

/// Deleting the profile cascades to its trips, pings, tracks, links and push token.
async fn delete_account_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    delete_account: bool,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM profiles WHERE id = $1", user_id).execute(&mut *connection).await?;
    sqlx::query!(
        "DELETE FROM magic_links
         WHERE required_user_id = $1 OR email = (SELECT email FROM users WHERE id = $1)",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    revoke_sessions(&mut *connection, user_id, None).await?;
    if delete_account {
        sqlx::query!("DELETE FROM users WHERE id = $1", user_id).execute(connection).await?;
    }
    Ok(())
}
