use std::{collections::HashMap, sync::Arc};

use axum::{
    Json, Router,
    extract::{Query, Request, State},
    routing::{get, post},
};
use axum_extra::headers::{Authorization, HeaderMapExt};
use backby_server::{
    clock::Clock,
    error::ApiResult,
    jobs::sweep::sweep_deadlines,
    notifications::{mailer::Email, push_sender::Push},
    state::AppState,
};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use test_support::fakes::{FakeClock, FakeMailer, FakePushSender};

#[derive(Clone)]
pub struct DevState {
    pub app: AppState,
    pub clock: Arc<FakeClock>,
    pub push_sender: Arc<FakePushSender>,
    pub mailer: Arc<FakeMailer>,
}

#[derive(Serialize)]
struct Snapshot {
    server_time: DateTime<Utc>,
    pushes: Vec<Push>,
    emails: Vec<Email>,
}

#[derive(Deserialize)]
struct AdvanceRequest {
    seconds: u32,
}

pub fn build_router(state: DevState) -> Router {
    Router::new()
        .route("/dev/snapshot", get(get_snapshot))
        .route("/dev/clock/advance", post(advance_clock))
        .with_state(state)
}

/// A browser's WebSocket cannot send an Authorization header, so the preview passes `?token=`.
pub async fn copy_query_token_to_header(
    Query(query): Query<HashMap<String, String>>,
    mut request: Request,
) -> Request {
    if let Some(header) = query.get("token").and_then(|token| Authorization::bearer(token).ok()) {
        request.headers_mut().typed_insert(header);
    }
    request
}

async fn get_snapshot(State(state): State<DevState>) -> Json<Snapshot> {
    Json(Snapshot {
        server_time: state.clock.now(),
        pushes: state.push_sender.list_pushes(),
        emails: state.mailer.list_emails(),
    })
}

async fn advance_clock(
    State(state): State<DevState>,
    Json(request): Json<AdvanceRequest>,
) -> ApiResult<Json<Snapshot>> {
    state.clock.advance_by(TimeDelta::seconds(request.seconds.into()));
    sweep_deadlines(&state.app).await?;
    Ok(get_snapshot(State(state)).await)
}
