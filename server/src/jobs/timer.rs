//! Runs the sweep at start-up and at each deadline, without waiting for the scheduler's minute.

use std::time::Duration;

use tokio::time::{sleep, timeout};

use super::sweep::sweep_deadlines;
use crate::state::{App, AppState};

/// Another replica can add a deadline at any time.
const MAX_SLEEP: Duration = Duration::from_secs(1);
/// Applies while a trip past its deadline is locked by another transaction.
const LOCKED_TRIP_RETRY_DELAY: Duration = Duration::from_millis(10);
const QUERY_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn run_deadline_timer(state: AppState) {
    loop {
        let delay = sweep_and_get_delay(&state).await.unwrap_or_else(|error| {
            tracing::error!(%error, "deadline sweep failed");
            MAX_SLEEP
        });
        sleep(delay).await;
    }
}

async fn sweep_and_get_delay(app: &App) -> anyhow::Result<Duration> {
    sweep_deadlines(app).await?;
    let query = sqlx::query_scalar!("SELECT min(next_deadline_at) FROM trips");
    let Some(deadline) = timeout(QUERY_TIMEOUT, query.fetch_one(&app.background_pool)).await??
    else {
        return Ok(MAX_SLEEP);
    };
    Ok((deadline - app.clock.now()).to_std().unwrap_or(LOCKED_TRIP_RETRY_DELAY).min(MAX_SLEEP))
}
