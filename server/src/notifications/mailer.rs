use anyhow::Context;
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, SinglePart},
    transport::smtp,
};
use serde::Serialize;
use uuid::Uuid;

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, email: &Email) -> Result<(), MailError>;
    async fn is_healthy(&self) -> bool;
}

/// Always plain text, so that a user's name cannot become markup.
#[derive(Clone, Serialize)]
pub struct Email {
    pub to: String,
    pub subject: String,
    pub text: String,
}

/// Its text is logged, so it must not hold an address.
#[derive(Debug, thiserror::Error)]
#[error("{0}")]
pub struct MailError(pub String);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is not an SMTP connection URL")?;
        Ok(Self { transport: builder.build(), sender })
    }

    fn build_message(&self, email: &Email) -> anyhow::Result<Message> {
        let message = Message::builder()
            .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain())))
            .from(self.sender.clone())
            .to(Mailbox::new(None, email.to.parse()?))
            .subject(&email.subject)
            .singlepart(SinglePart::plain(email.text.clone()))?;
        Ok(message)
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, email: &Email) -> Result<(), MailError> {
        let message = self.build_message(email).map_err(|error| MailError(error.to_string()))?;
        self.transport.send(message).await?;
        Ok(())
    }

    async fn is_healthy(&self) -> bool {
        self.transport.test_connection().await.unwrap_or(false)
    }
}

impl From<smtp::Error> for MailError {
    /// Drops the text of an SMTP reply, which often quotes the recipient.
    fn from(error: smtp::Error) -> Self {
        Self(error.status().map_or_else(|| error.to_string(), |code| format!("SMTP reply {code}")))
    }
}
