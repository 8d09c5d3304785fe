use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MessageKind;

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send(&self, push: &Push) -> Result<(), PushError>;
    async fn is_healthy(&self) -> bool;
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "push_platform", rename_all = "snake_case")]
pub enum Platform {
    Ios,
    Android,
}

#[derive(Clone, Serialize)]
pub struct Push {
    /// The outbox row. A duplicate send has the same id.
    pub message_id: i64,
    pub token: String,
    pub platform: Platform,
    pub title: String,
    pub body: String,
    pub data: PushData,
    pub expires_at: DateTime<Utc>,
}

#[derive(Clone, Serialize)]
pub struct PushData {
    pub kind: MessageKind,
    #[serde(skip_serializing_if = "Option::is_none")]
    trip_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    link_id: Option<Uuid>,
}

/// Its text is logged, so it must not hold the token.
#[derive(Debug, thiserror::Error)]
pub enum PushError {
    #[error("the gateway is unavailable: {0}")]
    Unavailable(String),
    #[error("the push was rejected: {0}")]
    Rejected(String),
    #[error("the token is unregistered")]
    Unregistered,
}

impl PushData {
    pub fn new(kind: MessageKind, subject_id: Uuid) -> Self {
        if kind.is_about_link() {
            Self { kind, trip_id: None, link_id: Some(subject_id) }
        } else {
            Self { kind, trip_id: Some(subject_id), link_id: None }
        }
    }
}
