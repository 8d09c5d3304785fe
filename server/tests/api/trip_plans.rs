use reqwest::Method;
use test_support::api_client::send_request;

use crate::support::*;

#[rstest]
#[case("title", json!("  "))]
#[case("title", json!("x".repeat(121)))]
#[case("description", json!("x".repeat(2001)))]
#[case("gear_notes", json!("a\u{0}b"))]
#[case("activity", json!("flying"))]
#[case("start_lat", json!(91))]
#[case("start_lng", json!(null))]
#[case("party_size", json!(0))]
#[case("grace_min", json!(121))]
#[case("due_at", json!("2027-01-08T00:14:59Z"))]
#[case("due_at", json!("2027-01-22T00:00:01Z"))]
#[case("due_at", json!("tomorrow"))]
#[case("walk_id", json!(Uuid::nil()))]
#[case("contact_ids", json!([Uuid::nil()]))]
#[tokio::test]
async fn invalid_field_returns_422_and_saves_nothing(#[case] field: &str, #[case] value: Value) {
    let trip = TripFixture::create_unsaved().await;

    trip.save_plan(json!({ field: value })).await.expect_field_error(field);

    assert_eq!(trip.app.database.count_rows("trips").await, 0);
}

#[rstest]
#[tokio::test]
async fn due_time_bounds_are_inclusive(
    #[values("2027-01-08T00:15:00Z", "2027-01-22T00:00:00Z")] due_at: &str,
) {
    let trip = TripFixture::create_unsaved().await;

    assert_eq!(
        trip.save_plan(json!({ "due_at": due_at })).await.expect_status(200)["due_at"],
        due_at
    );
}

#[tokio::test]
async fn plan_without_contacts_asks_for_one() {
    let trip = TripFixture::create_unsaved().await;

    let response = trip.save_plan(json!({ "contact_ids": [] })).await;

    assert_eq!(response.expect_field_error("contact_ids"), "Add at least one contact");
}

#[tokio::test]
async fn pending_contact_cannot_be_chosen() {
    let trip = TripFixture::create_unsaved().await;
    let invitee = trip.app.sign_up("Jo").await;
    trip.owner.request_link(&invitee).await.expect_status(200);

    trip.save_plan(json!({ "contact_ids": [invitee.id] })).await.expect_field_error("contact_ids");
}

#[tokio::test]
async fn missing_field_is_named() {
    let trip = TripFixture::create_unsaved().await;

    trip.owner.post("/v1/trips", json!({ "activity": "date" })).await.expect_field_error("title");
}

#[tokio::test]
async fn malformed_json_returns_error_json() {
    let trip = TripFixture::create_unsaved().await;
    let request = trip.owner.build_request(Method::POST, "/v1/trips");

    let response = send_request(request.header("content-type", "application/json").body("{")).await;

    assert_eq!(response.expect_status(400)["code"], "malformed_request");
}

#[tokio::test]
async fn grace_defaults_to_30_minutes() {
    let trip = TripFixture::create("planned").await;

    assert_eq!(trip.get_trip().await["grace_min"], 30);
}

#[rstest]
#[case("planned", "Renamed")]
#[case("overdue", "Bouddi loop")]
#[case("returned", "Bouddi loop")]
#[tokio::test]
async fn repeated_save_replaces_only_a_planned_trip(
    #[case] status: &str,
    #[case] expected_title: &str,
) {
    let trip = TripFixture::create(status).await;

    let body = trip.save_plan(json!({ "title": "Renamed" })).await.expect_status(200);

    assert_eq!((&body["title"], &body["status"]), (&json!(expected_title), &json!(status)));
}

#[tokio::test]
async fn save_cannot_overwrite_trip_of_another_user() {
    let trip = TripFixture::create("planned").await;
    let plan = trip.build_plan(json!({ "title": "Other", "contact_ids": [trip.owner.id] }));

    trip.contact.post("/v1/trips", plan).await.expect_status(404);

    assert_eq!(trip.get_trip().await["title"], "Bouddi loop");
}

#[rstest]
#[case("planned", "title", json!("Renamed"))]
#[case("active", "description", json!("Going the other way"))]
#[case("overdue", "share_location", json!(false))]
#[case("alerted", "gear_notes", json!("Blue tent"))]
#[tokio::test]
async fn patch_changes_editable_field(
    #[case] status: &str,
    #[case] field: &str,
    #[case] value: Value,
) {
    let trip = TripFixture::create(status).await;
    let expected_trip = merge_json(trip.get_trip().await, json!({ field: value }));

    let response = trip.owner.patch(&trip.path, json!({ field: value })).await;

    assert_eq!(response.expect_status(200), expected_trip);
}

#[rstest]
#[case("active", json!({ "grace_min": 120 }))]
#[case("active", json!({ "due_at": "2027-01-09T00:00:00Z" }))]
#[case("alerted", json!({ "contact_ids": [] }))]
#[case("returned", json!({ "description": "Late edit" }))]
#[tokio::test]
async fn patch_of_fixed_field_returns_409(#[case] status: &str, #[case] patch: Value) {
    let trip = TripFixture::create(status).await;

    trip.owner.patch(&trip.path, patch).await.expect_status(409);
}

#[tokio::test]
async fn alert_goes_to_contacts_chosen_after_start() {
    let trip = TripFixture::create("active").await;
    let replacement = trip.link_new_user("Jo").await;

    trip.owner
        .patch(&trip.path, json!({ "contact_ids": [replacement.id] }))
        .await
        .expect_status(200);
    trip.app.advance_time(TimeDelta::minutes(91)).await;

    assert_eq!(trip.app.list_push_kinds(&replacement), ["alert"]);
    assert!(trip.app.list_pushes(&trip.contact).is_empty());
}

#[tokio::test]
async fn list_filters_by_scope() {
    let trip = TripFixture::create("returned").await;
    trip.save_plan(json!({ "id": Uuid::new_v4() })).await.expect_status(200);

    assert_eq!(list_field(&trip.owner.get("/v1/trips").await, "status"), ["planned", "returned"]);
    assert_eq!(list_field(&trip.owner.get("/v1/trips?scope=current").await, "status"), ["planned"]);
    assert_eq!(list_field(&trip.owner.get("/v1/trips?scope=ended").await, "status"), ["returned"]);
}

#[tokio::test]
async fn list_puts_open_trip_before_earlier_plans() {
    let trip = TripFixture::create("active").await;
    let due_at = trip.due_at - TimeDelta::minutes(10);
    trip.save_plan(json!({ "id": Uuid::new_v4(), "due_at": due_at })).await.expect_status(200);

    assert_eq!(list_field(&trip.owner.get("/v1/trips?limit=1").await, "status"), ["active"]);
}
