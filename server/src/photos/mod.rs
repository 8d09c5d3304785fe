//! Walk photos.

pub mod cleanup;
mod jpeg;
pub mod store;
mod upload;

use axum::{
    extract::{DefaultBodyLimit, State},
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::store::PhotoSize;
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    http::extract::{MultipartBody, PathId, QueryParams},
    state::AppState,
};

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Photo {
    id: Uuid,
    is_own: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SizeParams {
    size: Option<PhotoSize>,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload::upload_photo))
        .layer(DefaultBodyLimit::max(upload::MAX_PHOTO_BYTES + MultipartBody::OVERHEAD_BYTES))
        .routes(routes!(get_photo, delete_photo))
}

#[utoipa::path(get, path = "/photos/{id}", params(("id" = Uuid, Path), SizeParams),
    responses((status = 200, content_type = "image/jpeg")))]
async fn get_photo(
    State(state): State<AppState>,
    _: Session,
    PathId(photo_id): PathId,
    QueryParams(SizeParams { size }): QueryParams<SizeParams>,
) -> ApiResult<Response> {
    let storage_path =
        sqlx::query_scalar!("SELECT storage_path FROM walk_photos WHERE id = $1", photo_id)
            .fetch_optional(&state.pool)
            .await?
            .ok_or(ApiError::NotFound)?;
    let bytes = state.photo_store.read_file(&storage_path, size.unwrap_or(PhotoSize::Full)).await?;
    let headers =
        [(header::CONTENT_TYPE, "image/jpeg"), (header::CACHE_CONTROL, "private, max-age=86400")];
    Ok((headers, bytes).into_response())
}

/// Deletes one of the caller's photos.
#[utoipa::path(delete, path = "/photos/{id}", params(("id" = Uuid, Path)),
    responses((status = 204)))]
async fn delete_photo(
    State(state): State<AppState>,
    session: Session,
    PathId(photo_id): PathId,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    if !cleanup::orphan_photo(&state.pool, photo_id, Some(session.user_id), now).await? {
        return Err(ApiError::NotFound);
    }
    cleanup::try_delete_orphaned_files(&state).await;
    Ok(StatusCode::NO_CONTENT)
}
