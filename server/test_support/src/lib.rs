//! Fakes and local servers for the dev entry point, tests and benchmarks. Every server here listens
//! on loopback. The release binary does not link this crate.

pub mod api_client;
pub mod database;
pub mod fakes;
pub mod files;
pub mod mock_gateway;
pub mod population;
pub mod server_process;
pub mod smtp_server;
pub mod tcp_proxy;

use std::time::{Duration, Instant};

use chrono::{DateTime, Utc};

/// Polls `condition`, and panics with `description` if it stays false for 30 seconds.
pub async fn wait_until(description: &str, condition: impl AsyncFnMut() -> bool) {
    wait_with_timeout(description, Duration::from_secs(30), condition).await;
}

pub async fn wait_with_timeout(
    description: &str,
    timeout: Duration,
    mut condition: impl AsyncFnMut() -> bool,
) {
    let started_at = Instant::now();
    while !condition().await {
        assert!(started_at.elapsed() < timeout, "timed out after {timeout:?} until {description}");
        tokio::time::sleep(Duration::from_millis(25)).await;
    }
}

pub async fn sleep_until(time: DateTime<Utc>) {
    tokio::time::sleep((time - Utc::now()).to_std().unwrap_or_default()).await;
}
