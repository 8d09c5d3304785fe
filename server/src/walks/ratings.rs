use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::detail::{Walk, load_walk};
use crate::{
    auth::session::Session,
    error::ApiResult,
    http::extract::{JsonBody, PathId},
    search::{Tag, normalize_tags},
    state::AppState,
    validation::Validator,
};

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Rating {
    #[schema(minimum = 1, maximum = 5)]
    stars: i32,
    #[serde(default)]
    #[schema(required)]
    good_for: Vec<Tag>,
}

/// Sets the caller's rating, replacing any earlier one.
#[utoipa::path(put, path = "/walks/{id}/rating", params(("id" = Uuid, Path)), request_body = Rating,
    responses((status = 200, body = Walk)))]
pub async fn rate_walk(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(walk_id): PathId,
    JsonBody(rating): JsonBody<Rating>,
) -> ApiResult<Json<Walk>> {
    let mut validator = Validator::default();
    validator.check_range("stars", rating.stars, 1..=5);
    validator.into_result()?;

    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO walk_ratings (walk_id, user_id, stars, good_for, created_at)
         SELECT id, $2, $3, $4, $5 FROM walks WHERE id = $1
         ON CONFLICT (walk_id, user_id) DO UPDATE SET stars = $3, good_for = $4, created_at = $5",
        walk_id,
        user_id,
        rating.stars,
        normalize_tags(rating.good_for) as Vec<Tag>,
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await?;
    update_aggregates(&mut transaction, &[walk_id]).await?;
    let walk = load_walk(&mut *transaction, user_id, walk_id).await?;
    transaction.commit().await?;
    Ok(Json(walk))
}

pub async fn delete_user_ratings(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    let walk_ids = sqlx::query_scalar!(
        "DELETE FROM walk_ratings WHERE user_id = $1 RETURNING walk_id",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    update_aggregates(connection, &walk_ids).await
}

async fn update_aggregates(connection: &mut PgConnection, walk_ids: &[Uuid]) -> sqlx::Result<()> {
    // Locking in a separate statement gives the update a snapshot with every committed rating.
    sqlx::query!("SELECT id FROM walks WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE", walk_ids)
        .fetch_all(&mut *connection)
        .await?;
    sqlx::query!(
        "UPDATE walks
         SET (rating_avg, rating_count) =
                 (SELECT avg(stars), count(*) FROM walk_ratings WHERE walk_id = walks.id),
             rated_tags =
                 ARRAY(SELECT DISTINCT unnest(good_for) FROM walk_ratings WHERE walk_id = walks.id)
         WHERE id = ANY($1)",
        walk_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
