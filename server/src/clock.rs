use chrono::{DateTime, SubsecRound, Utc};

/// The source of `now` for every deadline comparison. SQL never calls `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        truncate_to_database_precision(Utc::now())
    }
}

/// Truncates to microseconds, so that `time` equals its stored value.
pub fn truncate_to_database_precision(time: DateTime<Utc>) -> DateTime<Utc> {
    time.trunc_subsecs(6)
}
