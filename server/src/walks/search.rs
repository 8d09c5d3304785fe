use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::session::Session,
    error::ApiResult,
    http::{
        extract::QueryParams,
        page::{CountedList, List, MAX_PAGE_SIZE, Page, PageParams},
    },
    search::{Search, SearchParams, SortOrder, Tag},
    state::AppState,
};

const MAX_MARKER_COUNT: i64 = 3000;

#[derive(Serialize, ToSchema)]
pub struct WalkSummary {
    id: Uuid,
    name: String,
    region: String,
    lat: f64,
    lng: f64,
    #[schema(required)]
    length_km: Option<f64>,
    #[schema(required)]
    grade: Option<i32>,
    /// Tags from the catalogue or a rater, less those that the catalogue excludes.
    good_for: Vec<Tag>,
    #[schema(required)]
    rating_avg: Option<f64>,
    rating_count: i32,
    /// From the `lat` and `lng` parameters.
    #[schema(required)]
    distance_km: Option<f64>,
}

#[derive(Serialize, ToSchema)]
pub struct WalkMarker {
    id: Uuid,
    lat: f64,
    lng: f64,
}

/// Searches walk names and regions. The default order is by name.
#[utoipa::path(get, path = "/walks", params(SearchParams, PageParams),
    responses((status = 200, body = CountedList<WalkSummary>)))]
pub async fn list_walks(
    State(state): State<AppState>,
    _: Session,
    QueryParams(search): QueryParams<SearchParams>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<CountedList<WalkSummary>>> {
    let (search, page) = (search.parse_search()?, page.parse_page(MAX_PAGE_SIZE)?);
    let mut connection = state.pool.acquire().await?;
    Ok(Json(search_walks(&mut connection, &search, page).await?))
}

/// Returns the start points of the matching walks, for the map: at most the nearest 3,000.
#[utoipa::path(get, path = "/walks/markers", params(SearchParams),
    responses((status = 200, body = List<WalkMarker>)))]
pub async fn list_walk_markers(
    State(state): State<AppState>,
    _: Session,
    QueryParams(search): QueryParams<SearchParams>,
) -> ApiResult<Json<List<WalkMarker>>> {
    let search = search.parse_search()?;
    let items = sqlx::query_as!(
        WalkMarker,
        r#"SELECT id AS "id!", lat AS "lat!", lng AS "lng!" FROM match_walks($1, $2)
           ORDER BY get_distance_km($3, $4, lat, lng) LIMIT $5"#,
        search.text,
        &search.tags as &[Tag],
        search.lat,
        search.lng,
        MAX_MARKER_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(List { items }))
}

pub async fn search_walks(
    connection: &mut PgConnection,
    search: &Search,
    page: Page,
) -> sqlx::Result<CountedList<WalkSummary>> {
    let rows = sqlx::query_file!(
        "src/walks/search_walks.sql",
        search.text,
        &search.tags as &[Tag],
        search.lat,
        search.lng,
        search.sort.map(SortOrder::as_str),
        page.limit,
        page.offset,
    )
    .fetch_all(&mut *connection)
    .await?;
    let total_count = match rows.first() {
        Some(row) => row.total_count,
        None if page.offset == 0 => 0,
        None => count_matches(connection, search).await?,
    };
    let items = rows.into_iter().map(|row| WalkSummary {
        id: row.id,
        name: row.name,
        region: row.region,
        lat: row.lat,
        lng: row.lng,
        length_km: row.length_km,
        grade: row.grade,
        good_for: row.good_for,
        rating_avg: row.rating_avg,
        rating_count: row.rating_count,
        distance_km: row.distance_km,
    });
    Ok(CountedList { items: items.collect(), total_count })
}

async fn count_matches(connection: &mut PgConnection, search: &Search) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM match_walks($1, $2)"#,
        search.text,
        &search.tags as &[Tag],
    )
    .fetch_one(connection)
    .await
}
