use test_support::api_client::ApiClient;

use crate::support::*;

const EMAIL: &str = "sam@example.com";

#[tokio::test]
async fn link_signs_up_new_address_as_verified() {
    let app = TestApp::spawn().await;
    let code = request_code(&app).await;

    let user = app.parse_user(&redeem_code(&app.anonymous, &code).await);

    assert_eq!(user.get_profile().await["email_verified"], true);
}

#[tokio::test]
async fn response_is_same_for_registered_and_unknown_address() {
    let app = TestApp::spawn().await;
    app.sign_up("Sam").await;

    for email in [EMAIL, "jo@example.com"] {
        let response = app.anonymous.post("/v1/auth/magic-links", json!({ "email": email })).await;

        assert_eq!((response.status, response.get_text().as_str()), (202, ""));
    }
}

#[tokio::test]
async fn request_returns_503_while_smtp_is_down() {
    let app = TestApp::spawn().await;
    app.mailer.set_down(true);

    app.anonymous.post("/v1/auth/magic-links", json!({ "email": EMAIL })).await.expect_status(503);
}

#[tokio::test]
async fn code_works_once_under_concurrent_redemption() {
    let app = TestApp::spawn().await;
    let code = request_code(&app).await;

    let (first, second) =
        tokio::join!(redeem_code(&app.anonymous, &code), redeem_code(&app.anonymous, &code));

    assert!(matches!((first.status, second.status), (200, 422) | (422, 200)));
}

#[tokio::test]
async fn code_expires_after_15_minutes() {
    let app = TestApp::spawn().await;
    let code = request_code(&app).await;

    app.clock.advance_by(TimeDelta::minutes(15));

    redeem_code(&app.anonymous, &code).await.expect_field_error("code");
}

#[tokio::test]
async fn opening_link_page_does_not_use_code() {
    let app = TestApp::spawn().await;
    let code = request_code(&app).await;

    let page = app.anonymous.get(&format!("/open/magic-link?code={code}")).await.get_text();

    assert!(page.contains(&format!("backby://magic-link?code={code}")));
    redeem_code(&app.anonymous, &code).await.expect_status(200);
}

#[tokio::test]
async fn link_page_encodes_markup_in_code() {
    let app = TestApp::spawn().await;

    let page = app.anonymous.get("/open/magic-link?code=%22%3E%3Cb%3E").await.get_text();

    assert!(page.contains(r#"href="backby://magic-link?code=%22%3E%3Cb%3E""#));
}

#[tokio::test]
async fn verification_from_other_client_revokes_earlier_access() {
    let app = TestApp::spawn().await;
    let registrant = app.sign_up("Sam").await;
    let code = request_code(&app).await;

    let address_owner = app.parse_user(&redeem_code(&app.anonymous, &code).await);

    registrant.get("/v1/profile").await.expect_status(401);
    app.post_sign_in(EMAIL, PASSWORD).await.expect_status(401);
    assert_eq!(address_owner.get_profile().await["has_push_token"], false);
}

#[tokio::test]
async fn link_for_verified_account_keeps_earlier_access() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    redeem_code(&user, &read_latest_code(&app, EMAIL)).await.expect_status(200);

    redeem_code(&app.anonymous, &request_code(&app).await).await.expect_status(200);

    assert_eq!(user.get_profile().await["has_password"], true);
}

#[tokio::test]
async fn verification_link_needs_session_of_its_account() {
    let app = TestApp::spawn().await;
    let (user, unrelated_user) = tokio::join!(app.sign_up("Sam"), app.sign_up("Jo"));
    let code = read_latest_code(&app, EMAIL);

    redeem_code(&app.anonymous, &code).await.expect_status(403);
    redeem_code(&unrelated_user, &code).await.expect_status(403);

    assert_eq!(
        redeem_code(&user, &code).await.expect_status(200)["profile"]["email_verified"],
        true
    );
}

#[tokio::test]
async fn corrected_email_replaces_verification_link() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;

    user.put("/v1/profile/email", json!({ "email": "new@example.com" })).await.expect_status(200);

    redeem_code(&user, &read_latest_code(&app, EMAIL)).await.expect_field_error("code");
    redeem_code(&user, &read_latest_code(&app, "new@example.com")).await.expect_status(200);
}

#[tokio::test]
async fn verified_email_cannot_be_changed() {
    let app = TestApp::spawn().await;
    let user = app.parse_user(&redeem_code(&app.anonymous, &request_code(&app).await).await);

    user.put("/v1/profile/email", json!({ "email": "new@example.com" })).await.expect_status(409);
}

async fn request_code(app: &TestApp) -> String {
    app.anonymous.post("/v1/auth/magic-links", json!({ "email": EMAIL })).await.expect_status(202);
    read_latest_code(app, EMAIL)
}

fn read_latest_code(app: &TestApp, email: &str) -> String {
    let text = app.list_emails(email).pop().unwrap().text;
    text.split_once("?code=").unwrap().1.lines().next().unwrap().to_owned()
}

async fn redeem_code(client: &ApiClient, code: &str) -> ApiResponse {
    client.post("/v1/auth/magic-links/redeem", json!({ "code": code })).await
}
