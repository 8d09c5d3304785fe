//! A stand-in for Gorush's HTTP API in sync mode.

use std::sync::{Arc, Mutex};

use axum::{
    Json, Router,
    extract::State,
    http::{HeaderMap, StatusCode, header::AUTHORIZATION},
    routing::{get, post},
};
use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use tokio::{net::TcpSocket, sync::watch};
use tokio_util::task::AbortOnDropHandle;
use url::Url;

/// Larger than the number of connections that two replicas open at once.
const LISTEN_BACKLOG: u32 = 1024;

#[derive(Clone, Copy, PartialEq)]
pub enum GatewayMode {
    Healthy,
    /// Every route answers 503.
    Down,
    /// Pushes get a 500 while the health route answers 200.
    FailingPushes,
    /// Requests wait until the mode changes.
    Hanging,
    /// A 200 with a `failed-push` log entry that holds this error.
    Rejecting(&'static str),
    /// A 200 with `counts: 0`.
    PlatformDisabled,
}

#[derive(Clone)]
pub struct DeliveredPush {
    pub notification: Value,
    pub authorization: Option<String>,
    pub received_at: DateTime<Utc>,
}

pub struct MockGateway {
    pub url: Url,
    state: Arc<GatewayState>,
    _server: AbortOnDropHandle<std::io::Result<()>>,
}

struct GatewayState {
    mode: watch::Sender<GatewayMode>,
    request_count: Mutex<usize>,
    pushes: Mutex<Vec<DeliveredPush>>,
}

impl DeliveredPush {
    pub fn get_token(&self) -> &str {
        self.notification["tokens"][0].as_str().unwrap()
    }

    pub fn get_data_field(&self, field: &str) -> &str {
        self.notification["data"]["body"][field].as_str().unwrap()
    }
}

impl MockGateway {
    pub fn start() -> Self {
        let state = Arc::new(GatewayState {
            mode: watch::Sender::new(GatewayMode::Healthy),
            request_count: Mutex::default(),
            pushes: Mutex::default(),
        });
        let router = Router::new()
            .route("/api/push", post(receive_push))
            .route("/healthz", get(get_health))
            .with_state(state.clone());
        let socket = TcpSocket::new_v4().unwrap();
        socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
        let url = format!("http://{}", socket.local_addr().unwrap()).parse().unwrap();
        let server = axum::serve(socket.listen(LISTEN_BACKLOG).unwrap(), router).into_future();
        Self { url, state, _server: AbortOnDropHandle::new(tokio::spawn(server)) }
    }

    pub fn set_mode(&self, mode: GatewayMode) {
        self.state.mode.send_replace(mode);
    }

    /// Counts push requests, delivered or not.
    pub fn count_requests(&self) -> usize {
        *self.state.request_count.lock().unwrap()
    }

    pub fn list_pushes(&self) -> Vec<DeliveredPush> {
        self.state.pushes.lock().unwrap().clone()
    }

    pub fn clear_history(&self) {
        *self.state.request_count.lock().unwrap() = 0;
        self.state.pushes.lock().unwrap().clear();
    }
}

impl GatewayState {
    async fn wait_while_hanging(&self) -> GatewayMode {
        *self.mode.subscribe().wait_for(|mode| *mode != GatewayMode::Hanging).await.unwrap()
    }
}

async fn receive_push(
    State(state): State<Arc<GatewayState>>,
    headers: HeaderMap,
    Json(mut body): Json<Value>,
) -> Result<Json<Value>, StatusCode> {
    *state.request_count.lock().unwrap() += 1;
    let (counts, logs) = match state.wait_while_hanging().await {
        GatewayMode::Down => return Err(StatusCode::SERVICE_UNAVAILABLE),
        GatewayMode::FailingPushes => return Err(StatusCode::INTERNAL_SERVER_ERROR),
        GatewayMode::Rejecting(error) => (1, json!([{ "type": "failed-push", "error": error }])),
        GatewayMode::PlatformDisabled => (0, json!([])),
        GatewayMode::Healthy | GatewayMode::Hanging => {
            state.pushes.lock().unwrap().push(DeliveredPush {
                notification: body["notifications"][0].take(),
                authorization: headers
                    .get(AUTHORIZATION)
                    .map(|value| value.to_str().unwrap().into()),
                received_at: Utc::now(),
            });
            (1, json!([]))
        }
    };
    Ok(Json(json!({ "success": "ok", "counts": counts, "logs": logs })))
}

async fn get_health(State(state): State<Arc<GatewayState>>) -> StatusCode {
    match state.wait_while_hanging().await {
        GatewayMode::Down => StatusCode::SERVICE_UNAVAILABLE,
        _ => StatusCode::OK,
    }
}
