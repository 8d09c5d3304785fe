use futures_util::future::join_all;

use crate::support::*;

#[tokio::test]
async fn accepted_link_is_listed_for_both_people() {
    let TripFixture { owner, contact, .. } = &TripFixture::create_unsaved().await;

    for (user, other_name) in [(owner, "Alex"), (contact, "Sam")] {
        let response = user.get("/v1/contact-links").await;
        assert_eq!(list_field(&response, "status"), ["accepted"]);
        assert_eq!(list_field(&response, "display_name"), [other_name]);
    }
}

#[tokio::test]
async fn repeated_request_sends_one_push() {
    let (app, sam, alex) = create_unlinked_users().await;

    sam.request_link(&alex).await.expect_status(200);
    sam.request_link(&alex).await.expect_status(200);
    app.run_pipeline().await;

    assert_eq!(app.list_push_kinds(&alex), ["contact_request"]);
}

#[tokio::test]
async fn invite_code_ignores_case_spaces_and_hyphens() {
    let (_app, sam, alex) = create_unlinked_users().await;
    let (start, end) = alex.invite_code.split_at(4);
    let invite_code = format!(" {start} - {end}\n").to_lowercase();

    let response = sam.post("/v1/contact-links", json!({ "invite_code": invite_code })).await;

    assert_eq!(response.expect_status(200)["profile_id"], json!(alex.id));
}

#[tokio::test]
async fn own_invite_code_returns_422() {
    let (_app, sam, _) = create_unlinked_users().await;

    sam.request_link(&sam).await.expect_field_error("invite_code");
}

#[tokio::test]
async fn regenerating_invite_code_invalidates_previous_one() {
    let (_app, sam, alex) = create_unlinked_users().await;

    alex.post_empty("/v1/profile/invite-code").await.expect_status(200);

    sam.request_link(&alex).await.expect_field_error("invite_code");
}

#[tokio::test]
async fn crossed_requests_merge_into_accepted_link() {
    let (_app, sam, alex) = create_unlinked_users().await;

    tokio::join!(sam.request_link(&alex), alex.request_link(&sam));

    assert_eq!(list_field(&sam.get("/v1/contact-links").await, "status"), ["accepted"]);
}

#[tokio::test]
async fn requester_cannot_accept_own_request() {
    let (_app, sam, alex) = create_unlinked_users().await;
    let link_id = get_id(&sam.request_link(&alex).await.expect_status(200));

    sam.post_empty(&format!("/v1/contact-links/{link_id}/accept")).await.expect_status(404);
}

#[tokio::test]
async fn declined_request_can_be_sent_again() {
    let (_app, sam, alex) = create_unlinked_users().await;
    let link_id = get_id(&sam.request_link(&alex).await.expect_status(200));
    let declined = alex.post_empty(&format!("/v1/contact-links/{link_id}/decline")).await;
    assert_eq!(declined.expect_status(200)["status"], "declined");

    assert_eq!(sam.request_link(&alex).await.expect_status(200)["status"], "pending");
}

#[tokio::test]
async fn request_needs_display_name() {
    let (app, _, alex) = create_unlinked_users().await;
    let response = app.post_sign_up(json!({ "email": "jo@example.com", "display_name": "" })).await;

    app.parse_user(&response).request_link(&alex).await.expect_field_error("display_name");
}

#[tokio::test]
async fn limit_of_20_contacts_holds_under_concurrent_accepts() {
    let (app, sam, _) = create_unlinked_users().await;
    let mut accepts = Vec::new();
    for index in 0..22 {
        let invitee = app.sign_up(&format!("User{index}")).await;
        let link_id = get_id(&sam.request_link(&invitee).await.expect_status(200));
        let path = format!("/v1/contact-links/{link_id}/accept");
        accepts.push(async move { invitee.post_empty(&path).await });
    }

    join_all(accepts).await;

    assert_eq!(app.database.count_rows("contact_links WHERE status = 'accepted'").await, 20);
}

#[tokio::test]
async fn readiness_is_hidden_until_link_is_accepted() {
    let (_app, sam, alex) = create_unlinked_users().await;

    assert_eq!(sam.request_link(&alex).await.expect_status(200)["has_push_token"], false);

    sam.link_with(&alex).await;
    assert_eq!(list_field(&sam.get("/v1/contact-links").await, "has_push_token"), [true]);
}

#[tokio::test]
async fn contact_who_removes_link_is_still_alerted_for_open_trip() {
    let trip = TripFixture::create("active").await;

    trip.contact.delete(&trip.link_path).await.expect_status(204);
    trip.app.advance_time(TimeDelta::minutes(91)).await;

    assert_eq!(trip.app.list_push_kinds(&trip.contact), ["alert"]);
    trip.contact.get(&trip.alert_path).await.expect_status(200);
}

#[tokio::test]
async fn contact_removed_by_owner_is_not_alerted() {
    let (trip, _) = TripFixture::create_with_second_contact("active").await;

    trip.owner.delete(&trip.link_path).await.expect_status(204);
    trip.app.advance_time(TimeDelta::minutes(91)).await;

    assert!(trip.app.list_pushes(&trip.contact).is_empty());
}

#[tokio::test]
async fn removed_contact_loses_access_to_resolved_trip() {
    let trip = TripFixture::create("resolved").await;

    trip.owner.delete(&trip.link_path).await.expect_status(204);

    trip.contact.get(&trip.alert_path).await.expect_status(404);
}

#[tokio::test]
async fn owner_cannot_remove_last_contact_of_open_trip() {
    let trip = TripFixture::create("active").await;

    let response = trip.owner.delete(&trip.link_path).await;

    assert_eq!(response.expect_status(409)["code"], "last_trip_contact");
    assert_eq!(trip.app.database.count_rows("contact_links").await, 1);
}

#[tokio::test]
async fn owner_cannot_remove_any_contact_of_alerted_trip() {
    let (trip, _) = TripFixture::create_with_second_contact("alerted").await;

    assert_eq!(
        trip.owner.delete(&trip.link_path).await.expect_status(409)["code"],
        "contact_alerted"
    );
}

#[tokio::test]
async fn test_alert_is_marked_and_uses_both_channels() {
    let TripFixture { app, owner, contact, link_path, .. } = &TripFixture::create_unsaved().await;

    let link = owner.post_empty(&format!("{link_path}/test-alert")).await.expect_status(200);
    app.run_pipeline().await;

    let data = &app.list_pushes(contact)[0].notification["data"]["body"];
    assert_eq!(*data, json!({ "kind": "test_alert", "link_id": link["id"] }));
    assert_eq!(app.list_email_subjects(contact), ["Test alert from Sam"]);
}

#[tokio::test]
async fn only_recipient_can_confirm_test_alert() {
    let TripFixture { app, owner, contact, link_path, .. } = &TripFixture::create_unsaved().await;
    owner.post_empty(&format!("{link_path}/test-alert")).await.expect_status(200);

    for (user, expected_time) in [(owner, Value::Null), (contact, json!(app.clock.now()))] {
        user.post_empty(&format!("{link_path}/test-alert/confirm")).await.expect_status(200);

        let response = owner.get("/v1/contact-links").await;
        assert_eq!(list_field(&response, "test_confirmed_at"), [expected_time]);
    }
}

async fn create_unlinked_users() -> (TestApp, User, User) {
    let app = TestApp::spawn().await;
    let (sam, alex) = tokio::join!(app.sign_up("Sam"), app.sign_up("Alex"));
    (app, sam, alex)
}
