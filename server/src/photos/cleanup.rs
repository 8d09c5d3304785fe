//! Deletes photos in two steps that survive a crash: the transaction that deletes a photo lists its
//! files as orphaned, and a row leaves that list only once its files are gone.

use std::time::Duration;

use chrono::{DateTime, Utc};
use futures_util::future::try_join_all;
use sqlx::{PgConnection, PgPool};
use tokio::time::timeout;
use uuid::Uuid;

use super::store::PhotoStore;
use crate::state::App;

const BATCH_SIZE: i64 = 32;
const REQUEST_CLEANUP_TIMEOUT: Duration = Duration::from_secs(5);

/// Deletes a photo, only if it belongs to `owner_id` when that is given. Returns whether it existed.
pub async fn orphan_photo(
    pool: &PgPool,
    photo_id: Uuid,
    owner_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "WITH deleted AS (
             DELETE FROM walk_photos WHERE id = $1 AND user_id = coalesce($2, user_id)
             RETURNING storage_path
         )
         INSERT INTO orphaned_photo_files (storage_path, delete_at)
         SELECT storage_path, $3 FROM deleted",
        photo_id,
        owner_id,
        now,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn orphan_user_photos(
    connection: &mut PgConnection,
    user_id: Uuid,
    deletion_request_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM walk_photos WHERE user_id = $1 RETURNING storage_path)
         INSERT INTO orphaned_photo_files (storage_path, deletion_request_id, delete_at)
         SELECT storage_path, $2, $3 FROM deleted",
        user_id,
        deletion_request_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the orphaned files that are due, then completes the deletion requests with none left.
pub async fn delete_orphaned_files(
    pool: &PgPool,
    store: &PhotoStore,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    loop {
        let storage_paths = sqlx::query_scalar!(
            "SELECT storage_path FROM orphaned_photo_files WHERE delete_at <= $1 LIMIT $2",
            now,
            BATCH_SIZE,
        )
        .fetch_all(pool)
        .await?;
        if storage_paths.is_empty() {
            break;
        }
        try_join_all(storage_paths.iter().map(|path| store.delete_files(path))).await?;
        sqlx::query!(
            "DELETE FROM orphaned_photo_files WHERE storage_path = ANY($1)",
            &storage_paths
        )
        .execute(pool)
        .await?;
    }
    sqlx::query!(
        "UPDATE deletion_requests SET completed_at = $1
         WHERE completed_at IS NULL
             AND NOT EXISTS (SELECT FROM orphaned_photo_files WHERE deletion_request_id = id)",
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Runs within a request. The every-minute maintenance job finishes whatever this leaves.
pub async fn try_delete_orphaned_files(app: &App) {
    let cleanup = delete_orphaned_files(&app.pool, &app.photo_store, app.clock.now());
    if let Ok(Err(error)) = timeout(REQUEST_CLEANUP_TIMEOUT, cleanup).await {
        tracing::warn!(%error, "cannot delete orphaned photo files");
    }
}
