//! Moves trips past their deadlines. It selects on state, never on a time window, so any replica
//! can run it at any time, and an outage of any length loses nothing.

use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::{Connection, PgConnection};
use tokio::time::timeout;
use uuid::Uuid;

use crate::{
    events::Resource,
    notifications::{
        MessageKind,
        outbox::{NewMessage, enqueue_for_contacts, enqueue_messages},
    },
    state::App,
    trips::TripStatus,
};

/// Bounds how long a check-in can wait for a trip that the sweep has locked.
const BATCH_SIZE: i64 = 200;
const BATCH_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Default)]
pub struct SweptBatch {
    pub transitions: Vec<Transition>,
    notified_ids: Vec<Uuid>,
}

pub struct Transition {
    trip_id: Uuid,
    owner_id: Uuid,
    previous_status: TripStatus,
    status: TripStatus,
    deadline_at: DateTime<Utc>,
}

/// Repeats until no unlocked trip is past its deadline.
pub async fn sweep_deadlines(app: &App) -> anyhow::Result<()> {
    loop {
        let mut connection = app.background_pool.acquire().await?;
        let batch = timeout(BATCH_TIMEOUT, sweep_batch(&mut connection, app.clock.now())).await??;
        let committed_at = app.clock.now();
        app.health.sweep_heartbeat.record_success(committed_at);
        if batch.transitions.is_empty() {
            return Ok(());
        }

        app.wake_outbox_workers();
        app.events.publish_change(Resource::Alerts, batch.notified_ids);
        for Transition { trip_id, owner_id, status, deadline_at, .. } in batch.transitions {
            app.events.publish_change(Resource::Trips, [owner_id]);
            tracing::info!(%trip_id, ?status, "deadline passed");
            let lag = committed_at - deadline_at;
            metrics::histogram!("backby_deadline_lag_seconds").record(lag.as_seconds_f64());
        }
    }
}

/// Commits one batch of transitions together with their outbox rows.
pub async fn sweep_batch(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<SweptBatch> {
    let mut transaction = connection.begin().await?;
    let transitions =
        sqlx::query_file_as!(Transition, "src/jobs/advance_trips.sql", now, BATCH_SIZE)
            .fetch_all(&mut *transaction)
            .await?;
    if transitions.is_empty() {
        transaction.rollback().await?;
        return Ok(SweptBatch::default());
    }

    let mut overdue_messages = Vec::new();
    let mut alerted_trip_ids = Vec::new();
    let mut reminded_trip_ids = Vec::new();
    for &Transition { trip_id, owner_id, previous_status, status, .. } in &transitions {
        if previous_status == TripStatus::Active {
            overdue_messages.push(NewMessage::for_owner(MessageKind::Overdue, trip_id, owner_id));
        }
        if previous_status == TripStatus::Alerted {
            reminded_trip_ids.push(trip_id);
        } else if status == TripStatus::Alerted {
            alerted_trip_ids.push(trip_id);
        }
    }

    sqlx::query!(
        "UPDATE trip_contacts SET notified_at = $2 WHERE trip_id = ANY($1)",
        &alerted_trip_ids,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_messages(&mut transaction, &overdue_messages, now).await?;
    enqueue_for_contacts(&mut transaction, MessageKind::AlertReminder, &reminded_trip_ids, now)
        .await?;
    let notified_ids =
        enqueue_for_contacts(&mut transaction, MessageKind::Alert, &alerted_trip_ids, now).await?;
    transaction.commit().await?;
    Ok(SweptBatch { transitions, notified_ids })
}
