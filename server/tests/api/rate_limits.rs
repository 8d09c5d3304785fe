use futures_util::future::join_all;

use crate::support::*;

#[rstest]
#[tokio::test]
async fn auth_route_returns_429_with_retry_after(
    #[values("sign-up", "sign-in", "magic-links", "magic-links/redeem")] route: &str,
) {
    let app = TestApp::spawn_with_auth_limit(1).await;
    let path = format!("/v1/auth/{route}");
    let body = json!({ "email": "sam@example.com", "password": PASSWORD, "code": "unknown" });
    app.anonymous.post(&path, body.clone()).await;

    let response = app.anonymous.post(&path, body).await;

    assert_eq!(response.expect_status(429)["code"], "rate_limited");
    let retry_after: u32 = response.headers["retry-after"].to_str().unwrap().parse().unwrap();
    assert!((1..=60).contains(&retry_after));
}

#[rstest]
#[case("/v1/auth/sign-in", 10)]
#[case("/v1/auth/magic-links", 5)]
#[case("/v1/contact-links", 30)]
#[tokio::test]
async fn repeated_attempts_are_limited(#[case] path: &str, #[case] allowed_count: usize) {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let body = json!({ "email": "jo@example.com", "password": "wrong", "invite_code": "22222222" });

    let responses = join_all((0..=allowed_count).map(|_| user.post(path, body.clone()))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 429).count(), 1);
}

#[tokio::test]
async fn fourth_test_alert_returns_429() {
    let TripFixture { owner, link_path, .. } = &TripFixture::create_unsaved().await;

    for expected_status in [200, 200, 200, 429] {
        owner.post_empty(&format!("{link_path}/test-alert")).await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn check_in_succeeds_after_client_address_is_limited() {
    let trip = TripFixture::create("active").await;
    let attempts = join_all((0..150).map(|_| trip.app.post_sign_in("invalid", "wrong"))).await;
    assert!(attempts.iter().any(|response| response.status == 429));

    trip.send_command("check-in").await.expect_status(200);
}
