use axum::{
    extract::{FromRequestParts, OptionalFromRequestParts, State},
    http::{StatusCode, request::Parts},
};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::secret::{generate_secret, hash_secret};
use crate::{
    error::{ApiError, ApiResult},
    events::Resource,
    profiles::{self, Profile},
    state::AppState,
};

pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(365);
/// `last_used_at` is written at most this often, so that most requests write nothing.
const LAST_USED_RESOLUTION: TimeDelta = TimeDelta::hours(1);

/// The authenticated caller.
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
    pub token: String,
}

#[derive(Serialize, ToSchema)]
pub struct SessionResponse {
    pub token: String,
    pub profile: Profile,
}

impl OptionalFromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Self>> {
        let Some(header) = parts.headers.typed_get::<Authorization<Bearer>>() else {
            return Ok(None);
        };
        let mut connection = state.pool.acquire().await?;
        Ok(find_session(&mut connection, header.token(), state.clock.now()).await?)
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Option::<Self>::from_request_parts(parts, state).await?.ok_or(ApiError::Unauthenticated)
    }
}

/// Returns the unexpired session with this token, and renews it.
pub async fn find_session(
    connection: &mut PgConnection,
    token: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Session>> {
    let row = sqlx::query!(
        "SELECT id, user_id, last_used_at FROM sessions WHERE token_hash = $1 AND last_used_at > $2",
        hash_secret(token),
        now - SESSION_LIFETIME,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else { return Ok(None) };
    if now - row.last_used_at > LAST_USED_RESOLUTION {
        sqlx::query!("UPDATE sessions SET last_used_at = $2 WHERE id = $1", row.id, now)
            .execute(connection)
            .await?;
    }
    Ok(Some(Session { id: row.id, user_id: row.user_id, token: token.to_owned() }))
}

/// Signs the user in. A login without a profile gets one named `display_name`.
pub async fn create_session(
    connection: &mut PgConnection,
    user_id: Uuid,
    display_name: &str,
    now: DateTime<Utc>,
) -> ApiResult<SessionResponse> {
    profiles::create_profile_if_missing(connection, user_id, display_name, now).await?;
    let token = generate_secret();
    sqlx::query!(
        "INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES ($1, $2, $3)",
        user_id,
        hash_secret(&token),
        now,
    )
    .execute(&mut *connection)
    .await?;
    Ok(SessionResponse { token, profile: profiles::load_profile(connection, user_id, now).await? })
}

/// Deletes the user's sessions other than `kept_session_id`, with any push token they registered.
pub async fn revoke_sessions(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Revokes this session, and the push token if this session registered it.
#[utoipa::path(post, path = "/auth/sign-out", responses((status = 204)))]
pub async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id).execute(&state.pool).await?;
    state.events.publish_change(Resource::Profile, [session.user_id]);
    Ok(StatusCode::NO_CONTENT)
}
