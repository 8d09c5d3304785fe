//! Live updates. An event names only what to refetch, and is best effort: a client refetches
//! everything when it reconnects.

mod hub;
pub mod relay;
mod socket;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::hub::EventHub;
use crate::state::AppState;

#[derive(Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Resource {
    /// Also makes each of the user's sockets recheck its session.
    Profile,
    ContactLinks,
    Trips,
    Alerts,
}

/// A WebSocket text message.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Event {
    Changed {
        resource: Resource,
    },
    /// Sent every 25 seconds, because the app cannot observe protocol-level pings.
    Heartbeat,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(socket::open_event_socket))
}
