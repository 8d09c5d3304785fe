use chrono::TimeDelta;

use crate::{auth::session::SESSION_LIFETIME, state::App};

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

pub async fn delete_expired_data(app: &App) -> anyhow::Result<()> {
    let now = app.clock.now();
    sqlx::query!(
        "DELETE FROM location_pings USING trips WHERE trips.id = trip_id AND ended_at < $1",
        now - RETENTION_PERIOD,
    )
    .execute(&app.pool)
    .await?;

    // A finished message only supplies its trip's delivery_status.
    sqlx::query!(
        "DELETE FROM outbox WHERE id IN (
             SELECT id FROM outbox
             WHERE status <> 'pending' AND available_at < $2 AND NOT EXISTS (
                 SELECT FROM trips WHERE id = subject_id AND (ended_at IS NULL OR ended_at >= $1)
             )
             FOR UPDATE SKIP LOCKED
         )",
        now - RETENTION_PERIOD,
        now,
    )
    .execute(&app.pool)
    .await?;

    // An expired session stays while it holds a push token, so that alerts still reach the phone.
    sqlx::query!(
        "DELETE FROM sessions
         WHERE last_used_at < $1
             AND NOT EXISTS (SELECT FROM push_tokens WHERE session_id = sessions.id)",
        now - SESSION_LIFETIME,
    )
    .execute(&app.pool)
    .await?;

    sqlx::query!("DELETE FROM magic_links WHERE expires_at < $1", now).execute(&app.pool).await?;
    Ok(())
}
