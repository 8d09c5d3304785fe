//! Routing and the HTTP plumbing that every feature shares.

pub mod app_links;
pub mod extract;
mod openapi;
pub mod page;
pub mod rate_limit;
mod request_log;

use anyhow::anyhow;
use axum::{Router, http::StatusCode, middleware, response::IntoResponse};
use tower_http::catch_panic::CatchPanicLayer;
use utoipa_axum::router::OpenApiRouter;

pub use self::openapi::build_openapi_document;
use crate::{
    alerts, auth, contacts, error::ApiError, events, health, photos, profiles, state::AppState,
    tracks, trips, walks,
};

pub fn build_router(state: AppState) -> Router {
    Router::from(build_documented_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || {
            let message = "this route does not support the request method";
            ApiError::new(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed", message)
        })
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::Internal(anyhow!("the handler panicked")).into_response()
        }))
        .layer(middleware::from_fn(request_log::log_request))
        .with_state(state)
}

fn build_documented_routes() -> OpenApiRouter<AppState> {
    let versioned_routes = OpenApiRouter::new()
        .merge(auth::build_router())
        .merge(profiles::build_router())
        .merge(contacts::build_router())
        .merge(trips::build_router())
        .merge(alerts::build_router())
        .merge(walks::build_router())
        .merge(photos::build_router())
        .merge(tracks::build_router())
        .merge(events::build_router());
    OpenApiRouter::new()
        .nest("/v1", versioned_routes)
        .merge(health::build_router())
        .merge(app_links::build_router())
}
