//! Logs and Prometheus metrics. Logs hold identifiers, never emails, tokens, coordinates or text.

use std::{net::SocketAddr, time::Duration};

use anyhow::Context;
use axum::{Router, extract::State, routing::get};
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle};
use tracing_subscriber::EnvFilter;

use crate::{
    error::ApiResult,
    notifications::{Channel, outbox},
    state::AppState,
};

const LAG_BUCKETS_SECONDS: &[f64] = &[0.01, 0.05, 0.2, 1.0, 5.0, 30.0, 120.0, 600.0];
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

/// Reads `RUST_LOG`, or else uses `default_directives`.
pub fn build_log_filter(default_directives: &str) -> EnvFilter {
    EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(default_directives))
}

pub fn init_json_logs() {
    let filter = build_log_filter("info,sqlx=warn,tokio_cron_scheduler=warn");
    tracing_subscriber::fmt().json().with_span_list(false).with_env_filter(filter).init();
}

pub async fn start_metrics_server(address: SocketAddr, state: AppState) -> anyhow::Result<()> {
    let listener = tokio::net::TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot bind METRICS_ADDRESS {address}"))?;
    let recorder = PrometheusBuilder::new().set_buckets(LAG_BUCKETS_SECONDS)?.install_recorder()?;
    let router =
        Router::new().route("/metrics", get(render_metrics)).with_state((state, recorder.clone()));
    tokio::spawn(axum::serve(listener, router).into_future());
    tokio::spawn(async move {
        loop {
            tokio::time::sleep(UPKEEP_INTERVAL).await;
            recorder.run_upkeep();
        }
    });
    Ok(())
}

async fn render_metrics(
    State((state, recorder)): State<(AppState, PrometheusHandle)>,
) -> ApiResult<String> {
    let now = state.clock.now();
    for channel in Channel::ALL {
        let backlog = outbox::get_backlog(&state.pool, channel).await?;
        let age = now - backlog.oldest_created_at.unwrap_or(now);
        let labels = [("channel", channel.as_str())];
        metrics::gauge!("backby_outbox_depth", &labels).set(backlog.message_count as f64);
        metrics::gauge!("backby_outbox_oldest_age_seconds", &labels).set(age.as_seconds_f64());
    }
    Ok(recorder.render())
}
