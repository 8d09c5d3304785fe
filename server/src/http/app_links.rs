//! The pages behind emailed links. Mail clients do not link to `backby://`, so each page offers a
//! button that does. They read no data and change none.

use axum::{
    http::header,
    response::{Html, IntoResponse, Response},
};
use serde::Deserialize;
use url::form_urlencoded::byte_serialize;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::extract::{PathId, QueryParams};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MagicLinkParams {
    code: String,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(show_magic_link_page))
        .routes(routes!(show_alert_page))
        .routes(routes!(show_home_page))
}

#[utoipa::path(get, path = "/open/magic-link", params(MagicLinkParams), security(()),
    responses((status = 200, content_type = "text/html", body = String)))]
async fn show_magic_link_page(QueryParams(params): QueryParams<MagicLinkParams>) -> Response {
    let encoded_code: String = byte_serialize(params.code.as_bytes()).collect();
    render_page(
        "Continue in the app",
        &format!("backby://magic-link?code={encoded_code}"),
        "Not on your phone? Copy this page's address and paste it into BackBy.",
    )
}

#[utoipa::path(get, path = "/open/alerts/{trip_id}", params(("trip_id" = Uuid, Path)),
    security(()), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_alert_page(PathId(trip_id): PathId) -> Response {
    render_page(
        "See the details in the app",
        &format!("backby://alerts/{trip_id}"),
        "Open BackBy on your phone to see the trip plan and last known location. If you fear for \
         someone's safety, call 000 and ask for Police.",
    )
}

#[utoipa::path(get, path = "/open/home", security(()),
    responses((status = 200, content_type = "text/html", body = String)))]
async fn show_home_page() -> Response {
    render_page("Continue in the app", "backby://", "Not on your phone? Open BackBy there.")
}

/// `app_url` must be percent-encoded: it is inserted into the page without escaping.
fn render_page(heading: &'static str, app_url: &str, help: &'static str) -> Response {
    let page = include_str!("app_link.html")
        .replace("{heading}", heading)
        .replace("{help}", help)
        .replace("{app_url}", app_url);
    let headers = [
        (header::CONTENT_SECURITY_POLICY, "default-src 'none'; style-src 'unsafe-inline'"),
        (header::REFERRER_POLICY, "no-referrer"),
    ];
    (headers, Html(page)).into_response()
}
