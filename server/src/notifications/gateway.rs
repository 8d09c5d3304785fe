//! The production `PushSender`: a client for the operator's Gorush gateway in sync mode.

use anyhow::Context;
use async_trait::async_trait;
use reqwest::header::{AUTHORIZATION, HeaderMap};
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::push_sender::{Platform, Push, PushError, PushSender};
use crate::config::join_url;

// The app creates these channels and bundles this sound.
const ALARM_CHANNEL_ID: &str = "alerts";
const DEFAULT_CHANNEL_ID: &str = "trips";
const ALARM_SOUND: &str = "alert.wav";

pub struct GatewayPushSender {
    client: reqwest::Client,
    push_url: Url,
    health_url: Url,
    ios_bundle_id: String,
}

#[derive(Deserialize)]
struct GatewayResponse {
    counts: u32,
    logs: Option<Vec<GatewayLog>>,
}

#[derive(Deserialize)]
struct GatewayLog {
    r#type: String,
    #[serde(default)]
    error: String,
}

impl GatewayPushSender {
    pub fn new(
        base_url: Url,
        token: Option<String>,
        ios_bundle_id: String,
    ) -> anyhow::Result<Self> {
        let mut headers = HeaderMap::new();
        if let Some(token) = token {
            let value = format!("Bearer {token}").parse();
            headers.insert(AUTHORIZATION, value.context("PUSH_GATEWAY_TOKEN is not header-safe")?);
        }
        Ok(Self {
            client: reqwest::Client::builder().default_headers(headers).build()?,
            push_url: join_url(&base_url, "/api/push").parse()?,
            health_url: join_url(&base_url, "/healthz").parse()?,
            ios_bundle_id,
        })
    }

    fn build_notification(&self, push: &Push) -> Value {
        let (sound, channel_id) = if push.data.kind.is_alarm() {
            (ALARM_SOUND, ALARM_CHANNEL_ID)
        } else {
            ("default", DEFAULT_CHANNEL_ID)
        };
        let mut notification = json!({
            "notif_id": push.message_id.to_string(),
            "tokens": [push.token],
            "title": push.title,
            "message": push.body,
            "priority": "high",
            "sound": sound,
            // expo-notifications reads custom data only from the `body` key.
            "data": { "body": push.data },
        });
        match push.platform {
            Platform::Ios => {
                notification["platform"] = json!(1);
                // iOS only: on Android `topic` would broadcast the message.
                notification["topic"] = json!(self.ios_bundle_id);
                notification["push_type"] = json!("alert");
                notification["interruption_level"] = json!("time-sensitive");
                notification["expiration"] = json!(push.expires_at.timestamp());
            }
            Platform::Android => {
                notification["platform"] = json!(2);
                notification["android"] =
                    json!({ "priority": "high", "notification": { "channel_id": channel_id } });
            }
        }
        notification
    }
}

#[async_trait]
impl PushSender for GatewayPushSender {
    async fn send(&self, push: &Push) -> Result<(), PushError> {
        let body = json!({ "notifications": [self.build_notification(push)] });
        let response = self.client.post(self.push_url.clone()).json(&body).send().await?;
        match response.status() {
            status if status.is_success() => check_delivery(response.json().await?, &push.token),
            status if status.is_server_error() => Err(PushError::Unavailable(status.to_string())),
            status => Err(PushError::Rejected(status.to_string())),
        }
    }

    async fn is_healthy(&self) -> bool {
        let response = self.client.get(self.health_url.clone()).send().await;
        response.is_ok_and(|response| response.status().is_success())
    }
}

impl From<reqwest::Error> for PushError {
    fn from(error: reqwest::Error) -> Self {
        Self::Unavailable(format!("{:#}", anyhow::Error::new(error.without_url())))
    }
}

/// The gateway answers 200 even when delivery failed.
fn check_delivery(response: GatewayResponse, token: &str) -> Result<(), PushError> {
    let failure = response.logs.into_iter().flatten().find(|log| log.r#type == "failed-push");
    match failure {
        Some(log) if log.error.to_lowercase().contains("unregistered") => {
            Err(PushError::Unregistered)
        }
        Some(log) => Err(PushError::Rejected(log.error.replace(token, "<token>"))),
        None if response.counts == 0 => {
            Err(PushError::Rejected("counts is 0: the platform is disabled".to_owned()))
        }
        None => Ok(()),
    }
}
