use std::collections::BTreeMap;

use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::{PgExecutor, types::Json as JsonColumn};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ratings::Rating;
use crate::{
    auth::session::Session,
    error::{ApiError, ApiResult},
    geometry::Route,
    http::extract::PathId,
    photos::Photo,
    search::Tag,
    state::AppState,
};

const MAX_LISTED_PHOTO_COUNT: i64 = 100;

/// Ratings and photos carry no author or time, which would reveal who was where and when.
#[derive(Serialize, ToSchema)]
pub struct Walk {
    id: Uuid,
    name: String,
    region: String,
    lat: f64,
    lng: f64,
    #[schema(required)]
    length_km: Option<f64>,
    /// 1 to 5 under the Australian Walking Track Grading System.
    #[schema(required)]
    grade: Option<i32>,
    /// Simplified for a map.
    #[schema(required, value_type = Option<Route>)]
    route: Option<JsonColumn<Route>>,
    good_for: Vec<Tag>,
    excluded_tags: Vec<Tag>,
    /// The number of raters who marked each tag in `good_for`.
    #[schema(value_type = BTreeMap<String, i64>)]
    tag_counts: JsonColumn<BTreeMap<Tag, i64>>,
    #[schema(required)]
    rating_avg: Option<f64>,
    rating_count: i32,
    #[schema(required, value_type = Option<Rating>)]
    own_rating: Option<JsonColumn<Rating>>,
    /// The caller's photos, then the newest others: 100 at most.
    #[schema(value_type = Vec<Photo>)]
    photos: JsonColumn<Vec<Photo>>,
    attribution: String,
    /// A retired walk is absent from search but stays readable for trips that link it.
    is_retired: bool,
}

#[utoipa::path(get, path = "/walks/{id}", params(("id" = Uuid, Path)),
    responses((status = 200, body = Walk)))]
pub async fn get_walk(
    State(state): State<AppState>,
    session: Session,
    PathId(walk_id): PathId,
) -> ApiResult<Json<Walk>> {
    load_walk(&state.pool, session.user_id, walk_id).await.map(Json)
}

pub async fn load_walk(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    walk_id: Uuid,
) -> ApiResult<Walk> {
    sqlx::query_as!(
        Walk,
        r#"SELECT id, name, region, lat, lng, length_km, grade, rating_avg, rating_count,
               attribution, is_retired, matching_tags AS "good_for: _",
               excluded_tags AS "excluded_tags: _",
               (SELECT map_route FROM walk_routes WHERE walk_id = $1) AS "route: _",
               (SELECT coalesce(json_object_agg(tag, (
                    SELECT count(*) FROM walk_ratings WHERE walk_id = $1 AND tag = ANY(good_for)
                )), '{}') FROM unnest(matching_tags) tag) AS "tag_counts!: _",
               (SELECT json_build_object('stars', stars, 'good_for', good_for)
                FROM walk_ratings WHERE walk_id = $1 AND user_id = $2) AS "own_rating: _",
               to_json(ARRAY(
                   SELECT json_build_object('id', id, 'is_own', user_id = $2) FROM walk_photos
                   WHERE walk_id = $1 ORDER BY user_id <> $2, created_at DESC, id LIMIT $3
               )) AS "photos!: _"
           FROM walks WHERE id = $1"#,
        walk_id,
        user_id,
        MAX_LISTED_PHOTO_COUNT,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)
}
