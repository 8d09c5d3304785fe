use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use test_support::{
    population::{insert_population, schedule_trips},
    server_process::{Deployment, ServerProcess},
    sleep_until,
    tcp_proxy::TcpProxy,
    wait_with_timeout,
};

const LEAD_TIME: TimeDelta = TimeDelta::seconds(3);
const MIN_WINDOW: TimeDelta = TimeDelta::seconds(4);
const MIN_DEADLINE_INTERVAL: TimeDelta = TimeDelta::milliseconds(3);
const DRAIN_TIMEOUT: Duration = Duration::from_mins(5);

/// Two replicas, and trips that fall due one after another.
pub struct Cluster {
    pub replicas: [ServerProcess; 2],
    pub database_proxy: TcpProxy,
    pub smtp_proxy: TcpProxy,
    pub deployment: Deployment,
    pub trip_count: usize,
    first_due_at: DateTime<Utc>,
    interval: TimeDelta,
}

impl Cluster {
    pub async fn start(trip_count: usize) -> Self {
        let mut deployment = Deployment::create(env!("CARGO_BIN_EXE_backby-server")).await;
        let database_proxy = deployment.proxy_database().await;
        let smtp_proxy = deployment.proxy_smtp().await;
        insert_population(&deployment.database, trip_count).await;
        let replicas = [deployment.start_server().await, deployment.start_server().await];

        let first_due_at = Utc::now() + LEAD_TIME;
        let interval = MIN_DEADLINE_INTERVAL.max(MIN_WINDOW / trip_count as i32);
        schedule_trips(&deployment.database, 0..trip_count, first_due_at, interval).await;
        Self {
            replicas,
            database_proxy,
            smtp_proxy,
            deployment,
            trip_count,
            first_due_at,
            interval,
        }
    }

    pub fn get_due_time(&self, trip_index: usize) -> DateTime<Utc> {
        self.first_due_at + self.interval * trip_index as i32
    }

    /// The time from the first deadline to the last.
    pub fn get_window(&self) -> Duration {
        (self.interval * self.trip_count as i32).to_std().unwrap()
    }

    pub async fn wait_until_percent_due(&self, percent: usize) {
        sleep_until(self.get_due_time(self.trip_count * percent / 100)).await;
    }

    pub async fn wait_until_drained(&self) {
        self.wait_until_percent_due(100).await;
        let database = &self.deployment.database;
        wait_with_timeout("the outbox is empty", DRAIN_TIMEOUT, async || {
            database.count_rows("trips WHERE next_deadline_at < now()").await == 0
                && database.count_rows("outbox WHERE status = 'pending'").await == 0
        })
        .await;
    }
}
