//! A user's own recorded and imported tracks. Another user's track is a 404.

mod create;
mod edit;
mod gpx_reader;
mod gpx_writer;
mod points;
mod read;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{http::extract::MultipartBody, state::AppState};

const MAX_TRACK_BYTES: usize = 25 * 1024 * 1024;
const MAX_NAME_LENGTH: usize = 120;

pub fn build_router() -> OpenApiRouter<AppState> {
    let import_router = OpenApiRouter::new()
        .routes(routes!(create::import_track))
        .layer(DefaultBodyLimit::max(MAX_TRACK_BYTES + MultipartBody::OVERHEAD_BYTES));
    OpenApiRouter::new()
        .routes(routes!(read::list_tracks, create::create_track))
        .layer(DefaultBodyLimit::max(MAX_TRACK_BYTES))
        .merge(import_router)
        .routes(routes!(read::get_track, edit::update_track, edit::delete_track))
        .routes(routes!(read::export_track))
}
