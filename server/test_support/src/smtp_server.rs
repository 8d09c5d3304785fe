//! A local SMTP server that records what it receives. The `mailin` crate speaks the protocol.

use std::{
    io,
    net::{Ipv4Addr, SocketAddr},
    sync::{Arc, Mutex},
};

use mailin::{Action, Handler, Response, SessionBuilder, response::OK};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};
use tokio_util::task::AbortOnDropHandle;

/// The server rejects this recipient with a reply that quotes it.
pub const UNKNOWN_RECIPIENT: &str = "unknown@example.com";

#[derive(Clone, Default)]
pub struct ReceivedEmail {
    pub recipients: Vec<String>,
    pub raw_message: Vec<u8>,
}

pub struct SmtpServer {
    pub address: SocketAddr,
    emails: Arc<Mutex<Vec<ReceivedEmail>>>,
    _server: AbortOnDropHandle<()>,
}

struct RecordingHandler {
    current_email: ReceivedEmail,
    emails: Arc<Mutex<Vec<ReceivedEmail>>>,
}

impl ReceivedEmail {
    pub fn parse_message(&self) -> mail_parser::Message<'_> {
        mail_parser::MessageParser::default().parse(&self.raw_message).unwrap()
    }
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let emails = Arc::<Mutex<_>>::default();
        let shared_emails = emails.clone();
        let server = tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                let emails = shared_emails.clone();
                let handler = RecordingHandler { current_email: ReceivedEmail::default(), emails };
                tokio::spawn(serve_connection(stream, handler));
            }
        });
        Self { address, emails, _server: AbortOnDropHandle::new(server) }
    }

    pub fn list_emails(&self) -> Vec<ReceivedEmail> {
        self.emails.lock().unwrap().clone()
    }
}

impl Handler for RecordingHandler {
    fn rcpt(&mut self, recipient: &str) -> Response {
        if recipient == UNKNOWN_RECIPIENT {
            return Response::custom(550, format!("no mailbox for {recipient}"));
        }
        self.current_email.recipients.push(recipient.to_owned());
        OK
    }

    fn data(&mut self, bytes: &[u8]) -> io::Result<()> {
        self.current_email.raw_message.extend_from_slice(bytes);
        Ok(())
    }

    fn data_end(&mut self) -> Response {
        self.emails.lock().unwrap().push(std::mem::take(&mut self.current_email));
        OK
    }
}

async fn serve_connection(stream: TcpStream, handler: RecordingHandler) -> io::Result<()> {
    let mut session = SessionBuilder::new("localhost").build(Ipv4Addr::LOCALHOST.into(), handler);
    let mut stream = BufReader::new(stream);
    let mut response = session.greeting();
    loop {
        if response.action != Action::NoReply {
            stream.write_all(&response.buffer()?).await?;
        }
        let mut line = Vec::new();
        if response.action == Action::Close || stream.read_until(b'\n', &mut line).await? == 0 {
            return Ok(());
        }
        response = session.process(&line);
    }
}
