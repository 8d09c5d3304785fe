//! Tests of the production binary.

use std::{fs, net::TcpListener, process::Output};

use chrono::Utc;
use futures_util::{StreamExt, future::join_all};
use reqwest::Method;
use tempfile::NamedTempFile;
use test_support::{
    api_client::{ApiClient, send_request},
    files::build_jpeg,
    population::{self, insert_population, schedule_trips},
    server_process::Deployment,
    smtp_server::UNKNOWN_RECIPIENT,
};

use crate::support::*;

const CATALOGUE: &str = "source_id,name,region,lat,lng\na,Walk,Hunter,-33,151";

#[rstest]
#[case("LISTEN_ADDRESS", "0.0.0.0:0")]
#[case("LISTEN_ADDRESS", "nonsense")]
#[case("PUBLIC_URL", "http://backby.example")]
#[case("PUSH_GATEWAY_URL", "http://gateway.example")]
#[case("SMTP_URL", "smtp://mail.example")]
#[case("SMTP_URL", "smtp://mail.example?tls=opportunistic")]
#[case("MAIL_FROM", "nobody")]
#[case("PHOTO_STORAGE_URL", "ftp://localhost/photos")]
#[case("METRICS_ADDRESS", "0.0.0.0:0")]
#[case("DATABASE_URL", "nonsense")]
#[case("TLS_CERT_PATH", "certificate.pem")]
#[tokio::test]
async fn invalid_setting_stops_startup_with_its_name(
    #[case] variable: &'static str,
    #[case] value: &str,
) {
    let mut deployment = create_deployment().await;
    deployment.environment.insert(variable, value.to_owned());

    let output = deployment.run_command(&["serve"]).await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains(variable), "{output:?}");
}

#[rstest]
#[case("true", 202)]
#[case("false", 429)]
#[tokio::test]
async fn trust_proxy_decides_whether_forwarded_address_is_rate_limited(
    #[case] trust_proxy: &str,
    #[case] expected_status: u16,
) {
    let mut deployment = create_deployment().await;
    deployment.environment.insert("TRUST_PROXY", trust_proxy.to_owned());
    deployment.environment.insert("AUTH_REQUESTS_PER_MINUTE", "1".to_owned());
    let server = deployment.start_server().await;
    let send_with_header = |forwarded_for: &str| {
        let request = server.client.build_request(Method::POST, "/v1/auth/magic-links");
        let body = json!({ "email": "sam@example.com" });
        send_request(request.header("x-forwarded-for", forwarded_for).json(&body))
    };

    send_with_header("192.0.2.9, 192.0.2.1").await.expect_status(202);
    send_with_header("192.0.2.9, 192.0.2.2").await.expect_status(expected_status);
}

#[tokio::test]
async fn server_serves_https_with_its_own_certificate() {
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let cert_file = write_temporary_file(&identity.cert.pem());
    let key_file = write_temporary_file(&identity.signing_key.serialize_pem());
    let mut deployment = create_deployment().await;
    deployment.environment.insert("TLS_CERT_PATH", cert_file.path().display().to_string());
    deployment.environment.insert("TLS_KEY_PATH", key_file.path().display().to_string());
    let root = reqwest::Certificate::from_der(identity.cert.der()).unwrap();
    let client = reqwest::Client::builder().tls_certs_only([root]).no_proxy().build().unwrap();

    let server = deployment.spawn_server();

    let url = format!("https://127.0.0.1:{}/health", server.port);
    wait_until("HTTPS answers 200", async || {
        client.get(&url).send().await.is_ok_and(|response| response.status() == 200)
    })
    .await;
    assert!(!server.is_healthy().await, "plain HTTP must not be served");
}

