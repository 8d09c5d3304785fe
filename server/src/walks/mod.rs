//! The walk catalogue as the app reads it. `catalogue` holds the operator's commands.

mod detail;
pub mod ratings;
pub mod search;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search::list_walks))
        .routes(routes!(search::list_walk_markers))
        .routes(routes!(detail::get_walk))
        .routes(routes!(ratings::rate_walk))
}
