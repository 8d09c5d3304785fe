use axum::{Json, extract::State};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Photo, jpeg::reencode_jpeg, store::PhotoSize};
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    http::extract::{MultipartBody, PathId},
    state::AppState,
};

pub const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;
const MAX_PHOTOS_PER_USER_AND_WALK: i64 = 10;
/// An upload that has not committed by then is treated as abandoned.
const UPLOAD_EXPIRY: TimeDelta = TimeDelta::hours(1);

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in OpenAPI")]
struct PhotoForm {
    /// A JPEG of at most 5 MB and 50 megapixels.
    #[schema(format = Binary)]
    photo: String,
}

/// Adds a photo, re-encoded upright, at most 1600 px and without metadata. A user can add 10 a walk.
#[utoipa::path(post, path = "/walks/{id}/photos", params(("id" = Uuid, Path)),
    request_body(content = PhotoForm, content_type = "multipart/form-data"),
    responses((status = 200, body = Photo)))]
pub async fn upload_photo(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(walk_id): PathId,
    form: MultipartBody,
) -> ApiResult<Json<Photo>> {
    let file = form.read_file("photo", MAX_PHOTO_BYTES).await?;
    check_photo_limit(&state.pool, user_id, walk_id).await?;
    let photo = state.file_cpu_pool.run_task(move || reencode_jpeg(&file.bytes)).await??;

    let id = Uuid::new_v4();
    let storage_path = id.to_string();
    let now = state.clock.now();
    // The files count as orphaned until the photo commits, so that a crash cannot leave them behind.
    sqlx::query!(
        "INSERT INTO orphaned_photo_files (storage_path, delete_at) VALUES ($1, $2)",
        storage_path,
        now + UPLOAD_EXPIRY,
    )
    .execute(&state.pool)
    .await?;
    tokio::try_join!(
        state.photo_store.write_file(&storage_path, PhotoSize::Full, photo.full_size),
        state.photo_store.write_file(&storage_path, PhotoSize::Thumbnail, photo.thumbnail),
    )?;

    let result = insert_photo(&state.pool, id, user_id, walk_id, &storage_path, now).await;
    // After an internal error the commit may have succeeded, so the files must stay.
    if matches!(result, Err(ApiError::InvalidFields(_) | ApiError::Unauthenticated)) {
        state.photo_store.delete_files(&storage_path).await?;
    }
    result.map(|()| Json(Photo { id, is_own: true }))
}

async fn insert_photo(
    pool: &PgPool,
    id: Uuid,
    user_id: Uuid,
    walk_id: Uuid,
    storage_path: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    // The profile lock makes the limit hold under concurrent uploads.
    sqlx::query!("SELECT id FROM profiles WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ApiError::Unauthenticated)?;
    check_photo_limit(&mut *transaction, user_id, walk_id).await?;
    sqlx::query!(
        "WITH claimed AS (DELETE FROM orphaned_photo_files WHERE storage_path = $4)
         INSERT INTO walk_photos (id, walk_id, user_id, storage_path, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        id,
        walk_id,
        user_id,
        storage_path,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(())
}

async fn check_photo_limit(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    walk_id: Uuid,
) -> ApiResult<()> {
    let photo_count = sqlx::query_scalar!(
        r#"SELECT (SELECT count(*) FROM walk_photos WHERE walk_id = $1 AND user_id = $2) AS "count!"
           FROM walks WHERE id = $1"#,
        walk_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)?;
    if photo_count >= MAX_PHOTOS_PER_USER_AND_WALK {
        return Err(ApiError::invalid_field(
            "photo",
            format!("exceeds the limit of {MAX_PHOTOS_PER_USER_AND_WALK} per user and walk"),
            format!("You can add up to {MAX_PHOTOS_PER_USER_AND_WALK} photos to a walk"),
        ));
    }
    Ok(())
}
