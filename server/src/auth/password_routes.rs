use axum::{Json, extract::State, http::StatusCode};
use serde::Deserialize;
use tracing::Instrument;
use utoipa::ToSchema;

use super::{
    email_address::{EmailAddress, convert_duplicate_email_error},
    magic_links::{LinkPurpose, send_magic_link},
    password::{check_password_length, hash_password, verify_password},
    session::{Session, SessionResponse, create_session, revoke_sessions},
};
use crate::{
    error::{ApiError, ApiResult},
    events::Resource,
    http::{extract::JsonBody, rate_limit::ClientAddress},
    profiles::MAX_DISPLAY_NAME_LENGTH,
    state::AppState,
    validation::Validator,
};

#[derive(Deserialize, ToSchema)]
pub struct SignUpRequest {
    #[schema(max_length = 254)]
    email: String,
    #[schema(min_length = 8, max_length = 128)]
    password: String,
    #[serde(default)]
    #[schema(max_length = 60)]
    display_name: String,
}

#[derive(Deserialize, ToSchema)]
pub struct SignInRequest {
    email: String,
    password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordRequest {
    #[schema(min_length = 8, max_length = 128)]
    password: String,
}

/// Creates an account and emails a verification link. An SMTP failure does not fail the request.
#[utoipa::path(post, path = "/auth/sign-up", request_body = SignUpRequest, security(()),
    responses((status = 200, body = SessionResponse)))]
pub async fn sign_up(
    State(state): State<AppState>,
    client_address: ClientAddress,
    JsonBody(request): JsonBody<SignUpRequest>,
) -> ApiResult<Json<SessionResponse>> {
    state.rate_limits.auth_requests.count_request(&client_address)?;
    let mut validator = Validator::default();
    let email = EmailAddress::parse_with(&mut validator, &request.email);
    check_password_length(&mut validator, &request.password);
    let display_name =
        validator.parse_line("display_name", &request.display_name, 0..=MAX_DISPLAY_NAME_LENGTH);
    validator.into_result()?;

    let password_hash = hash_password(&state.password_cpu_pool, request.password).await?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash, created_at) VALUES ($1, $2, $3) RETURNING id",
        email.as_str(),
        password_hash,
        now,
    )
    .fetch_one(&mut *transaction)
    .await
    .map_err(convert_duplicate_email_error)?;
    let response = create_session(&mut transaction, user_id, &display_name, now).await?;
    transaction.commit().await?;

    let send_verification = async move {
        if send_magic_link(&state, &email, LinkPurpose::Verify { user_id }).await.is_err() {
            tracing::warn!(%user_id, "the verification link was not sent");
        }
    };
    tokio::spawn(send_verification.in_current_span());
    Ok(Json(response))
}

/// Returns the same 401 for an unknown email and a wrong password.
#[utoipa::path(post, path = "/auth/sign-in", request_body = SignInRequest, security(()),
    responses((status = 200, body = SessionResponse)))]
pub async fn sign_in(
    State(state): State<AppState>,
    client_address: ClientAddress,
    JsonBody(request): JsonBody<SignInRequest>,
) -> ApiResult<Json<SessionResponse>> {
    state.rate_limits.auth_requests.count_request(&client_address)?;
    let email = EmailAddress::parse(&request.email)?;
    state.rate_limits.password_attempts.count_request(&(client_address, email.clone()))?;

    let stored_hash =
        sqlx::query_scalar!("SELECT password_hash FROM users WHERE email = $1", email.as_str())
            .fetch_optional(&state.pool)
            .await?
            .flatten();
    if !verify_password(&state.password_cpu_pool, request.password, stored_hash.as_deref()).await? {
        return Err(build_credentials_error());
    }

    let mut transaction = state.pool.begin().await?;
    // The password can be changed or revoked during verification, so match its hash under a lock.
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
        email.as_str(),
        stored_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_credentials_error)?;
    let response = create_session(&mut transaction, user_id, "", state.clock.now()).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Sets the password and revokes every other session.
#[utoipa::path(put, path = "/auth/password", request_body = PasswordRequest,
    responses((status = 204)))]
pub async fn set_password(
    State(state): State<AppState>,
    session: Session,
    client_address: ClientAddress,
    JsonBody(request): JsonBody<PasswordRequest>,
) -> ApiResult<StatusCode> {
    state.rate_limits.auth_requests.count_request(&client_address)?;
    let mut validator = Validator::default();
    check_password_length(&mut validator, &request.password);
    validator.into_result()?;

    let password_hash = hash_password(&state.password_cpu_pool, request.password).await?;
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        session.user_id,
        password_hash
    )
    .execute(&mut *transaction)
    .await?;
    // A session that was revoked during hashing must not set a password.
    sqlx::query_scalar!("SELECT id FROM sessions WHERE id = $1", session.id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ApiError::Unauthenticated)?;
    revoke_sessions(&mut *transaction, session.user_id, Some(session.id)).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::Profile, [session.user_id]);
    Ok(StatusCode::NO_CONTENT)
}

fn build_credentials_error() -> ApiError {
    ApiError::new(StatusCode::UNAUTHORIZED, "invalid_credentials", "email or password is incorrect")
}
