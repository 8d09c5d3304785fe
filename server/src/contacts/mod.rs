//! Contact links: one row per pair of users, mutual once accepted.

mod removal;
mod requests;
mod test_alerts;

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    http::{
        extract::QueryParams,
        page::{List, MAX_PAGE_SIZE, Page, PageParams},
    },
    state::AppState,
};

pub const MAX_CONTACT_COUNT: usize = 20;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "link_status", rename_all = "snake_case")]
pub enum LinkStatus {
    Pending,
    Accepted,
    Declined,
}

/// A link as one of its two people sees it.
#[derive(Serialize, ToSchema)]
pub struct ContactLink {
    id: Uuid,
    /// Who sent the request.
    owner_id: Uuid,
    /// Who answers the request.
    contact_id: Uuid,
    status: LinkStatus,
    created_at: DateTime<Utc>,
    /// The other person: the value to put in a trip's `contact_ids`.
    profile_id: Uuid,
    display_name: String,
    /// False until the link is accepted.
    has_push_token: bool,
    /// False until the link is accepted.
    has_verified_email: bool,
    /// When the caller last sent a test alert.
    #[schema(required)]
    test_sent_at: Option<DateTime<Utc>>,
    /// When the other person confirmed that test alert.
    #[schema(required)]
    test_confirmed_at: Option<DateTime<Utc>>,
    /// The other person sent a test alert that the caller has not confirmed.
    has_unconfirmed_test: bool,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_contact_links, requests::request_link))
        .routes(routes!(requests::accept_link))
        .routes(routes!(requests::decline_link))
        .routes(routes!(removal::remove_link))
        .routes(routes!(test_alerts::send_test_alert))
        .routes(routes!(test_alerts::confirm_test_alert))
}

/// Lists the caller's links, accepted ones first.
#[utoipa::path(get, path = "/contact-links", params(PageParams),
    responses((status = 200, body = List<ContactLink>)))]
async fn list_contact_links(
    State(state): State<AppState>,
    session: Session,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<List<ContactLink>>> {
    let page = page.parse_page(MAX_PAGE_SIZE)?;
    Ok(Json(List { items: load_links(&state.pool, session.user_id, None, page).await? }))
}

async fn load_link(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    link_id: Uuid,
) -> ApiResult<ContactLink> {
    let mut links = load_links(executor, user_id, Some(link_id), Page::FIRST_ROW).await?;
    links.pop().ok_or(ApiError::NotFound)
}

pub async fn load_links(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    link_id: Option<Uuid>,
    page: Page,
) -> sqlx::Result<Vec<ContactLink>> {
    sqlx::query_as!(
        ContactLink,
        r#"SELECT links.id AS "id!", owner_id AS "owner_id!", contact_id AS "contact_id!",
               status AS "status!: _", links.created_at AS "created_at!",
               other.id AS "profile_id!", other.display_name AS "display_name!",
               status = 'accepted' AND push_tokens.token IS NOT NULL AS "has_push_token!",
               status = 'accepted' AND email_verified_at IS NOT NULL AS "has_verified_email!",
               sent.sent_at AS "test_sent_at?", sent.confirmed_at AS "test_confirmed_at?",
               received.sent_at IS NOT NULL AND received.confirmed_at IS NULL
                   AS "has_unconfirmed_test!"
           FROM contact_links links
           JOIN profiles other ON other.id = CASE owner_id WHEN $1 THEN contact_id ELSE owner_id END
           JOIN users ON users.id = other.id
           LEFT JOIN push_tokens ON push_tokens.profile_id = other.id
           LEFT JOIN test_alerts sent ON sent.link_id = links.id AND sent.sender_id = $1
           LEFT JOIN test_alerts received
               ON received.link_id = links.id AND received.sender_id = other.id
           WHERE (owner_id = $1 OR contact_id = $1) AND links.id = coalesce($2, links.id)
           ORDER BY status <> 'accepted', status, lower(other.display_name), links.id
           LIMIT $3 OFFSET $4"#,
        user_id,
        link_id,
        page.limit,
        page.offset,
    )
    .fetch_all(executor)
    .await
}
