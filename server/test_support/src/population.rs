//! Bulk users and trips, inserted with SQL because signing up a million users would take hours.
//!
//! User `i` has the id `get_id(i)`, the session token `session-i`, the push token `push-i` and the
//! email `user-i@example.com`. Trip `i` also has the id `get_id(i)`; user `i` owns it, and users
//! `i + 1` and `i + 2` are its contacts.

use std::ops::Range;

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use crate::database::TestDatabase;

pub const CONTACTS_PER_TRIP: usize = 2;

/// The first 32 bits scatter ids over an index as random ones would. The last 32 hold `index`.
pub fn get_id(index: usize) -> Uuid {
    let prefix = (index as u32).wrapping_mul(2_654_435_761);
    Uuid::from_u128(u128::from(prefix) << 96 | index as u128)
}

pub fn get_index(id: Uuid) -> usize {
    id.as_u128() as u32 as usize
}

pub fn get_session_token(index: usize) -> String {
    format!("session-{index}")
}

/// Inserts `trip_count` active trips, due in ten days with no grace, and their users.
pub async fn insert_population(database: &TestDatabase, trip_count: usize) {
    let sql = include_str!("population.sql").replace(":trip_count", &trip_count.to_string());
    database.execute_sql(&sql).await;
    database.execute_sql("VACUUM ANALYZE").await;
}

/// Makes the trips due one after another, `interval` apart, starting at `first_due_at`.
pub async fn schedule_trips(
    database: &TestDatabase,
    indices: Range<usize>,
    first_due_at: DateTime<Utc>,
    interval: TimeDelta,
) {
    let due_times: Vec<_> =
        (0..indices.len() as i32).map(|n| first_due_at + interval * n).collect();
    sqlx::query(
        "UPDATE trips SET due_at = input.due_at, next_deadline_at = input.due_at
         FROM unnest($1, $2) AS input (id, due_at) WHERE trips.id = input.id",
    )
    .bind(indices.map(get_id).collect::<Vec<_>>())
    .bind(due_times)
    .execute(&database.pool)
    .await
    .unwrap();
}
