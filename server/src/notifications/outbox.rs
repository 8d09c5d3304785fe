//! Writes to the outbox. A caller enqueues in the transaction that changes the state, so that a
//! crash loses neither. Every statement locks outbox rows in id order.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{Channel, MESSAGE_LIFETIME, MessageKind, templates::render_message};

pub struct NewMessage {
    pub kind: MessageKind,
    /// The trip or contact link that the message is about.
    pub subject_id: Uuid,
    pub recipient_id: Uuid,
    pub sender_name: String,
}

pub struct Backlog {
    pub message_count: i64,
    pub oldest_created_at: Option<DateTime<Utc>>,
}

#[derive(Default)]
struct OutboxColumns {
    recipient_ids: Vec<Uuid>,
    subject_ids: Vec<Uuid>,
    kinds: Vec<MessageKind>,
    channels: Vec<Channel>,
    titles: Vec<String>,
    bodies: Vec<String>,
}

impl NewMessage {
    pub fn for_owner(kind: MessageKind, trip_id: Uuid, owner_id: Uuid) -> Self {
        Self { kind, subject_id: trip_id, recipient_id: owner_id, sender_name: String::new() }
    }
}

/// Inserts one row for each message and channel.
pub async fn enqueue_messages(
    connection: &mut PgConnection,
    messages: &[NewMessage],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut columns = OutboxColumns::default();
    for message in messages {
        for channel in message.kind.list_channels() {
            let (title, body) = render_message(message.kind, &message.sender_name);
            columns.recipient_ids.push(message.recipient_id);
            columns.subject_ids.push(message.subject_id);
            columns.kinds.push(message.kind);
            columns.channels.push(*channel);
            columns.titles.push(title);
            columns.bodies.push(body);
        }
    }
    sqlx::query!(
        "INSERT INTO outbox
             (recipient_id, subject_id, kind, channel, title, body, created_at, available_at)
         SELECT *, $7, $7 FROM unnest($1::uuid[], $2::uuid[], $3::message_kind[],
             $4::message_channel[], $5::text[], $6::text[])",
        &columns.recipient_ids,
        &columns.subject_ids,
        &columns.kinds as &[MessageKind],
        &columns.channels as &[Channel],
        &columns.titles,
        &columns.bodies,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Enqueues `kind` for each contact who can read one of the trips. Returns those contacts.
pub async fn enqueue_for_contacts(
    connection: &mut PgConnection,
    kind: MessageKind,
    trip_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    if trip_ids.is_empty() {
        return Ok(Vec::new());
    }
    let messages = sqlx::query!(
        r#"SELECT trips.id, contact_id AS "contact_id!", display_name
           FROM list_trip_readers($2)
           JOIN trips ON trips.id = trip_id
           JOIN profiles ON profiles.id = owner_id
           WHERE trip_id = ANY($1)"#,
        trip_ids,
        now,
    )
    .map(|row| NewMessage {
        kind,
        subject_id: row.id,
        recipient_id: row.contact_id,
        sender_name: row.display_name,
    })
    .fetch_all(&mut *connection)
    .await?;
    enqueue_messages(connection, &messages, now).await?;
    Ok(messages.iter().map(|message| message.recipient_id).collect())
}

/// Cancels pending messages. One that is being sent keeps its lease, which delays a safe message.
pub async fn cancel_messages(
    connection: &mut PgConnection,
    trip_id: Uuid,
    kinds: &[MessageKind],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE outbox SET status = 'cancelled', title = '', body = ''
         WHERE id IN (
             SELECT id FROM outbox WHERE subject_id = $1 AND kind = ANY($2) AND status = 'pending'
             ORDER BY id FOR UPDATE
         )",
        trip_id,
        kinds as &[MessageKind],
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_link_messages(
    connection: &mut PgConnection,
    link_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM outbox
         WHERE id IN (SELECT id FROM outbox WHERE subject_id = $1 ORDER BY id FOR UPDATE)",
        link_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the messages to or about the user, except pending safe messages to their contacts and
/// the leased rows that those wait for.
pub async fn delete_user_messages(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deletable AS (
             SELECT id FROM outbox WHERE recipient_id = $1
             UNION ALL
             SELECT outbox.id FROM outbox JOIN link_sides ON link_id = subject_id WHERE user_id = $1
             UNION ALL
             SELECT outbox.id FROM outbox JOIN trips ON trips.id = subject_id
             WHERE owner_id = $1 AND outbox.status <> 'pending'
                 AND (lease_id IS NULL OR available_at <= $2)
         )
         DELETE FROM outbox WHERE id IN (
             SELECT id FROM outbox WHERE id IN (SELECT id FROM deletable) ORDER BY id FOR UPDATE
         )",
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn fail_expired_messages(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let expired_messages = sqlx::query!(
        r#"UPDATE outbox SET status = 'failed', title = '', body = ''
           WHERE id IN (
               SELECT id FROM outbox WHERE status = 'pending' AND created_at < $1
               FOR UPDATE SKIP LOCKED
           )
           RETURNING id, channel AS "channel: Channel""#,
        now - MESSAGE_LIFETIME,
    )
    .fetch_all(executor)
    .await?;
    for message in expired_messages {
        let channel = message.channel.as_str();
        tracing::error!(message_id = message.id, channel, "message failed: unsent after 24 hours");
        metrics::counter!("backby_sends_total", "channel" => channel, "result" => "expired")
            .increment(1);
    }
    Ok(())
}

pub async fn get_backlog(executor: impl PgExecutor<'_>, channel: Channel) -> sqlx::Result<Backlog> {
    sqlx::query_as!(
        Backlog,
        r#"SELECT count(*) AS "message_count!", min(created_at) AS oldest_created_at
           FROM outbox WHERE status = 'pending' AND channel = $1"#,
        channel as Channel,
    )
    .fetch_one(executor)
    .await
}
