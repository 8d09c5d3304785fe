use crate::support::*;

#[rstest]
#[case::at_due_time(TimeDelta::zero(), "active")]
#[case::after_due_time(TimeDelta::microseconds(1), "overdue")]
#[case::at_end_of_grace(TimeDelta::minutes(30), "overdue")]
#[case::after_grace(TimeDelta::minutes(30) + TimeDelta::microseconds(1), "alerted")]
#[tokio::test]
async fn sweep_acts_strictly_after_each_deadline(
    #[case] time_since_due: TimeDelta,
    #[case] expected_status: &str,
) {
    let trip = TripFixture::create("active").await;

    trip.app.clock.set_time(trip.due_at + time_since_due);
    trip.app.run_sweep().await;

    assert_eq!(trip.get_trip().await["status"], expected_status);
}

#[tokio::test]
async fn only_owner_is_notified_during_grace() {
    let TripFixture { app, owner, contact, .. } = &TripFixture::create("overdue").await;

    assert_eq!(app.list_pushes(owner)[0].notification["title"], "You're overdue — check in");
    assert!(app.list_pushes(contact).is_empty());
    assert!(app.list_email_subjects(contact).is_empty());
}

#[tokio::test]
async fn end_of_grace_alerts_every_contact_on_both_channels() {
    let (trip, second_contact) = TripFixture::create_with_second_contact("overdue").await;

    trip.app.advance_time(TimeDelta::minutes(30)).await;

    for contact in [&trip.contact, &second_contact] {
        assert_eq!(trip.app.list_push_kinds(contact), ["alert"]);
        assert_eq!(trip.app.list_email_subjects(contact), ["Sam is overdue"]);
    }
}

#[rstest]
#[tokio::test]
async fn trip_that_is_not_open_has_no_deadline(
    #[values("planned", "returned", "resolved", "cancelled")] status: &str,
) {
    let trip = TripFixture::create(status).await;
    trip.app.gateway.clear_history();

    trip.app.advance_time(TimeDelta::days(2)).await;

    assert_eq!(trip.get_trip().await["status"], status);
    assert_eq!(trip.app.gateway.count_requests(), 0);
}

#[tokio::test]
async fn concurrent_sweeps_alert_once() {
    let TripFixture { app, contact, .. } = &TripFixture::create("active").await;
    app.clock.advance_by(TimeDelta::hours(2));

    tokio::join!(app.run_pipeline(), app.run_pipeline(), app.run_pipeline());

    assert_eq!(app.list_push_kinds(contact), ["alert"]);
}

#[tokio::test]
async fn unacknowledged_alert_gets_one_reminder_after_60_minutes() {
    let TripFixture { app, contact, .. } = &TripFixture::create("alerted").await;

    app.advance_time(TimeDelta::minutes(60)).await;
    assert_eq!(app.list_push_kinds(contact), ["alert"]);

    app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(app.list_push_kinds(contact), ["alert", "alert_reminder"]);

    app.advance_time(TimeDelta::days(30)).await;
    assert_eq!(app.list_push_kinds(contact), ["alert", "alert_reminder"]);
}

#[tokio::test]
async fn one_acknowledgement_cancels_reminder_for_all_contacts() {
    let (trip, second_contact) = TripFixture::create_with_second_contact("alerted").await;

    trip.acknowledge_as(&trip.contact).await;
    trip.app.advance_time(TimeDelta::hours(2)).await;

    assert_eq!(trip.app.list_push_kinds(&second_contact), ["alert"]);
}

#[tokio::test]
async fn extension_postpones_alert() {
    let trip = TripFixture::create("overdue").await;
    let due_at = trip.app.clock.now() + TimeDelta::hours(1);
    trip.send_extension(json!({ "due_at": due_at })).await.expect_status(200);

    trip.app.advance_time(TimeDelta::minutes(90)).await;
    assert!(trip.app.list_pushes(&trip.contact).is_empty());

    trip.app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(trip.app.list_push_kinds(&trip.contact), ["alert"]);
}

#[tokio::test]
async fn grace_is_elapsed_time_across_end_of_daylight_saving() {
    let trip = TripFixture::create_unsaved().await;
    trip.app.clock.set_time("2027-04-03T12:00:00Z".parse().unwrap());
    trip.save_plan(json!({ "due_at": "2027-04-04T02:45:00+11:00" })).await.expect_status(200);
    trip.advance_to_status("active").await;

    trip.app.clock.set_time("2027-04-03T16:15:00Z".parse().unwrap());
    trip.app.run_sweep().await;
    assert_eq!(trip.get_trip().await["status"], "overdue");

    trip.app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(trip.get_trip().await["status"], "alerted");
}
