//! The outbox, its workers, and the push and email transports.

pub mod delivery;
pub mod gateway;
mod lease;
pub mod mailer;
pub mod outbox;
pub mod push_sender;
mod templates;
pub mod worker;

use std::time::Duration;

use chrono::TimeDelta;
use serde::Serialize;

pub const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// A message that is still unsent at this age is logged as failed.
const MESSAGE_LIFETIME: TimeDelta = TimeDelta::hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_kind", rename_all = "snake_case")]
pub enum MessageKind {
    Overdue,
    Alert,
    AlertReminder,
    Safe,
    ContactRemoved,
    ContactRequest,
    TestAlert,
}

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "message_channel", rename_all = "snake_case")]
pub enum Channel {
    Push,
    Email,
}

impl MessageKind {
    fn list_channels(self) -> &'static [Channel] {
        match self {
            Self::Alert | Self::AlertReminder | Self::Safe | Self::TestAlert => &Channel::ALL,
            Self::Overdue | Self::ContactRemoved | Self::ContactRequest => &[Channel::Push],
        }
    }

    /// Whether the message's subject is a contact link. Otherwise it is a trip.
    fn is_about_link(self) -> bool {
        matches!(self, Self::ContactRequest | Self::TestAlert)
    }

    /// Whether the push plays the alarm sound.
    fn is_alarm(self) -> bool {
        matches!(self, Self::Alert | Self::AlertReminder | Self::TestAlert)
    }
}

impl Channel {
    pub const ALL: [Self; 2] = [Self::Push, Self::Email];

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Push => "push",
            Self::Email => "email",
        }
    }
}
