use std::{
    sync::Mutex,
    time::{Duration, Instant},
};

use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use tokio::time::timeout;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiError, ApiResult},
    notifications::{Channel, delivery::probe_channel},
    state::AppState,
};

const DATABASE_TIMEOUT: Duration = Duration::from_secs(2);
const STALL_THRESHOLD: TimeDelta = TimeDelta::seconds(60);
const PROBE_CACHE_DURATION: Duration = Duration::from_secs(60);

#[derive(Default)]
pub struct HealthState {
    pub sweep_heartbeat: Heartbeat,
    push_heartbeat: Heartbeat,
    email_heartbeat: Heartbeat,
    last_probe: tokio::sync::Mutex<Option<DeliveryProbe>>,
}

impl HealthState {
    pub fn get_worker_heartbeat(&self, channel: Channel) -> &Heartbeat {
        match channel {
            Channel::Push => &self.push_heartbeat,
            Channel::Email => &self.email_heartbeat,
        }
    }
}

/// The time of a background task's last successful iteration.
#[derive(Default)]
pub struct Heartbeat(Mutex<Option<DateTime<Utc>>>);

impl Heartbeat {
    pub fn record_success(&self, now: DateTime<Utc>) {
        *self.0.lock().expect("heartbeat mutex is poisoned") = Some(now);
    }

    fn is_stalled(&self, now: DateTime<Utc>) -> bool {
        let last_success_at = *self.0.lock().expect("heartbeat mutex is poisoned");
        last_success_at.is_none_or(|time| now - time > STALL_THRESHOLD)
    }
}

struct DeliveryProbe {
    probed_at: Instant,
    checks: [(&'static str, bool); 2],
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_health))
        .routes(routes!(get_delivery_health))
        .routes(routes!(get_reachability))
}

/// Returns 503 when the database is unreachable, or the sweep or a worker has stalled.
#[utoipa::path(get, path = "/health", security(()), responses((status = 200, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    let ping = timeout(DATABASE_TIMEOUT, sqlx::query("SELECT 1").execute(&state.pool)).await;
    let now = state.clock.now();
    report_checks(&[
        ("database", matches!(ping, Ok(Ok(_)))),
        ("sweep", !state.health.sweep_heartbeat.is_stalled(now)),
        ("push worker", !state.health.push_heartbeat.is_stalled(now)),
        ("email worker", !state.health.email_heartbeat.is_stalled(now)),
    ])
}

/// Returns 503 when the push gateway or the SMTP login fails its probe. Cached for a minute.
#[utoipa::path(get, path = "/health/delivery", security(()),
    responses((status = 200, body = Health)))]
async fn get_delivery_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    let mut last_probe = state.health.last_probe.lock().await;
    if let Some(probe) = last_probe.as_ref()
        && probe.probed_at.elapsed() < PROBE_CACHE_DURATION
    {
        return report_checks(&probe.checks);
    }
    let (is_gateway_up, is_smtp_up) =
        tokio::join!(probe_channel(&state, Channel::Push), probe_channel(&state, Channel::Email));
    let checks = [("push gateway", is_gateway_up), ("SMTP", is_smtp_up)];
    *last_probe = Some(DeliveryProbe { probed_at: Instant::now(), checks });
    report_checks(&checks)
}

/// The app's connectivity probe. It does not touch the database.
#[utoipa::path(get, path = "/reachability", security(()), responses((status = 204)))]
async fn get_reachability() -> StatusCode {
    StatusCode::NO_CONTENT
}

fn report_checks(checks: &[(&str, bool)]) -> ApiResult<Json<Health>> {
    let failed_names: Vec<_> =
        checks.iter().filter(|(_, has_passed)| !has_passed).map(|(name, _)| *name).collect();
    if failed_names.is_empty() {
        return Ok(Json(Health { status: "ok" }));
    }
    let message = format!("failed checks: {}", failed_names.join(", "));
    Err(ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "unhealthy", message))
}
