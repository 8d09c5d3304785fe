use axum::{
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};

use crate::{auth::session::Session, error::ApiResult, state::AppState};

/// Returns everything that the user owns as one JSON file. It holds no trip of anyone else.
#[utoipa::path(get, path = "/profile/export", responses((status = 200, body = Object)))]
pub async fn export_data(State(state): State<AppState>, session: Session) -> ApiResult<Response> {
    let document =
        sqlx::query_file_scalar!("src/profiles/export.sql", session.user_id, state.clock.now())
            .fetch_one(&state.pool)
            .await?;
    let headers = [
        (header::CONTENT_TYPE, "application/json"),
        (header::CONTENT_DISPOSITION, "attachment; filename=\"backby-data.json\""),
    ];
    Ok((headers, document).into_response())
}
