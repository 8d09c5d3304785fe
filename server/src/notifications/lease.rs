//! A worker's claim on a batch of outbox rows.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::{Channel, MessageKind, push_sender::Platform};

const LEASE_DURATION: TimeDelta = TimeDelta::seconds(30);

pub struct Lease {
    id: Uuid,
    pub messages: Vec<LeasedMessage>,
}

pub struct LeasedMessage {
    pub id: i64,
    pub kind: MessageKind,
    pub subject_id: Uuid,
    pub title: String,
    pub body: String,
    pub attempt_count: i32,
    pub created_at: DateTime<Utc>,
    pub email: String,
    pub push_token: Option<String>,
    pub platform: Option<Platform>,
}

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "message_status", rename_all = "snake_case")]
pub enum MessageStatus {
    Pending,
    Sent,
    Failed,
}

pub struct MessageUpdate {
    pub id: i64,
    pub status: MessageStatus,
    pub attempt_count: i32,
    /// Releases the lease and sets the earliest retry. `None` keeps the lease until it expires.
    pub available_at: Option<DateTime<Utc>>,
}

/// Leases the oldest available messages. A safe message is skipped while another message for its
/// trip, recipient and channel holds a lease, so that an alert cannot arrive after it.
pub async fn lease_messages(
    pool: &PgPool,
    channel: Channel,
    batch_size: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Lease> {
    let id = Uuid::new_v4();
    let messages = sqlx::query_as!(
        LeasedMessage,
        r#"UPDATE outbox SET lease_id = $4, available_at = $5
           WHERE id = ANY(ARRAY(
               SELECT id FROM outbox candidate
               WHERE status = 'pending' AND channel = $1 AND available_at <= $3
                   AND (kind <> 'safe' OR (
                       SELECT count(*) = 0 FROM outbox other
                       WHERE other.subject_id = candidate.subject_id
                           AND other.recipient_id = candidate.recipient_id AND other.channel = $1
                           AND other.lease_id IS NOT NULL AND other.available_at > $3
                   ))
               ORDER BY available_at LIMIT $2
               FOR UPDATE SKIP LOCKED
           ))
           RETURNING id, kind AS "kind: _", subject_id, title, body, attempt_count, created_at,
               (SELECT email FROM users WHERE users.id = recipient_id) AS "email!",
               (SELECT token FROM push_tokens WHERE profile_id = recipient_id) AS push_token,
               (SELECT platform FROM push_tokens WHERE profile_id = recipient_id) AS "platform: _""#,
        channel as Channel,
        batch_size,
        now,
        id,
        now + LEASE_DURATION,
    )
    .fetch_all(pool)
    .await?;
    Ok(Lease { id, messages })
}

/// Applies `updates` to the rows that `lease` still holds. A row that was cancelled during its
/// send is never retried. A finished row loses its text.
pub async fn record_results(
    pool: &PgPool,
    lease: &Lease,
    updates: &[MessageUpdate],
) -> sqlx::Result<()> {
    let (ids, statuses, attempt_counts, available_times): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) =
        updates
            .iter()
            .map(|update| (update.id, update.status, update.attempt_count, update.available_at))
            .collect();
    sqlx::query!(
        "UPDATE outbox
         SET status = CASE WHEN outbox.status = 'pending' OR result.status = 'sent'
                 THEN result.status ELSE outbox.status END,
             attempt_count = result.attempt_count,
             available_at = coalesce(result.available_at, outbox.available_at),
             lease_id = CASE WHEN result.available_at IS NULL THEN lease_id END,
             title = CASE result.status WHEN 'pending' THEN title ELSE '' END,
             body = CASE result.status WHEN 'pending' THEN body ELSE '' END
         FROM unnest($2::bigint[], $3::message_status[], $4::integer[], $5::timestamptz[])
             AS result (id, status, attempt_count, available_at)
         WHERE outbox.id = result.id AND outbox.id = ANY(ARRAY(
             SELECT id FROM outbox WHERE id = ANY($2) AND lease_id = $1 ORDER BY id FOR UPDATE
         ))",
        lease.id,
        &ids,
        &statuses as &[MessageStatus],
        &attempt_counts,
        &available_times as &[Option<DateTime<Utc>>],
    )
    .execute(pool)
    .await?;
    Ok(())
}
