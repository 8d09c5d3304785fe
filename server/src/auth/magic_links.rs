use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use tokio::time::timeout;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    email_address::EmailAddress,
    secret::{generate_secret, hash_secret},
    session::{Session, SessionResponse, create_session, revoke_sessions},
};
use crate::{
    config::join_url,
    error::{ApiError, ApiResult},
    events::Resource,
    http::{extract::JsonBody, rate_limit::ClientAddress},
    notifications::{
        SEND_TIMEOUT,
        mailer::{Email, MailError},
    },
    profiles::load_profile,
    state::AppState,
};

const LINK_LIFETIME_MINUTES: i64 = 15;

pub enum LinkPurpose {
    SignIn,
    /// Only a session of `user_id` can redeem it, so a mistyped address gives a stranger no access.
    Verify {
        user_id: Uuid,
    },
}

#[derive(Deserialize, ToSchema)]
pub struct EmailRequest {
    #[schema(max_length = 254)]
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct RedeemRequest {
    code: String,
}

/// Emails a sign-in link to any address, registered or not. Returns 503 when SMTP fails.
#[utoipa::path(post, path = "/auth/magic-links", request_body = EmailRequest, security(()),
    responses((status = 202)))]
pub async fn request_magic_link(
    State(state): State<AppState>,
    client_address: ClientAddress,
    JsonBody(request): JsonBody<EmailRequest>,
) -> ApiResult<StatusCode> {
    state.rate_limits.auth_requests.count_request(&client_address)?;
    let email = EmailAddress::parse(&request.email)?;
    send_magic_link(&state, &email, LinkPurpose::SignIn).await?;
    Ok(StatusCode::ACCEPTED)
}

/// Uses a code once. It signs up a new address and verifies an existing one.
#[utoipa::path(post, path = "/auth/magic-links/redeem", request_body = RedeemRequest,
    security((), ("session_token" = [])), responses((status = 200, body = SessionResponse)))]
pub async fn redeem_magic_link(
    State(state): State<AppState>,
    client_address: ClientAddress,
    session: Option<Session>,
    JsonBody(request): JsonBody<RedeemRequest>,
) -> ApiResult<Json<SessionResponse>> {
    state.rate_limits.auth_requests.count_request(&client_address)?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let email = consume_code(&mut transaction, request.code.trim(), session.as_ref(), now).await?;

    // The no-op update locks and returns an existing row.
    let user = sqlx::query!(
        "INSERT INTO users (email, created_at) VALUES ($1, $2)
         ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
         RETURNING id, email_verified_at",
        email,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let own_session = session.filter(|session| session.user_id == user.id);

    if user.email_verified_at.is_none() {
        sqlx::query!("UPDATE users SET email_verified_at = $2 WHERE id = $1", user.id, now)
            .execute(&mut *transaction)
            .await?;
        if own_session.is_none() {
            revoke_unverified_access(&mut transaction, user.id).await?;
        }
    }
    let response = match own_session {
        Some(Session { token, .. }) => {
            SessionResponse { token, profile: load_profile(&mut *transaction, user.id, now).await? }
        }
        None => create_session(&mut transaction, user.id, "", now).await?,
    };
    transaction.commit().await?;
    state.events.publish_change(Resource::Profile, [user.id]);
    Ok(Json(response))
}

/// Sends directly, not through the outbox, because the outbox would store the code unhashed.
pub async fn send_magic_link(
    state: &AppState,
    email: &EmailAddress,
    purpose: LinkPurpose,
) -> ApiResult<()> {
    state.rate_limits.link_emails.count_request(email)?;
    let (required_user_id, subject, instruction) = match purpose {
        LinkPurpose::SignIn => (None, "Sign in to BackBy", "Open this link to sign in to BackBy:"),
        LinkPurpose::Verify { user_id } => (
            Some(user_id),
            "Confirm your email for BackBy",
            "To confirm your email, open this link on the phone where you use BackBy:",
        ),
    };
    let code = generate_secret();
    sqlx::query!(
        "INSERT INTO magic_links (code_hash, email, required_user_id, expires_at)
         VALUES ($1, $2, $3, $4)",
        hash_secret(&code),
        email.as_str(),
        required_user_id,
        state.clock.now() + TimeDelta::minutes(LINK_LIFETIME_MINUTES),
    )
    .execute(&state.pool)
    .await?;

    let url = join_url(&state.public_url, &format!("/open/magic-link?code={code}"));
    let text = format!(
        "{instruction}\n\n{url}\n\nThe link works once, for {LINK_LIFETIME_MINUTES} minutes. \
         If you didn't ask for it, ignore this email.\n"
    );
    let message = Email { to: email.as_str().to_owned(), subject: subject.to_owned(), text };
    let result = timeout(SEND_TIMEOUT, state.mailer.send(&message)).await;
    result.unwrap_or_else(|_| Err(MailError("timeout".into()))).map_err(|error| {
        tracing::error!(%error, "cannot send a magic link");
        let message = "the SMTP server did not accept the email";
        ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "email_not_sent", message)
    })
}

/// Deletes the link and returns its email. On an error the caller's rollback restores the link.
async fn consume_code(
    connection: &mut PgConnection,
    code: &str,
    session: Option<&Session>,
    now: DateTime<Utc>,
) -> ApiResult<String> {
    let link = sqlx::query!(
        "DELETE FROM magic_links
         WHERE code_hash = $1 AND expires_at > $2
             AND (required_user_id IS NULL
                 OR email = (SELECT email FROM users WHERE id = required_user_id))
         RETURNING email, required_user_id",
        hash_secret(code),
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        let user_text = "This link has expired or has already been used";
        ApiError::invalid_field("code", "is unknown, expired or used", user_text)
    })?;

    let session_user_id = session.map(|session| session.user_id);
    if link.required_user_id.is_some() && link.required_user_id != session_user_id {
        let message = "a verification code needs a session of the account that requested it";
        return Err(ApiError::new(StatusCode::FORBIDDEN, "session_required", message));
    }
    Ok(link.email)
}

/// Whoever registered the address without verifying it may not be its owner.
async fn revoke_unverified_access(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET password_hash = NULL WHERE id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    revoke_sessions(connection, user_id, None).await
}
