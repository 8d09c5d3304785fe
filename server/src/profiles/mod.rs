//! The signed-in user's profile, push token, data export and data deletion.

mod deletion;
mod edit;
mod export;
pub mod invite_code;
mod push_token;

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::invite_code::InviteCode;
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    state::AppState,
};

pub const MAX_DISPLAY_NAME_LENGTH: usize = 60;

#[derive(Serialize, ToSchema)]
pub struct Profile {
    pub id: Uuid,
    pub email: String,
    pub email_verified: bool,
    /// Empty until the user sets it.
    pub display_name: String,
    pub phone: String,
    pub contact_note: String,
    pub invite_code: String,
    pub has_password: bool,
    pub has_push_token: bool,
    pub created_at: DateTime<Utc>,
    pub server_time: DateTime<Utc>,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_profile, edit::update_profile))
        .routes(routes!(edit::regenerate_invite_code))
        .routes(routes!(edit::correct_email))
        .routes(routes!(push_token::register_push_token, push_token::delete_push_token))
        .routes(routes!(export::export_data))
        .routes(routes!(deletion::delete_data))
}

#[utoipa::path(get, path = "/profile", responses((status = 200, body = Profile)))]
async fn get_profile(State(state): State<AppState>, session: Session) -> ApiResult<Json<Profile>> {
    Ok(Json(load_profile(&state.pool, session.user_id, state.clock.now()).await?))
}

pub async fn load_profile(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Profile> {
    sqlx::query_as!(
        Profile,
        r#"SELECT id, email, display_name, phone, contact_note, invite_code, profiles.created_at,
               email_verified_at IS NOT NULL AS "email_verified!",
               password_hash IS NOT NULL AS "has_password!",
               EXISTS (SELECT FROM push_tokens WHERE profile_id = $1) AS "has_push_token!",
               $2::timestamptz AS "server_time!"
           FROM profiles JOIN users USING (id)
           WHERE id = $1"#,
        user_id,
        now,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::Unauthenticated)
}

pub async fn create_profile_if_missing(
    connection: &mut PgConnection,
    user_id: Uuid,
    display_name: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let invite_code = InviteCode::generate_unused(connection).await?;
    sqlx::query!(
        "INSERT INTO profiles (id, display_name, invite_code, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO NOTHING",
        user_id,
        display_name,
        invite_code.as_str(),
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
