use std::{net::SocketAddr, ops::Deref, sync::Arc};

use backby_server::{
    catalogue::{
        ExportFormat, export_walks,
        import::{CatalogueFile, ImportReport, import_walks},
    },
    http::build_router,
    jobs::sweep::sweep_deadlines,
    notifications::{
        Channel, gateway::GatewayPushSender, mailer::Email, worker::send_pending_notifications,
    },
    photos::store::PhotoStore,
    state::{App, AppOptions, AppState},
};
use tempfile::TempDir;
use test_support::{
    api_client::ApiClient,
    database::TestDatabase,
    fakes::{FakeClock, FakeMailer},
    mock_gateway::{DeliveredPush, MockGateway},
};
use url::Url;

use super::*;

pub const PASSWORD: &str = "correct horse";

/// The application with a frozen clock and no background tasks: tests call `run_pipeline`.
pub struct TestApp {
    pub state: AppState,
    pub anonymous: ApiClient,
    pub clock: Arc<FakeClock>,
    pub gateway: MockGateway,
    pub mailer: Arc<FakeMailer>,
    pub photo_directory: TempDir,
    pub database: TestDatabase,
}

pub struct User {
    pub id: Uuid,
    pub email: String,
    pub invite_code: String,
    client: ApiClient,
}

impl Deref for User {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl User {
    pub async fn register_push_token(&self, token: &str, platform: &str) {
        let body = json!({ "token": token, "platform": platform });
        self.put("/v1/profile/push-token", body).await.expect_status(204);
    }

    pub async fn get_profile(&self) -> Value {
        self.get("/v1/profile").await.expect_status(200)
    }

    pub async fn request_link(&self, other: &User) -> ApiResponse {
        self.post("/v1/contact-links", json!({ "invite_code": other.invite_code })).await
    }

    /// Returns the path of the accepted link.
    pub async fn link_with(&self, other: &User) -> String {
        let link = self.request_link(other).await.expect_status(200);
        let path = format!("/v1/contact-links/{}", get_id(&link));
        other.post_empty(&format!("{path}/accept")).await.expect_status(200);
        path
    }

    pub async fn delete_data(&self) -> ApiResponse {
        self.post("/v1/deletion-requests", json!({ "confirmation": "DELETE" })).await
    }
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with_auth_limit(120).await
    }

    pub async fn spawn_with_auth_limit(auth_requests_per_minute: u32) -> Self {
        let database = TestDatabase::create().await;
        let clock = Arc::new(FakeClock::freeze_at("2027-01-08T00:00:00Z".parse().unwrap()));
        let gateway = MockGateway::start();
        let push_sender = GatewayPushSender::new(
            gateway.url.clone(),
            Some("secret".into()),
            "au.backby.app".into(),
        );
        let mailer = Arc::new(FakeMailer::default());
        let photo_directory = TempDir::new().unwrap();
        let photo_url = Url::from_directory_path(&photo_directory).unwrap();
        let state = App::new(AppOptions {
            database: database.options.clone(),
            database_pool_size: 4,
            clock: clock.clone(),
            push_sender: Arc::new(push_sender.unwrap()),
            mailer: mailer.clone(),
            photo_store: PhotoStore::from_url(&photo_url).unwrap(),
            public_url: "https://backby.example".parse().unwrap(),
            trust_proxy: false,
            auth_requests_per_minute: auth_requests_per_minute.try_into().unwrap(),
        });

        let listener = tokio::net::TcpListener::bind("127.0.0.1:0").await.unwrap();
        let anonymous = ApiClient::new(format!("http://{}", listener.local_addr().unwrap()));
        let service =
            build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
        tokio::spawn(axum::serve(listener, service).into_future());
        Self { state, anonymous, clock, gateway, mailer, photo_directory, database }
    }

    pub async fn post_sign_up(&self, overrides: Value) -> ApiResponse {
        let body =
            json!({ "email": "sam@example.com", "password": PASSWORD, "display_name": "Sam" });
        self.anonymous.post("/v1/auth/sign-up", merge_json(body, overrides)).await
    }

