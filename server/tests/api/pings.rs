use backby_server::jobs::retention::delete_expired_data;

use crate::support::*;

#[tokio::test]
async fn repeated_batch_stores_no_duplicates() {
    let trip = TripFixture::create("overdue").await;
    let times = [0, 10, 20].map(|minutes| json!(trip.due_at - TimeDelta::minutes(minutes)));
    let pings = times.clone().map(|time| trip.build_ping(json!({ "recorded_at": time })));
    trip.upload_pings(&pings).await;

    trip.upload_pings(&pings).await;

    let response = trip.owner.get(&format!("{}/pings", trip.path)).await;
    assert_eq!(list_field(&response, "recorded_at"), times);
}

#[rstest]
#[case(json!({ "lat": 91 }))]
#[case(json!({ "lng": null }))]
#[case(json!({ "id": "not-a-uuid" }))]
#[case(json!({ "accuracy_m": -1 }))]
#[case(json!({ "recorded_at": "2027-01-09T00:00:00Z" }))]
#[tokio::test]
async fn invalid_ping_is_counted_without_failing_its_batch(#[case] overrides: Value) {
    let trip = TripFixture::create("active").await;

    let result = trip.upload_pings(&[trip.build_ping(overrides), trip.build_ping(json!({}))]).await;

    assert_eq!(result, json!({ "stored_count": 1, "invalid_count": 1, "ignored_count": 0 }));
}

#[tokio::test]
async fn ping_with_unknown_accuracy_is_stored() {
    let trip = TripFixture::create("active").await;

    let result = trip.upload_pings(&[trip.build_ping(json!({ "accuracy_m": null }))]).await;

    assert_eq!(result["stored_count"], 1);
}

#[tokio::test]
async fn ping_is_not_stored_while_sharing_is_off() {
    let trip = TripFixture::create("active").await;
    trip.owner.patch(&trip.path, json!({ "share_location": false })).await.expect_status(200);

    trip.upload_pings(&[trip.build_ping(json!({}))]).await;

    assert_eq!(trip.app.database.count_rows("location_pings").await, 0);
}

#[tokio::test]
async fn ping_recorded_after_trip_ended_is_not_stored() {
    let trip = TripFixture::create("resolved").await;
    let earlier_ping = trip.build_ping(json!({}));
    trip.app.clock.advance_by(TimeDelta::seconds(1));

    trip.upload_pings(&[trip.build_ping(json!({})), earlier_ping.clone()]).await;

    assert_eq!(trip.get_trip().await["last_ping"]["id"], earlier_ping["id"]);
}

#[rstest]
#[case("returned", 30, 1)]
#[case("returned", 31, 0)]
#[case("alerted", 90, 1)]
#[tokio::test]
async fn pings_are_deleted_30_days_after_trip_ends(
    #[case] status: &str,
    #[case] elapsed_days: i64,
    #[case] expected_count: i64,
) {
    let trip = TripFixture::create(status).await;
    trip.upload_pings(&[trip.build_ping(json!({}))]).await;

    trip.app.clock.advance_by(TimeDelta::days(elapsed_days));
    delete_expired_data(&trip.app.state).await.unwrap();

    assert_eq!(trip.app.database.count_rows("location_pings").await, expected_count);
}
