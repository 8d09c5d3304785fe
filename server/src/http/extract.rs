//! Extractors whose rejections use the API's error format.

use std::error::Error;

use axum::{
    Json,
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Path, Query, Request, rejection::JsonRejection},
    http::{StatusCode, request::Parts},
};
use axum_extra::extract::{Multipart, multipart::MultipartError};
use serde::de::DeserializeOwned;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub struct JsonBody<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned> FromRequest<S> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let Json(value) = Json::from_request(request, state).await?;
        Ok(Self(value))
    }
}

/// A body that the handler parses itself, off the async threads.
pub struct RawBody(pub Bytes);

impl<S: Send + Sync> FromRequest<S> for RawBody {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bytes = Bytes::from_request(request, state).await;
        bytes.map(Self).map_err(|error| convert_rejection(error.status(), error.body_text()))
    }
}

pub struct QueryParams<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned> FromRequestParts<S> for QueryParams<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        match Query::try_from_uri(&parts.uri) {
            Ok(Query(value)) => Ok(Self(value)),
            Err(rejection) => Err(convert_data_error::<serde::de::value::Error>(&rejection)),
        }
    }
}

/// The route's only path parameter. A malformed id is a 404, like an unknown one.
pub struct PathId(pub Uuid);

impl<S: Send + Sync> FromRequestParts<S> for PathId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let path = Path::from_request_parts(parts, state).await;
        path.map(|Path(id)| Self(id)).map_err(|_| ApiError::NotFound)
    }
}

pub struct MultipartBody(Multipart);

impl<S: Send + Sync> FromRequest<S> for MultipartBody {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let multipart = Multipart::from_request(request, state).await;
        multipart.map(Self).map_err(|error| convert_rejection(error.status(), error.body_text()))
    }
}

pub struct UploadedFile {
    pub file_name: Option<String>,
    pub bytes: Vec<u8>,
}

impl MultipartBody {
    /// Room for boundaries and part headers, on top of a route's file size limit.
    pub const OVERHEAD_BYTES: usize = 1024 * 1024;

    pub async fn read_file(
        mut self,
        field_name: &str,
        max_bytes: usize,
    ) -> ApiResult<UploadedFile> {
        while let Some(mut field) = self.0.next_field().await? {
            if field.name() != Some(field_name) {
                continue;
            }
            let mut bytes = Vec::new();
            while let Some(chunk) = field.chunk().await? {
                bytes.extend_from_slice(&chunk);
                if bytes.len() > max_bytes {
                    let message = format!("{field_name} must have at most {max_bytes} bytes");
                    return Err(ApiError::too_large(message));
                }
            }
            return Ok(UploadedFile { file_name: field.file_name().map(str::to_owned), bytes });
        }
        Err(ApiError::invalid_field(field_name, "is missing from the form", "Choose a file"))
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        convert_rejection(error.status(), error.body_text())
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection {
            JsonRejection::JsonDataError(error) => convert_data_error::<serde_json::Error>(&error),
            other => convert_rejection(other.status(), other.body_text()),
        }
    }
}

fn convert_rejection(status: StatusCode, message: String) -> ApiError {
    match status {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::too_large(message),
        _ => ApiError::new(status, "malformed_request", message),
    }
}

/// Converts a deserialisation failure of type `E` into a 422 for its top-level field.
fn convert_data_error<E: Error + 'static>(rejection: &(dyn Error + 'static)) -> ApiError {
    let mut causes = std::iter::successors(Some(rejection), |error| (*error).source());
    let Some(error) =
        causes.find_map(|cause| cause.downcast_ref::<serde_path_to_error::Error<E>>())
    else {
        return convert_rejection(StatusCode::BAD_REQUEST, rejection.to_string());
    };
    let reason = error.inner().to_string();
    let field = match error.path().iter().next() {
        Some(segment) => segment.to_string(),
        None => parse_missing_field(&reason).unwrap_or("body").to_owned(),
    };
    ApiError::invalid_field(&field, format!("is invalid: {reason}"), "Check this and try again")
}

/// serde reports a missing field at its parent's path, with the name in backticks.
fn parse_missing_field(serde_message: &str) -> Option<&str> {
    serde_message.strip_prefix("missing field `")?.split('`').next()
}
