//! Fans events out to every replica with LISTEN/NOTIFY. NOTIFY runs in batches outside the writing
//! transactions, because it takes a cluster-wide lock that would serialise their commits.

use std::time::Duration;

use sqlx::postgres::PgListener;
use tokio::time::sleep;

use super::hub::Change;
use crate::state::AppState;

const CHANNEL_NAME: &str = "backby_events";
/// Keeps a payload under PostgreSQL's limit of 8,000 bytes.
const CHANGES_PER_PAYLOAD: usize = 120;
const BATCH_INTERVAL: Duration = Duration::from_millis(20);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

pub async fn run_publisher(state: AppState) {
    loop {
        let changes = state.events.wait_for_unsent_changes().await;
        if let Err(error) = notify_replicas(&state, &changes).await {
            tracing::warn!(%error, change_count = changes.len(), "cannot publish events");
        }
        sleep(BATCH_INTERVAL).await;
    }
}

pub async fn run_listener(state: AppState) {
    let mut is_reconnecting = false;
    loop {
        if let Err(error) = dispatch_notifications(&state, is_reconnecting).await {
            tracing::warn!(%error, "the event listener failed");
        }
        is_reconnecting = true;
        sleep(RECONNECT_DELAY).await;
    }
}

async fn notify_replicas(state: &AppState, changes: &[Change]) -> anyhow::Result<()> {
    for chunk in changes.chunks(CHANGES_PER_PAYLOAD) {
        sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL_NAME, serde_json::to_string(chunk)?)
            .execute(&state.background_pool)
            .await?;
    }
    Ok(())
}

/// Returns when the connection is lost.
async fn dispatch_notifications(state: &AppState, is_reconnecting: bool) -> anyhow::Result<()> {
    let mut listener = PgListener::connect_with(&state.background_pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    if is_reconnecting {
        // Events were lost while no connection was listening.
        state.events.disconnect_subscribers();
    }
    while let Some(notification) = listener.try_recv().await? {
        let changes: Vec<Change> = serde_json::from_str(notification.payload())?;
        state.events.dispatch_changes(&changes);
    }
    Ok(())
}