#[tokio::test]
async fn database_outage_across_deadline_alerts_once_without_restart() {
    let mut deployment = create_deployment().await;
    let proxy = deployment.proxy_database().await;
    let server = deployment.start_server().await;

    proxy.set_down(true);
    insert_overdue_trip(&deployment).await;
    server.client.get("/health").await.expect_status(503);
    proxy.set_down(false);

    wait_until_delivered(&deployment).await;
    assert_eq!(deployment.gateway.count_requests(), 3);
    assert_eq!(deployment.smtp.list_emails().len(), 2);
    assert!(server.is_healthy().await);
}

#[tokio::test]
async fn health_fails_when_background_tasks_have_not_run() {
    let app = TestApp::spawn().await;

    let body = app.anonymous.get("/health").await.expect_status(503);

    assert_eq!(body["message"], "failed checks: sweep, push worker, email worker");
}

#[tokio::test]
async fn gateway_outage_fails_only_delivery_health() {
    let deployment = create_deployment().await;
    deployment.gateway.set_mode(GatewayMode::Down);

    let server = deployment.start_server().await;

    let body = server.client.get("/health/delivery").await.expect_status(503);
    assert_eq!(body["message"], "failed checks: push gateway");
}

#[tokio::test]
async fn sigterm_records_in_flight_sends_before_exit() {
    let deployment = create_deployment().await;
    deployment.gateway.set_mode(GatewayMode::Hanging);
    let mut server = deployment.start_server().await;
    insert_overdue_trip(&deployment).await;
    wait_until("pushes are in flight", async || deployment.gateway.count_requests() == 3).await;

    server.send_sigterm().await;
    wait_until("shutdown begins", async || server.read_log().contains("shutting down")).await;
    deployment.gateway.set_mode(GatewayMode::Healthy);

    assert!(server.wait_for_exit().await.success());
    let sent_pushes = "outbox WHERE channel = 'push' AND status = 'sent'";
    assert_eq!(deployment.database.count_rows(sent_pushes).await, 3);
}

#[tokio::test]
async fn metrics_are_served_only_on_their_own_address() {
    let address = TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap();
    let mut deployment = create_deployment().await;
    deployment.environment.insert("METRICS_ADDRESS", address.to_string());
    insert_overdue_trip(&deployment).await;
    let server = deployment.start_server().await;
    wait_until_delivered(&deployment).await;

    let metrics = ApiClient::new(format!("http://{address}")).get("/metrics").await.get_text();

    for expected_line in [
        r#"backby_sends_total{channel="push",result="sent"} 3"#,
        r#"backby_outbox_depth{channel="email"} 0"#,
        r#"backby_outbox_oldest_age_seconds{channel="push"} 0"#,
        "backby_deadline_lag_seconds_count 1",
    ] {
        assert!(metrics.contains(expected_line), "{expected_line} is not in {metrics}");
    }
    server.client.get("/metrics").await.expect_status(404);
}

