use crate::support::*;

/// The state table. `None` is a 409 that changes nothing.
#[rstest]
#[case("planned", "start", Some("active"))]
#[case("planned", "extend", None)]
#[case("planned", "check-in", Some("cancelled"))]
#[case("planned", "cancel", Some("cancelled"))]
#[case("active", "start", Some("active"))]
#[case("active", "extend", Some("active"))]
#[case("active", "check-in", Some("returned"))]
#[case("active", "cancel", Some("cancelled"))]
#[case("overdue", "start", Some("overdue"))]
#[case("overdue", "extend", Some("active"))]
#[case("overdue", "check-in", Some("returned"))]
#[case("overdue", "cancel", Some("cancelled"))]
#[case("alerted", "start", Some("alerted"))]
#[case("alerted", "extend", None)]
#[case("alerted", "check-in", Some("resolved"))]
#[case("alerted", "cancel", Some("resolved"))]
#[tokio::test]
async fn command_on_unended_trip_follows_state_table(
    #[case] status: &str,
    #[case] command: &str,
    #[case] expected_status: Option<&str>,
) {
    let trip = TripFixture::create(status).await;

    let response = send_any_command(&trip, command).await;

    response.expect_status(if expected_status.is_some() { 200 } else { 409 });
    assert_eq!(trip.get_trip().await["status"], expected_status.unwrap_or(status));
}

#[rstest]
#[case("start", 409)]
#[case("extend", 409)]
#[case("check-in", 200)]
#[case("cancel", 200)]
#[tokio::test]
async fn command_on_ended_trip_changes_nothing(
    #[values("returned", "resolved", "cancelled")] status: &str,
    #[case] command: &str,
    #[case] expected_http_status: u16,
) {
    let trip = TripFixture::create(status).await;
    trip.app.clock.advance_by(TimeDelta::minutes(1));
    let expected_trip = trip.get_trip().await;

    send_any_command(&trip, command).await.expect_status(expected_http_status);

    assert_eq!(trip.get_trip().await, expected_trip);
    assert_eq!(trip.app.database.count_rows("outbox WHERE status = 'pending'").await, 0);
}

#[tokio::test]
async fn start_revalidates_due_time() {
    let trip = TripFixture::create("planned").await;
    trip.app.clock.advance_by(TimeDelta::minutes(46));

    trip.send_command("start").await.expect_field_error("due_at");
}

#[tokio::test]
async fn start_revalidates_contacts() {
    let trip = TripFixture::create("planned").await;
    trip.contact.delete(&trip.link_path).await.expect_status(204);

    trip.send_command("start").await.expect_field_error("contact_ids");
}

#[rstest]
#[tokio::test]
async fn start_returns_409_while_another_trip_is_open(
    #[values("active", "overdue", "alerted")] status: &str,
) {
    let trip = TripFixture::create(status).await;
    let second_id = Uuid::new_v4();
    let due_at = trip.due_at + TimeDelta::days(1);
    trip.save_plan(json!({ "id": second_id, "due_at": due_at })).await.expect_status(200);

    let response = trip.owner.post_empty(&format!("/v1/trips/{second_id}/start")).await;

    assert_eq!(response.expect_status(409)["code"], "trip_open");
}

#[tokio::test]
async fn replayed_extension_changes_nothing() {
    let trip = TripFixture::create("overdue").await;

    let body = trip.send_extension(json!({ "due_at": trip.due_at })).await.expect_status(200);

    assert_eq!((&body["status"], &body["due_at"]), (&json!("overdue"), &json!(trip.due_at)));
}

#[rstest]
#[case::earlier_than_due_time(TimeDelta::minutes(-1))]
#[case::under_15_minutes_ahead(TimeDelta::minutes(15))]
#[case::over_14_days_ahead(TimeDelta::days(15))]
#[tokio::test]
async fn extension_outside_bounds_returns_422(#[case] extension: TimeDelta) {
    let trip = TripFixture::create("overdue").await;

    let response = trip.send_extension(json!({ "due_at": trip.due_at + extension })).await;

    response.expect_field_error("due_at");
}

#[tokio::test]
async fn queued_extension_is_measured_from_requested_at() {
    let trip = TripFixture::create("overdue").await;
    let due_at = trip.due_at + TimeDelta::minutes(10);
    let requested_at = trip.due_at - TimeDelta::minutes(20);

    let response =
        trip.send_extension(json!({ "due_at": due_at, "requested_at": requested_at })).await;

    assert_eq!(response.expect_status(200)["due_at"], json!(due_at));
}

#[tokio::test]
async fn future_requested_at_is_clamped_to_now() {
    let trip = TripFixture::create("active").await;
    let due_at = trip.due_at + TimeDelta::days(20);
    let requested_at = due_at - TimeDelta::days(1);

    let response =
        trip.send_extension(json!({ "due_at": due_at, "requested_at": requested_at })).await;

    response.expect_field_error("due_at");
}

async fn send_any_command(trip: &TripFixture, command: &str) -> ApiResponse {
    match command {
        "extend" => {
            trip.send_extension(json!({ "due_at": trip.due_at + TimeDelta::hours(2) })).await
        }
        _ => trip.send_command(command).await,
    }
}