    pub async fn post_sign_in(&self, email: &str, password: &str) -> ApiResponse {
        self.anonymous
            .post("/v1/auth/sign-in", json!({ "email": email, "password": password }))
            .await
    }

    /// Creates `<name>@example.com`, whose push token is their id.
    pub async fn sign_up(&self, name: &str) -> User {
        let email = format!("{name}@example.com").to_lowercase();
        let response = self.post_sign_up(json!({ "email": email, "display_name": name })).await;
        let user = self.parse_user(&response);
        user.register_push_token(&user.id.to_string(), "ios").await;
        wait_until("the verification email is sent", async || !self.list_emails(&email).is_empty())
            .await;
        user
    }

    /// Opens another session for `user`.
    pub async fn sign_in(&self, user: &User) -> User {
        self.parse_user(&self.post_sign_in(&user.email, PASSWORD).await)
    }

    #[track_caller]
    pub fn parse_user(&self, session_response: &ApiResponse) -> User {
        let body = session_response.expect_status(200);
        User {
            id: get_id(&body["profile"]),
            email: body["profile"]["email"].as_str().unwrap().to_owned(),
            invite_code: body["profile"]["invite_code"].as_str().unwrap().to_owned(),
            client: self.anonymous.with_token(body["token"].as_str().unwrap()),
        }
    }

    pub async fn run_sweep(&self) {
        sweep_deadlines(&self.state).await.unwrap();
    }

    pub async fn send_notifications(&self, channel: Channel) {
        while send_pending_notifications(&self.state, channel).await.unwrap().message_count > 0 {}
    }

    /// Sweeps, then sends every message that is available.
    pub async fn run_pipeline(&self) {
        self.run_sweep().await;
        for channel in Channel::ALL {
            self.send_notifications(channel).await;
        }
    }

    /// Advances the clock and runs the pipeline.
    pub async fn advance_time(&self, duration: TimeDelta) {
        self.clock.advance_by(duration);
        self.run_pipeline().await;
    }

    pub fn list_pushes(&self, user: &User) -> Vec<DeliveredPush> {
        let token = user.id.to_string();
        self.gateway.list_pushes().into_iter().filter(|push| push.get_token() == token).collect()
    }

    pub fn list_push_kinds(&self, user: &User) -> Vec<String> {
        self.list_pushes(user).iter().map(|push| push.get_data_field("kind").to_owned()).collect()
    }

    pub fn list_emails(&self, address: &str) -> Vec<Email> {
        self.mailer.list_emails().into_iter().filter(|email| email.to == address).collect()
    }

    /// Omits the verification email from sign-up.
    pub fn list_email_subjects(&self, user: &User) -> Vec<String> {
        self.list_emails(&user.email).into_iter().skip(1).map(|email| email.subject).collect()
    }

    pub fn count_photo_files(&self) -> usize {
        self.photo_directory.path().read_dir().unwrap().count()
    }

    pub async fn import_catalogue(
        &self,
        bytes: impl Into<Vec<u8>>,
    ) -> anyhow::Result<ImportReport> {
        let file = CatalogueFile { name: "walks".to_owned(), bytes: bytes.into() };
        import_walks(&mut self.database.pool.acquire().await.unwrap(), &[file], false).await
    }

    pub async fn export_catalogue(&self, format: ExportFormat) -> String {
        let mut output = Vec::new();
        let mut connection = self.database.pool.acquire().await.unwrap();
        export_walks(&mut connection, format, &mut output).await.unwrap();
        String::from_utf8(output).unwrap()
    }

    pub async fn find_walk_id(&self, source_id: &str) -> Uuid {
        let query = sqlx::query_scalar("SELECT id FROM walks WHERE source_id = $1");
        query.bind(source_id).fetch_one(&self.database.pool).await.unwrap()
    }

    /// Imports the walk `ridge`, which excludes dogs, and returns its path.
    pub async fn create_walk(&self) -> String {
        let csv =
            "source_id,name,region,lat,lng,excluded_tags\nridge,Ridge Track,Hunter,-33,151,dogs";
        self.import_catalogue(csv).await.unwrap();
        format!("/v1/walks/{}", self.find_walk_id("ridge").await)
    }
}
