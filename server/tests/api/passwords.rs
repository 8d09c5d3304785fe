use crate::support::*;

#[rstest]
#[case("email", json!("sam"))]
#[case("email", json!("sam@example.com\r\nBcc: jo@example.com"))]
#[case("password", json!("x".repeat(7)))]
#[case("password", json!("x".repeat(129)))]
#[case("display_name", json!("x".repeat(61)))]
#[tokio::test]
async fn sign_up_rejects_invalid_field(#[case] field: &str, #[case] value: Value) {
    let app = TestApp::spawn().await;

    app.post_sign_up(json!({ field: value })).await.expect_field_error(field);
}

#[tokio::test]
async fn sign_up_rejects_registered_email_in_any_case() {
    let app = TestApp::spawn().await;
    app.sign_up("Sam").await;

    app.post_sign_up(json!({ "email": "SAM@example.com" })).await.expect_field_error("email");
}

#[tokio::test]
async fn sign_up_succeeds_while_smtp_is_down() {
    let app = TestApp::spawn().await;
    app.mailer.set_down(true);

    app.post_sign_up(json!({})).await.expect_status(200);
}

#[tokio::test]
async fn sign_in_trims_email_and_ignores_its_case() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;

    let response = app.post_sign_in(" Sam@Example.com ", PASSWORD).await;

    assert_eq!(app.parse_user(&response).id, user.id);
}

#[tokio::test]
async fn sign_in_error_is_same_for_unknown_email_and_wrong_password() {
    let app = TestApp::spawn().await;
    app.sign_up("Sam").await;

    let wrong_password = app.post_sign_in("sam@example.com", "incorrect").await;
    let unknown_email = app.post_sign_in("jo@example.com", "incorrect").await;

    assert_eq!(wrong_password.expect_status(401), unknown_email.expect_status(401));
}

#[tokio::test]
async fn password_and_token_are_stored_hashed() {
    let app = TestApp::spawn().await;

    let body = app.post_sign_up(json!({})).await.expect_status(200);

    let token = body["token"].as_str().unwrap();
    let hashed_sessions = format!("sessions WHERE token_hash = sha256('{token}')");
    assert_eq!(app.database.count_rows(&hashed_sessions).await, 1);
    assert_eq!(app.database.count_rows("users WHERE password_hash LIKE '$argon2id$%'").await, 1);
}

#[tokio::test]
async fn sign_out_revokes_only_its_session() {
    let app = TestApp::spawn().await;
    let first_session = app.sign_up("Sam").await;
    let second_session = app.sign_in(&first_session).await;

    first_session.post_empty("/v1/auth/sign-out").await.expect_status(204);

    first_session.get("/v1/profile").await.expect_status(401);
    second_session.get("/v1/profile").await.expect_status(200);
}

#[tokio::test]
async fn session_expires_a_year_after_last_use() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;

    for (idle_days, expected_status) in [(364, 200), (364, 200), (366, 401)] {
        app.clock.advance_by(TimeDelta::days(idle_days));
        user.get("/v1/profile").await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn new_password_replaces_old_one() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;

    user.put("/v1/auth/password", json!({ "password": "new password" })).await.expect_status(204);

    app.post_sign_in(&user.email, PASSWORD).await.expect_status(401);
    app.post_sign_in(&user.email, "new password").await.expect_status(200);
}

#[tokio::test]
async fn password_change_revokes_other_sessions() {
    let app = TestApp::spawn().await;
    let other_session = app.sign_up("Sam").await;
    let user = app.sign_in(&other_session).await;

    user.put("/v1/auth/password", json!({ "password": "new password" })).await.expect_status(204);

    other_session.get("/v1/profile").await.expect_status(401);
    user.get("/v1/profile").await.expect_status(200);
}