#[tokio::test]
async fn event_reaches_socket_on_other_replica() {
    let deployment = create_deployment().await;
    insert_population(&deployment.database, 1).await;
    let (first, second) = tokio::join!(deployment.start_server(), deployment.start_server());
    wait_until("both relays listen", async || deployment.database.count_listeners().await == 2)
        .await;
    let mut socket = first.build_user_client(0).open_event_socket().await;

    let path = format!("/v1/trips/{}/check-in", population::get_id(0));
    second.build_user_client(0).post_empty(&path).await.expect_status(200);

    let message = socket.next().await.unwrap().unwrap();
    assert_eq!(message.to_text().unwrap(), r#"{"type":"changed","resource":"trips"}"#);
}

#[tokio::test]
async fn default_rate_limit_lets_30_people_sign_up_from_one_address() {
    let deployment = create_deployment().await;
    let server = deployment.start_server().await;

    let sign_ups = (0..30).map(|index| {
        let body = json!({ "email": format!("member{index}@example.com"), "password": PASSWORD });
        server.client.post("/v1/auth/sign-up", body)
    });

    assert!(join_all(sign_ups).await.iter().all(|response| response.status == 200));
}

#[tokio::test]
async fn logs_hold_request_ids_but_no_personal_data() {
    let deployment = create_deployment().await;
    deployment.gateway.set_mode(GatewayMode::Rejecting("BadDeviceToken"));
    insert_overdue_trip(&deployment).await;
    let server = deployment.start_server().await;
    let owner = server.build_user_client(0);

    let credentials = json!({ "email": UNKNOWN_RECIPIENT, "password": PASSWORD });
    for route in ["sign-up", "sign-up", "sign-in", "magic-links"] {
        server.client.post(&format!("/v1/auth/{route}"), credentials.clone()).await;
    }
    server.client.get("/open/magic-link?code=secret-code").await;
    owner.get("/v1/walks?q=secret-query&lat=-33.5&lng=151.3").await;
    let response = owner.get("/v1/trips").await;
    wait_until("a push has failed", async || server.read_log().contains("BadDeviceToken")).await;

    let log = server.read_log();
    assert!(log.contains(response.headers["x-request-id"].to_str().unwrap()));
    for detail in
        ["@example", PASSWORD, "secret-", "session-", "push-", "-33.5", "151.3", "ridge", "User "]
    {
        assert!(!log.contains(detail), "{detail} is in {log}");
    }
}

#[tokio::test]
async fn dry_run_import_reports_counts_and_stores_nothing() {
    let deployment = create_deployment().await;

    let output = import_catalogue(&deployment, &["--dry-run"]).await;

    assert!(output.stdout.starts_with(b"1 added, 0 changed, 0 unchanged"), "{output:?}");
    assert_eq!(deployment.database.count_rows("walks").await, 0);
}

#[tokio::test]
async fn retired_walk_stays_retired_after_import_until_restored() {
    let deployment = create_deployment().await;
    import_catalogue(&deployment, &[]).await;

    deployment.run_command(&["walks", "retire", "a"]).await;
    import_catalogue(&deployment, &[]).await;
    assert_eq!(deployment.database.count_rows("walks WHERE is_retired").await, 1);

    deployment.run_command(&["walks", "restore", "a"]).await;
    assert_eq!(deployment.database.count_rows("walks WHERE is_retired").await, 0);
}

#[tokio::test]
async fn photos_remove_deletes_row_and_files() {
    let deployment = create_deployment().await;
    insert_population(&deployment.database, 1).await;
    import_catalogue(&deployment, &[]).await;
    let server = deployment.start_server().await;
    let user = server.build_user_client(0);
    let walk_id = get_id(&user.get("/v1/walks").await.expect_status(200)["items"][0]);
    let upload =
        user.upload_file(&format!("/v1/walks/{walk_id}/photos"), "photo", build_jpeg(8, 8)).await;
    let photo_id = get_id(&upload.expect_status(200)).to_string();

    deployment.run_command(&["photos", "remove", &photo_id]).await;

    assert_eq!(deployment.database.count_rows("walk_photos").await, 0);
    assert_eq!(deployment.photo_directory.path().read_dir().unwrap().count(), 0);
}

async fn create_deployment() -> Deployment {
    Deployment::create(env!("CARGO_BIN_EXE_backby-server")).await
}

/// The trip yields an overdue push, and a push and an email for each of its two contacts.
async fn insert_overdue_trip(deployment: &Deployment) {
    insert_population(&deployment.database, 1).await;
    let due_at = Utc::now() - TimeDelta::minutes(20);
    schedule_trips(&deployment.database, 0..1, due_at, TimeDelta::zero()).await;
}

async fn wait_until_delivered(deployment: &Deployment) {
    let count_sent = || deployment.database.count_rows("outbox WHERE status = 'sent'");
    wait_until("five messages are sent", async || count_sent().await == 5).await;
}

async fn import_catalogue(deployment: &Deployment, flags: &[&str]) -> Output {
    let file = write_temporary_file(CATALOGUE);
    let path = file.path().to_str().unwrap();
    deployment.run_command(&[&["walks", "import", path], flags].concat()).await
}

fn write_temporary_file(content: &str) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, content).unwrap();
    file
}
