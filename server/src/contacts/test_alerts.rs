use axum::{Json, extract::State};

use super::{ContactLink, LinkStatus, load_link};
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    events::Resource,
    http::extract::PathId,
    notifications::{
        MessageKind,
        outbox::{self, NewMessage},
    },
    profiles::load_profile,
    state::AppState,
};

/// Sends the contact a marked test through the alert pipeline, by push and email.
#[utoipa::path(post, path = "/contact-links/{id}/test-alert", params(("id" = Uuid, Path)),
    responses((status = 200, body = ContactLink)))]
pub async fn send_test_alert(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(link_id): PathId,
) -> ApiResult<Json<ContactLink>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let link = load_link(&mut *transaction, user_id, link_id).await?;
    if link.status != LinkStatus::Accepted {
        let message = format!("link status must be Accepted, got {:?}", link.status);
        return Err(ApiError::conflict("link_not_accepted", message));
    }
    state.rate_limits.test_alerts.count_request(&(user_id, link.profile_id))?;

    sqlx::query!(
        "INSERT INTO test_alerts (link_id, sender_id, sent_at) VALUES ($1, $2, $3)
         ON CONFLICT (link_id, sender_id) DO UPDATE SET sent_at = $3, confirmed_at = NULL",
        link_id,
        user_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    let message = NewMessage {
        kind: MessageKind::TestAlert,
        subject_id: link_id,
        recipient_id: link.profile_id,
        sender_name: load_profile(&mut *transaction, user_id, now).await?.display_name,
    };
    outbox::enqueue_messages(&mut transaction, &[message], now).await?;
    transaction.commit().await?;
    state.wake_outbox_workers();
    state.events.publish_change(Resource::ContactLinks, [user_id, link.profile_id]);
    Ok(Json(load_link(&state.pool, user_id, link_id).await?))
}

/// Confirms that the other person's test alert arrived.
#[utoipa::path(post, path = "/contact-links/{id}/test-alert/confirm", params(("id" = Uuid, Path)),
    responses((status = 200, body = ContactLink)))]
pub async fn confirm_test_alert(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(link_id): PathId,
) -> ApiResult<Json<ContactLink>> {
    let sender_id = load_link(&state.pool, user_id, link_id).await?.profile_id;
    sqlx::query!(
        "UPDATE test_alerts SET confirmed_at = $3
         WHERE link_id = $1 AND sender_id = $2 AND confirmed_at IS NULL",
        link_id,
        sender_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    state.events.publish_change(Resource::ContactLinks, [user_id, sender_id]);
    Ok(Json(load_link(&state.pool, user_id, link_id).await?))
}
