use axum::{extract::State, http::StatusCode};
use sqlx::PgConnection;
use uuid::Uuid;

use super::load_link;
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    events::Resource,
    http::extract::PathId,
    notifications::outbox,
    state::AppState,
    trips::TripStatus,
};

/// Removes a link and takes each person off the other's trips. The caller stays on the other's
/// open trip, whose owner may have no signal; the response is the same whether or not one exists.
#[utoipa::path(delete, path = "/contact-links/{id}", params(("id" = Uuid, Path)),
    responses((status = 204)))]
pub async fn remove_link(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(link_id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let other_id = load_link(&mut *transaction, user_id, link_id).await?.profile_id;
    sqlx::query!(
        "SELECT id FROM trips WHERE owner_id IN ($1, $2) AND ended_at IS NULL
         ORDER BY id FOR NO KEY UPDATE",
        user_id,
        other_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM contact_links WHERE id = $1", link_id)
        .execute(&mut *transaction)
        .await?;
    check_contact_is_removable(&mut transaction, user_id, other_id).await?;
    sqlx::query!(
        "DELETE FROM trip_contacts USING trips
         WHERE trips.id = trip_id
             AND ((owner_id = $1 AND contact_id = $2)
                 OR (owner_id = $2 AND contact_id = $1 AND NOT is_open(status)))",
        user_id,
        other_id,
    )
    .execute(&mut *transaction)
    .await?;
    outbox::delete_link_messages(&mut transaction, link_id).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::ContactLinks, [user_id, other_id]);
    state.events.publish_change(Resource::Trips, [user_id, other_id]);
    Ok(StatusCode::NO_CONTENT)
}

async fn check_contact_is_removable(
    connection: &mut PgConnection,
    owner_id: Uuid,
    contact_id: Uuid,
) -> ApiResult<()> {
    let open_trip = sqlx::query!(
        r#"SELECT status AS "status: TripStatus",
               (SELECT count(*) FROM trip_contacts WHERE trip_id = trips.id) AS "contact_count!"
           FROM trips JOIN trip_contacts ON trip_id = trips.id
           WHERE owner_id = $1 AND contact_id = $2 AND is_open(status)"#,
        owner_id,
        contact_id,
    )
    .fetch_optional(connection)
    .await?;
    match open_trip {
        Some(trip) if trip.status == TripStatus::Alerted => Err(ApiError::conflict(
            "contact_alerted",
            "a contact of the caller's alerted trip cannot be removed",
        )),
        Some(trip) if trip.contact_count == 1 => Err(ApiError::conflict(
            "last_trip_contact",
            "the last contact of the caller's open trip cannot be removed",
        )),
        _ => Ok(()),
    }
}
