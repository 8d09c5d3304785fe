use crate::support::*;

#[tokio::test]
async fn alert_shows_plan_and_tripper_details() {
    let trip = TripFixture::create("alerted").await;
    let profile = json!({ "phone": "0491 570 006", "contact_note": "Asthmatic" });
    trip.owner.patch("/v1/profile", profile.clone()).await.expect_status(200);

    let alert = trip.contact.get(&trip.alert_path).await.expect_status(200);

    let expected_fields = json!({
        "display_name": "Sam",
        "description": "Putty Beach to Maitland Bay",
        "gear_notes": "Red jacket",
        "party_size": 2,
        "start_lat": POINT_A.0,
        "due_at": trip.due_at,
        "last_ping": null,
    });
    assert_eq!(merge_json(alert.clone(), merge_json(expected_fields, profile)), alert);
}

#[tokio::test]
async fn last_ping_is_newest_by_recorded_time() {
    let trip = TripFixture::create("alerted").await;
    let newer_ping = trip.build_ping(json!({ "battery_percent": 12 }));
    let older_ping = trip.build_ping(json!({ "battery_percent": 40, "recorded_at": trip.due_at }));
    trip.upload_pings(&[newer_ping]).await;
    trip.upload_pings(&[older_ping]).await;

    let alert = trip.contact.get(&trip.alert_path).await.expect_status(200);

    assert_eq!(alert["last_ping"]["battery_percent"], 12);
}

#[tokio::test]
async fn other_contacts_see_acknowledgement() {
    let (trip, second_contact) = TripFixture::create_with_second_contact("alerted").await;

    trip.acknowledge_as(&trip.contact).await;

    let alert = second_contact.get(&trip.alert_path).await.expect_status(200);
    let expected = json!([{ "display_name": "Alex", "acknowledged_at": trip.app.clock.now() }]);
    assert_eq!(alert["other_contacts"], expected);
}

#[tokio::test]
async fn owner_sees_who_was_notified_and_who_acknowledged() {
    let trip = TripFixture::create("alerted").await;
    let notified_at = trip.app.clock.now();
    trip.app.clock.advance_by(TimeDelta::minutes(5));

    trip.acknowledge_as(&trip.contact).await;

    let contact = &trip.get_trip().await["contacts"][0];
    assert_eq!(contact["notified_at"], json!(notified_at));
    assert_eq!(contact["acknowledged_at"], json!(trip.app.clock.now()));
}

#[tokio::test]
async fn resolved_alert_is_readable_for_7_days() {
    let TripFixture { app, contact, alert_path, .. } = &TripFixture::create("resolved").await;

    app.clock.advance_by(TimeDelta::days(7));
    contact.get(alert_path).await.expect_status(200);

    app.clock.advance_by(TimeDelta::seconds(1));
    contact.get(alert_path).await.expect_status(404);
}
