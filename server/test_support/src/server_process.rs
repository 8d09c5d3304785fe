//! Runs the production binary against local stand-ins for its dependencies.

use std::{
    collections::HashMap,
    fs,
    net::TcpListener,
    process::{ExitStatus, Output},
};

use reqwest::Method;
use tempfile::{NamedTempFile, TempDir};
use tokio::process::{Child, Command};
use url::Url;

use crate::{
    api_client::ApiClient, database::TestDatabase, mock_gateway::MockGateway,
    population::get_session_token, smtp_server::SmtpServer, tcp_proxy::TcpProxy, wait_until,
};

/// A database, push gateway, SMTP server and photo directory, with the settings that name them.
pub struct Deployment {
    pub database: TestDatabase,
    pub gateway: MockGateway,
    pub smtp: SmtpServer,
    pub environment: HashMap<&'static str, String>,
    pub photo_directory: TempDir,
    binary_path: &'static str,
}

pub struct ServerProcess {
    pub client: ApiClient,
    pub port: u16,
    child: Child,
    log_file: NamedTempFile,
}

impl Deployment {
    pub async fn create(binary_path: &'static str) -> Self {
        let database = TestDatabase::create().await;
        let gateway = MockGateway::start();
        let smtp = SmtpServer::start().await;
        let photo_directory = TempDir::new().unwrap();
        let environment = HashMap::from([
            ("DATABASE_URL", database.url.to_string()),
            ("PUBLIC_URL", "https://backby.example".to_owned()),
            ("SMTP_URL", format!("smtp://{}", smtp.address)),
            ("MAIL_FROM", "BackBy <alerts@backby.example>".to_owned()),
            ("PUSH_GATEWAY_URL", gateway.url.to_string()),
            ("PHOTO_STORAGE_URL", Url::from_directory_path(&photo_directory).unwrap().into()),
        ]);
        Self { database, gateway, smtp, environment, photo_directory, binary_path }
    }

    /// Routes the database connections of servers that start later through a proxy.
    pub async fn proxy_database(&mut self) -> TcpProxy {
        let options = &self.database.options;
        let proxy = TcpProxy::start(format!("{}:{}", options.get_host(), options.get_port())).await;
        let mut url = self.database.url.clone();
        url.set_ip_host(proxy.address.ip()).unwrap();
        url.set_port(Some(proxy.address.port())).unwrap();
        self.environment.insert("DATABASE_URL", url.into());
        proxy
    }

    /// Routes the SMTP connections of servers that start later through a proxy.
    pub async fn proxy_smtp(&mut self) -> TcpProxy {
        let proxy = TcpProxy::start(self.smtp.address.to_string()).await;
        self.environment.insert("SMTP_URL", format!("smtp://{}", proxy.address));
        proxy
    }

    pub fn build_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(self.binary_path);
        command.args(arguments).envs(&self.environment).env_remove("RUST_LOG").kill_on_drop(true);
        command
    }

    pub async fn run_command(&self, arguments: &[&str]) -> Output {
        self.build_command(arguments).output().await.unwrap()
    }

    pub fn spawn_server(&self) -> ServerProcess {
        let address = TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap();
        let log_file = NamedTempFile::new().unwrap();
        let child = self
            .build_command(&["serve"])
            .env("LISTEN_ADDRESS", address.to_string())
            .stdout(log_file.reopen().unwrap())
            .spawn()
            .unwrap();
        let client = ApiClient::new(format!("http://{address}"));
        ServerProcess { client, port: address.port(), child, log_file }
    }

    pub async fn start_server(&self) -> ServerProcess {
        let server = self.spawn_server();
        wait_until("the server is healthy", async || server.is_healthy().await).await;
        server
    }
}

impl ServerProcess {
    pub async fn is_healthy(&self) -> bool {
        let response = self.client.build_request(Method::GET, "/health").send().await;
        response.is_ok_and(|response| response.status() == 200)
    }

    /// A client that is signed in as the population's user `index`.
    pub fn build_user_client(&self, index: usize) -> ApiClient {
        self.client.with_token(&get_session_token(index))
    }

    pub fn get_process_id(&self) -> u32 {
        self.child.id().expect("the server has exited")
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }

    pub async fn send_sigkill(&mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        Command::new("kill").arg(self.get_process_id().to_string()).status().await.unwrap();
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        self.child.wait().await.unwrap()
    }
}
