use axum::{Json, extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    MAX_NAME_LENGTH,
    read::{Track, load_track},
};
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    http::extract::{JsonBody, PathId},
    search::{Tag, normalize_search_text, normalize_tags},
    state::AppState,
    validation::Validator,
};

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
pub struct TrackPatch {
    #[schema(min_length = 1, max_length = 120)]
    name: Option<String>,
    good_for: Option<Vec<Tag>>,
}

#[utoipa::path(patch, path = "/tracks/{id}", params(("id" = Uuid, Path)), request_body = TrackPatch,
    responses((status = 200, body = Track)))]
pub async fn update_track(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(track_id): PathId,
    JsonBody(patch): JsonBody<TrackPatch>,
) -> ApiResult<Json<Track>> {
    let mut validator = Validator::default();
    let name = patch.name.map(|name| validator.parse_line("name", &name, 1..=MAX_NAME_LENGTH));
    validator.into_result()?;
    sqlx::query!(
        "UPDATE tracks
         SET name = coalesce($3, name), search_text = coalesce($4, search_text),
             good_for = coalesce($5, good_for)
         WHERE id = $1 AND owner_id = $2",
        track_id,
        user_id,
        name,
        name.as_deref().map(normalize_search_text),
        patch.good_for.map(normalize_tags) as Option<Vec<Tag>>,
    )
    .execute(&state.pool)
    .await?;
    load_track(&state.pool, user_id, track_id).await.map(Json)
}

#[utoipa::path(delete, path = "/tracks/{id}", params(("id" = Uuid, Path)),
    responses((status = 204)))]
pub async fn delete_track(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(track_id): PathId,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM tracks WHERE id = $1 AND owner_id = $2 RETURNING id",
        track_id,
        user_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}
