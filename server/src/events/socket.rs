use std::time::Duration;

use axum::{
    extract::{
        State, WebSocketUpgrade,
        ws::{Message, WebSocket, rejection::WebSocketUpgradeRejection},
    },
    response::Response,
};
use tokio::{
    sync::broadcast,
    time::{Instant, interval_at, timeout},
};

use super::{Event, Resource};
use crate::{
    auth::session::{Session, find_session},
    error::{ApiError, ApiResult},
    state::AppState,
};

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const WRITE_TIMEOUT: Duration = Duration::from_secs(10);
/// Clients send nothing, and the default read buffer takes 128 KiB per socket.
const MAX_INCOMING_BYTES: usize = 512;

/// Opens a WebSocket that sends `Event` messages. It closes when the session is revoked.
#[utoipa::path(get, path = "/events", responses((status = 101)))]
pub async fn open_event_socket(
    State(state): State<AppState>,
    session: Session,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|error| ApiError::new(error.status(), "malformed_request", error.body_text()))?
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES);
    let changes = state.events.subscribe_user(session.user_id);
    Ok(upgrade.on_upgrade(async move |socket| {
        if let Err(error) = send_events(&state, &session, socket, changes).await {
            tracing::debug!(%error, "the event socket closed");
        }
    }))
}

async fn send_events(
    state: &AppState,
    session: &Session,
    mut socket: WebSocket,
    mut changes: broadcast::Receiver<Resource>,
) -> anyhow::Result<()> {
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    loop {
        let event = tokio::select! {
            resource = changes.recv() => Event::Changed { resource: resource? },
            _ = heartbeat.tick() => Event::Heartbeat,
            incoming = socket.recv() => match incoming.transpose()? {
                Some(_) => continue,
                None => return Ok(()),
            },
        };
        if matches!(event, Event::Changed { resource: Resource::Profile })
            && is_session_revoked(state, session).await?
        {
            return Ok(());
        }
        let message = Message::text(serde_json::to_string(&event)?);
        timeout(WRITE_TIMEOUT, socket.send(message)).await??;
    }
}

async fn is_session_revoked(state: &AppState, session: &Session) -> sqlx::Result<bool> {
    let mut connection = state.pool.acquire().await?;
    Ok(find_session(&mut connection, &session.token, state.clock.now()).await?.is_none())
}
