//! The outbox workers. They record each result after the send, so a crash can duplicate a message
//! but cannot lose it.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use tokio::time::{sleep, timeout};
use tokio_util::sync::CancellationToken;

use super::{
    Channel,
    delivery::{SendOutcome, probe_channel, send_message},
    lease::{LeasedMessage, MessageStatus, MessageUpdate, lease_messages, record_results},
};
use crate::{
    events::Resource,
    state::{App, AppState},
};

const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// With the send and probe timeouts, this keeps every send inside its lease.
const DATABASE_TIMEOUT: Duration = Duration::from_secs(10);
const PUSH_BATCH_SIZE: i64 = 200;
/// Each concurrent email needs its own SMTP connection.
const EMAIL_BATCH_SIZE: i64 = 10;
const MAX_PUSH_ATTEMPT_COUNT: i32 = 2;
const PUSH_RETRY_DELAY: TimeDelta = TimeDelta::seconds(10);
const EMAIL_RETRY_DELAYS_SECONDS: [i64; 5] = [5, 10, 20, 40, 60];

#[derive(Default)]
pub struct BatchReport {
    pub message_count: usize,
    pub is_gateway_down: bool,
}

/// Sends the channel's messages until `shutdown`, finishing the current batch first.
pub async fn run_worker(state: AppState, channel: Channel, shutdown: CancellationToken) {
    let mut outbox_signal = state.outbox_signal.subscribe();
    let mut report = BatchReport::default();
    while !shutdown.is_cancelled() {
        let result = if report.is_gateway_down && !probe_channel(&state, channel).await {
            Ok(BatchReport { message_count: 0, is_gateway_down: true })
        } else {
            send_pending_notifications(&state, channel).await
        };
        match &result {
            Ok(_) => state.health.get_worker_heartbeat(channel).record_success(state.clock.now()),
            Err(error) => {
                tracing::error!(%error, channel = channel.as_str(), "outbox batch failed")
            }
        }
        report = result.unwrap_or_default();
        if report.message_count == 0 || report.is_gateway_down {
            tokio::select! {
                _ = outbox_signal.changed(), if !report.is_gateway_down => {}
                () = sleep(POLL_INTERVAL) => {}
                () = shutdown.cancelled() => {}
            }
        }
    }
}

/// Leases one batch, sends it concurrently and records the results.
pub async fn send_pending_notifications(
    app: &App,
    channel: Channel,
) -> anyhow::Result<BatchReport> {
    let batch_size = match channel {
        Channel::Push => PUSH_BATCH_SIZE,
        Channel::Email => EMAIL_BATCH_SIZE,
    };
    let pool = &app.background_pool;
    let lease =
        timeout(DATABASE_TIMEOUT, lease_messages(pool, channel, batch_size, app.clock.now()))
            .await??;
    if lease.messages.is_empty() {
        return Ok(BatchReport::default());
    }

    let outcomes =
        join_all(lease.messages.iter().map(|message| send_message(app, channel, message))).await;
    let is_gateway_down = channel == Channel::Push
        && outcomes.iter().any(|outcome| outcome.suggests_outage())
        && !probe_channel(app, channel).await;

    let now = app.clock.now();
    let mut updates = Vec::new();
    let mut unregistered_tokens = Vec::new();
    for (message, outcome) in lease.messages.iter().zip(outcomes) {
        let update = plan_update(channel, message, outcome, is_gateway_down, now);
        report_outcome(channel, &update, outcome);
        updates.push(update);
        if outcome == SendOutcome::Unregistered {
            unregistered_tokens.extend(message.push_token.clone());
        }
    }
    let store_results = async {
        record_results(pool, &lease, &updates).await?;
        delete_push_tokens(app, &unregistered_tokens).await?;
        publish_delivery_status(app, &lease.messages).await
    };
    timeout(DATABASE_TIMEOUT, store_results).await??;
    Ok(BatchReport { message_count: updates.len(), is_gateway_down })
}

/// The retry policy.
fn plan_update(
    channel: Channel,
    message: &LeasedMessage,
    outcome: SendOutcome,
    is_gateway_down: bool,
    now: DateTime<Utc>,
) -> MessageUpdate {
    // A gateway outage must not use a push's only retry.
    let is_counted =
        outcome != SendOutcome::Sent && !(is_gateway_down && outcome.suggests_outage());
    let attempt_count = message.attempt_count + i32::from(is_counted);
    let status = match outcome {
        SendOutcome::Sent => MessageStatus::Sent,
        SendOutcome::NoToken | SendOutcome::Unregistered => MessageStatus::Failed,
        _ if channel == Channel::Push && attempt_count >= MAX_PUSH_ATTEMPT_COUNT => {
            MessageStatus::Failed
        }
        _ => MessageStatus::Pending,
    };
    let retry_delay = match channel {
        Channel::Push => PUSH_RETRY_DELAY,
        Channel::Email => {
            let index = (message.attempt_count as usize).min(EMAIL_RETRY_DELAYS_SECONDS.len() - 1);
            TimeDelta::seconds(EMAIL_RETRY_DELAYS_SECONDS[index])
        }
    };
    // A timed-out send may still arrive, so it keeps the lease that delays a safe message.
    let available_at = (outcome != SendOutcome::TimedOut).then(|| now + retry_delay);
    MessageUpdate { id: message.id, status, attempt_count, available_at }
}

fn report_outcome(channel: Channel, update: &MessageUpdate, outcome: SendOutcome) {
    let (channel, result) = (channel.as_str(), outcome.as_str());
    metrics::counter!("backby_sends_total", "channel" => channel, "result" => result).increment(1);
    if update.status == MessageStatus::Failed && outcome != SendOutcome::NoToken {
        tracing::error!(message_id = update.id, channel, result, "message failed: no retry left");
    }
}

async fn delete_push_tokens(app: &App, tokens: &[String]) -> sqlx::Result<()> {
    if !tokens.is_empty() {
        sqlx::query!("DELETE FROM push_tokens WHERE token = ANY($1)", tokens)
            .execute(&app.background_pool)
            .await?;
    }
    Ok(())
}

/// Tells the owners of alerted trips that a `delivery_status` may have changed.
async fn publish_delivery_status(app: &App, messages: &[LeasedMessage]) -> sqlx::Result<()> {
    let subject_ids: Vec<_> = messages.iter().map(|message| message.subject_id).collect();
    let owner_ids = sqlx::query_scalar!(
        "SELECT owner_id FROM trips WHERE id = ANY($1) AND alerted_at IS NOT NULL",
        &subject_ids,
    )
    .fetch_all(&app.background_pool)
    .await?;
    app.events.publish_change(Resource::Trips, owner_ids);
    Ok(())
}
