use axum::{Json, extract::State};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{MAX_DISPLAY_NAME_LENGTH, Profile, invite_code::InviteCode, load_profile};
use crate::{
    auth::{
        email_address::{EmailAddress, convert_duplicate_email_error},
        magic_links::{EmailRequest, LinkPurpose, send_magic_link},
        session::Session,
    },
    error::{ApiError, ApiResult},
    http::{extract::JsonBody, rate_limit::ClientAddress},
    state::AppState,
    validation::Validator,
};

const MAX_PHONE_LENGTH: usize = 30;
const MIN_PHONE_DIGIT_COUNT: usize = 6;
const MAX_CONTACT_NOTE_LENGTH: usize = 500;

/// An absent field keeps its value. An empty `phone` or `contact_note` clears it.
#[derive(Deserialize, ToSchema)]
pub struct ProfilePatch {
    #[schema(min_length = 1, max_length = 60)]
    display_name: Option<String>,
    #[schema(max_length = 30)]
    phone: Option<String>,
    #[schema(max_length = 500)]
    contact_note: Option<String>,
}

#[utoipa::path(patch, path = "/profile", request_body = ProfilePatch,
    responses((status = 200, body = Profile)))]
pub async fn update_profile(
    State(state): State<AppState>,
    session: Session,
    JsonBody(patch): JsonBody<ProfilePatch>,
) -> ApiResult<Json<Profile>> {
    let mut validator = Validator::default();
    let display_name = patch
        .display_name
        .map(|name| validator.parse_line("display_name", &name, 1..=MAX_DISPLAY_NAME_LENGTH));
    let phone = patch.phone.map(|phone| parse_phone(&mut validator, &phone));
    let contact_note = patch
        .contact_note
        .map(|note| validator.parse_text("contact_note", &note, 0..=MAX_CONTACT_NOTE_LENGTH));
    validator.into_result()?;

    sqlx::query!(
        "UPDATE profiles
         SET display_name = coalesce($2, display_name), phone = coalesce($3, phone),
             contact_note = coalesce($4, contact_note)
         WHERE id = $1",
        session.user_id,
        display_name,
        phone,
        contact_note,
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_profile(&state.pool, session.user_id, state.clock.now()).await?))
}

/// Replaces the invite code. Existing links stay.
#[utoipa::path(post, path = "/profile/invite-code", responses((status = 200, body = Profile)))]
pub async fn regenerate_invite_code(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Profile>> {
    let mut connection = state.pool.acquire().await?;
    let code = InviteCode::generate_unused(&mut connection).await?;
    sqlx::query!(
        "UPDATE profiles SET invite_code = $2 WHERE id = $1",
        session.user_id,
        code.as_str()
    )
    .execute(&mut *connection)
    .await?;
    Ok(Json(load_profile(&mut *connection, session.user_id, state.clock.now()).await?))
}

/// Sets an unverified address and sends a verification link. Repeat the address to resend.
#[utoipa::path(put, path = "/profile/email", request_body = EmailRequest,
    responses((status = 200, body = Profile)))]
pub async fn correct_email(
    State(state): State<AppState>,
    session: Session,
    client_address: ClientAddress,
    JsonBody(request): JsonBody<EmailRequest>,
) -> ApiResult<Json<Profile>> {
    state.rate_limits.auth_requests.count_request(&client_address)?;
    let email = EmailAddress::parse(&request.email)?;
    let user_id = session.user_id;
    let update = sqlx::query!(
        "UPDATE users SET email = $2 WHERE id = $1 AND email_verified_at IS NULL",
        user_id,
        email.as_str(),
    )
    .execute(&state.pool)
    .await
    .map_err(convert_duplicate_email_error)?;
    if update.rows_affected() == 0 {
        return Err(ApiError::conflict("email_verified", "a verified email cannot be changed"));
    }
    send_magic_link(&state, &email, LinkPurpose::Verify { user_id }).await?;
    Ok(Json(load_profile(&state.pool, user_id, state.clock.now()).await?))
}

fn parse_phone(validator: &mut Validator, value: &str) -> String {
    let phone = validator.parse_line("phone", value, 0..=MAX_PHONE_LENGTH);
    let is_dialable = phone.chars().all(|c| c.is_ascii_digit() || " +-().".contains(c))
        && phone.chars().filter(char::is_ascii_digit).count() >= MIN_PHONE_DIGIT_COUNT;
    if !phone.is_empty() && !is_dialable {
        let reason = format!(
            "must have at least {MIN_PHONE_DIGIT_COUNT} digits, and otherwise only spaces or +-()."
        );
        validator.add_error("phone", reason, "Enter a phone number, like 0491 570 006");
    }
    phone
}
