//! Hands one leased message to its transport and classifies the result.

use tokio::time::timeout;

use super::{
    Channel, MESSAGE_LIFETIME, SEND_TIMEOUT,
    lease::LeasedMessage,
    mailer::Email,
    push_sender::{Push, PushData, PushError},
};
use crate::{config::join_url, state::App};

const PROBE_TIMEOUT: std::time::Duration = std::time::Duration::from_secs(5);

#[derive(Clone, Copy, Debug, PartialEq)]
pub(super) enum SendOutcome {
    Sent,
    /// The recipient has no push token.
    NoToken,
    /// The platform reports that the token belongs to no installed app.
    Unregistered,
    Rejected,
    /// A connection error or 5xx from the push gateway.
    Unavailable,
    /// The message may still arrive.
    TimedOut,
}

impl SendOutcome {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Sent => "sent",
            Self::NoToken => "no_token",
            Self::Unregistered => "unregistered",
            Self::Rejected => "rejected",
            Self::Unavailable => "unavailable",
            Self::TimedOut => "timed_out",
        }
    }

    pub fn suggests_outage(self) -> bool {
        matches!(self, Self::Unavailable | Self::TimedOut)
    }
}

pub(super) async fn send_message(
    app: &App,
    channel: Channel,
    message: &LeasedMessage,
) -> SendOutcome {
    let outcome = match channel {
        Channel::Push => timeout(SEND_TIMEOUT, send_push(app, message)).await,
        Channel::Email => timeout(SEND_TIMEOUT, send_email(app, message)).await,
    };
    outcome.unwrap_or_else(|_| {
        tracing::warn!(message_id = message.id, "send timed out after {SEND_TIMEOUT:?}");
        SendOutcome::TimedOut
    })
}

/// Returns whether the channel's transport is reachable.
pub async fn probe_channel(app: &App, channel: Channel) -> bool {
    let probe = match channel {
        Channel::Push => app.push_sender.is_healthy(),
        Channel::Email => app.mailer.is_healthy(),
    };
    timeout(PROBE_TIMEOUT, probe).await.unwrap_or(false)
}

async fn send_push(app: &App, message: &LeasedMessage) -> SendOutcome {
    let Some((token, platform)) = message.push_token.clone().zip(message.platform) else {
        return SendOutcome::NoToken;
    };
    let push = Push {
        message_id: message.id,
        token,
        platform,
        title: message.title.clone(),
        body: message.body.clone(),
        data: PushData::new(message.kind, message.subject_id),
        expires_at: message.created_at + MESSAGE_LIFETIME,
    };
    let Err(error) = app.push_sender.send(&push).await else { return SendOutcome::Sent };
    tracing::warn!(message_id = message.id, %error, "push attempt failed");
    match error {
        PushError::Unavailable(_) => SendOutcome::Unavailable,
        PushError::Rejected(_) => SendOutcome::Rejected,
        PushError::Unregistered => SendOutcome::Unregistered,
    }
}

async fn send_email(app: &App, message: &LeasedMessage) -> SendOutcome {
    let path = if message.kind.is_about_link() {
        "/open/home".to_owned()
    } else {
        format!("/open/alerts/{}", message.subject_id)
    };
    let email = Email {
        to: message.email.clone(),
        subject: message.title.clone(),
        text: format!("{}\n\n{}\n", message.body, join_url(&app.public_url, &path)),
    };
    let Err(error) = app.mailer.send(&email).await else { return SendOutcome::Sent };
    tracing::warn!(message_id = message.id, %error, "email attempt failed");
    SendOutcome::Rejected
}
