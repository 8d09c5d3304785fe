use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    http::extract::JsonBody,
    notifications::push_sender::Platform,
    state::AppState,
};

const MAX_TOKEN_LENGTH: usize = 1024;

#[derive(Deserialize, ToSchema)]
pub struct PushTokenRequest {
    /// The APNs or FCM device token.
    #[schema(min_length = 1, max_length = 1024)]
    token: String,
    platform: Platform,
}

/// Replaces the profile's push token, and takes this token from any other profile.
#[utoipa::path(put, path = "/profile/push-token", request_body = PushTokenRequest,
    responses((status = 204)))]
pub async fn register_push_token(
    State(state): State<AppState>,
    session: Session,
    JsonBody(PushTokenRequest { token, platform }): JsonBody<PushTokenRequest>,
) -> ApiResult<StatusCode> {
    if !(1..=MAX_TOKEN_LENGTH).contains(&token.len())
        || !token.bytes().all(|b| b.is_ascii_graphic())
    {
        let reason = format!("must have 1..={MAX_TOKEN_LENGTH} printable ASCII characters");
        return Err(ApiError::invalid_field("token", reason, "Notifications couldn't be set up"));
    }

    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM push_tokens WHERE token = $1", token)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO push_tokens (profile_id, session_id, token, platform) VALUES ($1, $2, $3, $4)
         ON CONFLICT (profile_id) DO UPDATE SET session_id = $2, token = $3, platform = $4",
        session.user_id,
        session.id,
        token,
        platform as Platform,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Clears the push token if this session registered it.
#[utoipa::path(delete, path = "/profile/push-token", responses((status = 204)))]
pub async fn delete_push_token(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM push_tokens WHERE session_id = $1", session.id)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
