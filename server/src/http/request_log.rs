use std::time::Instant;

use axum::{
    extract::{MatchedPath, Request},
    http::{HeaderValue, header},
    middleware::Next,
    response::{IntoResponse, Response},
};
use tracing::Instrument;
use uuid::Uuid;

/// Gives the request an id, logs it and sets the default response headers. The log names the route
/// template because a URL can hold coordinates, search text or a magic-link code.
pub async fn log_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let request_id = Uuid::new_v4().to_string();
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    let span =
        tracing::error_span!("request", request_id, method = request.method().as_str(), route);

    let mut response = next.run(request).instrument(span.clone()).await;

    let duration_ms = started_at.elapsed().as_millis() as u64;
    tracing::info!(parent: &span, status = response.status().as_u16(), duration_ms, "responded");
    let headers = response.headers_mut();
    headers.entry(header::CACHE_CONTROL).or_insert(HeaderValue::from_static("no-store"));
    headers.insert(header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff"));
    ([("x-request-id", request_id)], response).into_response()
}
