use axum::{Json, extract::State};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ContactLink, LinkStatus, MAX_CONTACT_COUNT, load_link};
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    events::Resource,
    http::extract::{JsonBody, PathId},
    notifications::{
        MessageKind,
        outbox::{self, NewMessage},
    },
    profiles::invite_code::InviteCode,
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
pub struct LinkRequest {
    /// Case, spaces and hyphens are ignored.
    invite_code: String,
}

/// Asks the code's owner to link. A repeat changes nothing; a crossed request accepts the link.
#[utoipa::path(post, path = "/contact-links", request_body = LinkRequest,
    responses((status = 200, body = ContactLink)))]
pub async fn request_link(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    JsonBody(request): JsonBody<LinkRequest>,
) -> ApiResult<Json<ContactLink>> {
    state.rate_limits.invite_codes.count_request(&user_id)?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let display_name = require_display_name(&mut transaction, user_id).await?;
    let other_id = find_invitee(&mut transaction, user_id, &request.invite_code).await?;
    lock_profiles(&mut transaction, [user_id, other_id]).await?;

    let existing_link = sqlx::query!(
        r#"SELECT id, owner_id, status AS "status: LinkStatus" FROM contact_links
           WHERE (owner_id, contact_id) IN (($1, $2), ($2, $1)) AND status <> 'declined'"#,
        user_id,
        other_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let link_id = match existing_link {
        Some(link) if link.status == LinkStatus::Pending && link.owner_id == other_id => {
            check_contact_limits(&mut transaction, user_id, other_id).await?;
            set_link_status(&mut transaction, link.id, LinkStatus::Accepted).await?;
            link.id
        }
        Some(link) => link.id,
        None => {
            check_contact_limits(&mut transaction, user_id, other_id).await?;
            let link_id = sqlx::query_scalar!(
                "INSERT INTO contact_links (owner_id, contact_id, status, created_at)
                 VALUES ($1, $2, 'pending', $3)
                 ON CONFLICT (least(owner_id, contact_id), greatest(owner_id, contact_id))
                 DO UPDATE SET owner_id = $1, contact_id = $2, status = 'pending', created_at = $3
                 RETURNING id",
                user_id,
                other_id,
                now,
            )
            .fetch_one(&mut *transaction)
            .await?;
            let message = NewMessage {
                kind: MessageKind::ContactRequest,
                subject_id: link_id,
                recipient_id: other_id,
                sender_name: display_name,
            };
            outbox::enqueue_messages(&mut transaction, &[message], now).await?;
            link_id
        }
    };
    let link = load_link(&mut *transaction, user_id, link_id).await?;
    transaction.commit().await?;
    state.wake_outbox_workers();
    state.events.publish_change(Resource::ContactLinks, [user_id, other_id]);
    Ok(Json(link))
}

/// Accepts a request that was sent to the caller.
#[utoipa::path(post, path = "/contact-links/{id}/accept", params(("id" = Uuid, Path)),
    responses((status = 200, body = ContactLink)))]
pub async fn accept_link(
    State(state): State<AppState>,
    session: Session,
    PathId(link_id): PathId,
) -> ApiResult<Json<ContactLink>> {
    answer_request(&state, session.user_id, link_id, LinkStatus::Accepted).await.map(Json)
}

/// Declines a request that was sent to the caller.
#[utoipa::path(post, path = "/contact-links/{id}/decline", params(("id" = Uuid, Path)),
    responses((status = 200, body = ContactLink)))]
pub async fn decline_link(
    State(state): State<AppState>,
    session: Session,
    PathId(link_id): PathId,
) -> ApiResult<Json<ContactLink>> {
    answer_request(&state, session.user_id, link_id, LinkStatus::Declined).await.map(Json)
}

async fn answer_request(
    state: &AppState,
    user_id: Uuid,
    link_id: Uuid,
    answer: LinkStatus,
) -> ApiResult<ContactLink> {
    let mut transaction = state.pool.begin().await?;
    let other_id = load_link(&mut *transaction, user_id, link_id).await?.profile_id;
    lock_profiles(&mut transaction, [user_id, other_id]).await?;
    let status = sqlx::query_scalar!(
        r#"SELECT status AS "status: LinkStatus" FROM contact_links
           WHERE id = $1 AND contact_id = $2"#,
        link_id,
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;

    if status == LinkStatus::Pending {
        if answer == LinkStatus::Accepted {
            require_display_name(&mut transaction, user_id).await?;
            check_contact_limits(&mut transaction, user_id, other_id).await?;
        }
        set_link_status(&mut transaction, link_id, answer).await?;
    } else if status != answer {
        let message = format!("link status must be Pending, got {status:?}");
        return Err(ApiError::conflict("link_answered", message));
    }
    let link = load_link(&mut *transaction, user_id, link_id).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::ContactLinks, [user_id, other_id]);
    Ok(link)
}

async fn find_invitee(connection: &mut PgConnection, user_id: Uuid, code: &str) -> ApiResult<Uuid> {
    let profile_id = match InviteCode::parse(code) {
        Some(code) => code.find_profile_id(connection).await?,
        None => None,
    };
    let (reason, user_text) = match profile_id {
        Some(id) if id != user_id => return Ok(id),
        Some(_) => ("belongs to the caller", "That's your own code. Enter the other person's."),
        None => ("matches no profile", "Nobody has that code. Check it and try again."),
    };
    Err(ApiError::invalid_field("invite_code", reason, user_text))
}

async fn require_display_name(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<String> {
    let display_name =
        sqlx::query_scalar!("SELECT display_name FROM profiles WHERE id = $1", user_id)
            .fetch_one(connection)
            .await?;
    if display_name.is_empty() {
        let user_text = "Add your name in Profile first, so they know who you are";
        return Err(ApiError::invalid_field("display_name", "must be set first", user_text));
    }
    Ok(display_name)
}

/// Serialises link changes for both people, so that concurrent requests cannot pass the limit.
async fn lock_profiles(connection: &mut PgConnection, profile_ids: [Uuid; 2]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM profiles WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        &profile_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(())
}

async fn check_contact_limits(
    connection: &mut PgConnection,
    user_id: Uuid,
    other_id: Uuid,
) -> ApiResult<()> {
    for (profile_id, code) in [(user_id, "own_contact_limit"), (other_id, "other_contact_limit")] {
        let contact_count = sqlx::query_scalar!(
            r#"SELECT count(*) AS "count!" FROM link_sides
               WHERE user_id = $1 AND status = 'accepted'"#,
            profile_id,
        )
        .fetch_one(&mut *connection)
        .await?;
        if contact_count >= MAX_CONTACT_COUNT as i64 {
            let message = format!("a user can have at most {MAX_CONTACT_COUNT} contacts");
            return Err(ApiError::conflict(code, message));
        }
    }
    Ok(())
}

async fn set_link_status(
    connection: &mut PgConnection,
    link_id: Uuid,
    status: LinkStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE contact_links SET status = $2 WHERE id = $1",
        link_id,
        status as LinkStatus
    )
    .execute(connection)
    .await?;
    Ok(())
}
