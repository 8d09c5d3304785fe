use std::{collections::BTreeMap, time::Duration};

use axum::{
    Json,
    http::{StatusCode, header::RETRY_AFTER},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug)]
pub struct FieldError {
    pub field: String,
    /// Completes a sentence that starts with the field name.
    pub reason: String,
    pub user_text: String,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("the Authorization header must hold a valid session token")]
    Unauthenticated,
    /// Covers a missing resource and a forbidden one alike, so that existence does not leak.
    #[error("resource not found")]
    NotFound,
    #[error("{}", format_field_errors(.0))]
    InvalidFields(Vec<FieldError>),
    #[error("rate limit exceeded; see the Retry-After header")]
    RateLimited { retry_after: Duration },
    #[error("{message}")]
    Rejected { status: StatusCode, code: &'static str, message: String },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: &'static str,
    /// Technical detail, not for display.
    message: String,
    /// Text for the user, by field name. Present on a 422.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    fields: Option<BTreeMap<String, String>>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        Self::Rejected { status, code, message: message.into() }
    }

    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn too_large(message: impl Into<String>) -> Self {
        Self::new(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large", message)
    }

    pub fn invalid_field(
        field: &str,
        reason: impl Into<String>,
        user_text: impl Into<String>,
    ) -> Self {
        let (field, reason, user_text) = (field.into(), reason.into(), user_text.into());
        Self::InvalidFields(vec![FieldError { field, reason, user_text }])
    }

    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Unauthenticated => (StatusCode::UNAUTHORIZED, "unauthenticated"),
            Self::NotFound => (StatusCode::NOT_FOUND, "not_found"),
            Self::InvalidFields(_) => (StatusCode::UNPROCESSABLE_ENTITY, "invalid_fields"),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rate_limited"),
            Self::Rejected { status, code, .. } => (*status, code),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let mut body = ErrorBody { code, message: self.to_string(), fields: None };
        let mut retry_header = None;
        match self {
            Self::InvalidFields(errors) => {
                let fields = errors.into_iter().map(|error| (error.field, error.user_text));
                body.fields = Some(fields.collect());
            }
            Self::RateLimited { retry_after } => {
                retry_header = Some([(RETRY_AFTER, retry_after.as_secs() + 1)]);
            }
            Self::Internal(error) => {
                tracing::error!(error = format!("{error:#}"), "request failed")
            }
            _ => {}
        }
        (status, retry_header, Json(body)).into_response()
    }
}

fn format_field_errors(errors: &[FieldError]) -> String {
    let sentences: Vec<_> =
        errors.iter().map(|error| format!("{} {}", error.field, error.reason)).collect();
    sentences.join("; ")
}
