//! Logins, sessions and magic links.

pub mod email_address;
pub mod magic_links;
mod password;
mod password_routes;
mod secret;
pub mod session;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(password_routes::sign_up))
        .routes(routes!(password_routes::sign_in))
        .routes(routes!(password_routes::set_password))
        .routes(routes!(session::sign_out))
        .routes(routes!(magic_links::request_magic_link))
        .routes(routes!(magic_links::redeem_magic_link))
}
