use crate::support::*;

#[tokio::test]
async fn patch_keeps_absent_fields() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let patch = json!({ "phone": "+61 491 570 006" });
    let expected_profile = merge_json(user.get_profile().await, patch.clone());

    assert_eq!(user.patch("/v1/profile", patch).await.expect_status(200), expected_profile);
}

#[rstest]
#[case("display_name", "")]
#[case("phone", "ask my mum")]
#[case("contact_note", &"x".repeat(501))]
#[tokio::test]
async fn patch_rejects_invalid_field(#[case] field: &str, #[case] value: &str) {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;

    user.patch("/v1/profile", json!({ field: value })).await.expect_field_error(field);
}

#[tokio::test]
async fn display_name_reaches_messages_as_one_line() {
    let TripFixture { app, owner, contact, .. } = &TripFixture::create("active").await;

    owner
        .patch("/v1/profile", json!({ "display_name": "<i>Sam</i>\r\nT" }))
        .await
        .expect_status(200);
    app.advance_time(TimeDelta::minutes(91)).await;

    assert_eq!(app.list_email_subjects(contact), ["<i>Sam</i> T is overdue"]);
}

#[tokio::test]
async fn registering_push_token_moves_it_from_other_profile() {
    let app = TestApp::spawn().await;
    let (sam, alex) = tokio::join!(app.sign_up("Sam"), app.sign_up("Alex"));
    sam.register_push_token("shared-phone", "ios").await;

    alex.register_push_token("shared-phone", "ios").await;

    assert_eq!(sam.get_profile().await["has_push_token"], false);
}

#[tokio::test]
async fn sign_out_clears_push_token_of_its_session() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;

    user.post_empty("/v1/auth/sign-out").await.expect_status(204);

    assert_eq!(app.database.count_rows("push_tokens").await, 0);
}

#[tokio::test]
async fn old_phone_cannot_clear_push_token_of_new_phone() {
    let app = TestApp::spawn().await;
    let old_phone = app.sign_up("Sam").await;
    let new_phone = app.sign_in(&old_phone).await;
    new_phone.register_push_token("new-phone", "android").await;

    old_phone.delete("/v1/profile/push-token").await.expect_status(204);
    old_phone.post_empty("/v1/auth/sign-out").await.expect_status(204);

    assert_eq!(new_phone.get_profile().await["has_push_token"], true);
}

#[tokio::test]
async fn export_holds_data_of_every_kind() {
    let trip = TripFixture::create("active").await;
    let walk_path = trip.app.create_walk().await;
    trip.upload_pings(&[trip.build_ping(json!({}))]).await;
    trip.owner.post("/v1/tracks", build_track(json!({}))).await.expect_status(200);
    trip.owner.put(&format!("{walk_path}/rating"), json!({ "stars": 4 })).await.expect_status(200);

    let export = trip.owner.get("/v1/profile/export").await.expect_status(200);

    assert_eq!(export["profile"]["email"], "sam@example.com");
    assert_eq!(export["contact_links"][0]["display_name"], "Alex");
    assert_eq!(export["trips"][0]["pings"][0]["lat"], POINT_B.0);
    assert_eq!(export["tracks"][0]["points"][0]["lat"], POINT_A.0);
    assert_eq!(export["ratings"][0]["stars"], 4);
}
