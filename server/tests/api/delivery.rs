use backby_server::notifications::{
    Channel, outbox::fail_expired_messages, worker::send_pending_notifications,
};

use crate::support::*;

#[rstest]
#[tokio::test]
async fn failed_push_is_retried_once_after_10_seconds(
    #[values(
        GatewayMode::FailingPushes,
        GatewayMode::Rejecting("BadDeviceToken"),
        GatewayMode::PlatformDisabled
    )]
    mode: GatewayMode,
) {
    let TripFixture { app, .. } = &TripFixture::create_with_queued_alert().await;
    app.gateway.set_mode(mode);

    let mut request_counts = Vec::new();
    for elapsed_seconds in [0, 9, 1, 600] {
        app.advance_time(TimeDelta::seconds(elapsed_seconds)).await;
        request_counts.push(app.gateway.count_requests());
    }

    assert_eq!(request_counts, [1, 1, 2, 2]);
}

#[tokio::test]
async fn gateway_outage_does_not_use_the_retry() {
    let TripFixture { app, contact, .. } = &TripFixture::create_with_queued_alert().await;
    app.gateway.set_mode(GatewayMode::Down);
    for _ in 0..3 {
        app.advance_time(TimeDelta::minutes(1)).await;
    }

    app.gateway.set_mode(GatewayMode::Healthy);
    app.advance_time(TimeDelta::minutes(1)).await;

    assert_eq!(app.list_push_kinds(contact), ["alert"]);
}

#[rstest]
#[case("Unregistered", false)]
#[case("BadDeviceToken", true)]
#[tokio::test]
async fn only_unregistered_error_clears_push_token(
    #[case] error: &'static str,
    #[case] expected_has_token: bool,
) {
    let TripFixture { app, contact, .. } = &TripFixture::create_with_queued_alert().await;
    app.gateway.set_mode(GatewayMode::Rejecting(error));

    app.run_pipeline().await;

    assert_eq!(contact.get_profile().await["has_push_token"], expected_has_token);
}

#[tokio::test]
async fn email_is_retried_within_60_seconds_until_smtp_recovers() {
    let TripFixture { app, contact, .. } = &TripFixture::create_with_queued_alert().await;
    app.mailer.set_down(true);
    for _ in 0..8 {
        app.advance_time(TimeDelta::seconds(60)).await;
    }

    app.mailer.set_down(false);
    app.advance_time(TimeDelta::seconds(60)).await;

    assert_eq!(app.list_email_subjects(contact), ["Sam is overdue"]);
}

#[tokio::test]
async fn delivery_status_is_sent_once_either_channel_succeeds() {
    let trip = TripFixture::create_with_queued_alert().await;
    assert_eq!(trip.get_trip().await["contacts"][0]["delivery_status"], "pending");

    trip.contact.delete("/v1/profile/push-token").await.expect_status(204);
    trip.app.run_pipeline().await;

    assert_eq!(trip.get_trip().await["contacts"][0]["delivery_status"], "sent");
}

#[tokio::test]
async fn message_unsent_after_24_hours_fails() {
    let trip = TripFixture::create_with_queued_alert().await;

    let now = trip.app.clock.now() + TimeDelta::hours(25);
    fail_expired_messages(&trip.app.database.pool, now).await.unwrap();

    assert_eq!(trip.get_trip().await["contacts"][0]["delivery_status"], "failed");
}

#[tokio::test]
async fn check_in_after_alert_sends_safe_on_both_channels() {
    let TripFixture { app, contact, .. } = &TripFixture::create("resolved").await;

    assert_eq!(app.list_push_kinds(contact), ["alert", "safe"]);
    assert_eq!(app.list_email_subjects(contact), ["Sam is overdue", "Sam is safe"]);
}

#[tokio::test]
async fn check_in_cancels_unsent_alert() {
    let trip = TripFixture::create_with_queued_alert().await;

    trip.send_command("check-in").await.expect_status(200);
    trip.app.run_pipeline().await;

    assert_eq!(trip.app.list_push_kinds(&trip.contact), ["safe"]);
}

#[rstest]
#[tokio::test]
async fn command_cancels_unsent_overdue_push(#[values("check-in", "extend")] command: &str) {
    let TripFixture { app, owner, path, due_at, .. } = &TripFixture::create("active").await;
    app.clock.advance_by(TimeDelta::minutes(61));
    app.run_sweep().await;

    let body = json!({ "due_at": *due_at + TimeDelta::hours(1) });
    owner.post(&format!("{path}/{command}"), body).await.expect_status(200);
    app.run_pipeline().await;

    assert_eq!(app.gateway.count_requests(), 0);
}

#[tokio::test]
async fn safe_waits_for_alert_that_is_being_sent() {
    let trip = TripFixture::create_with_queued_alert().await;
    let app = &trip.app;
    app.gateway.set_mode(GatewayMode::Hanging);

    tokio::join!(app.send_notifications(Channel::Push), async {
        wait_until("the alert is in flight", async || app.gateway.count_requests() == 1).await;
        trip.send_command("check-in").await.expect_status(200);
        let second_worker = send_pending_notifications(&app.state, Channel::Push).await.unwrap();
        assert_eq!(second_worker.message_count, 0);
        app.gateway.set_mode(GatewayMode::Healthy);
    });

    assert_eq!(app.list_push_kinds(&trip.contact), ["alert", "safe"]);
}

#[tokio::test]
async fn safe_waits_for_lease_of_timed_out_alert() {
    let trip = TripFixture::create_with_queued_alert().await;
    trip.app.gateway.set_mode(GatewayMode::Hanging);
    trip.app.run_pipeline().await;
    trip.send_command("check-in").await.expect_status(200);
    trip.app.gateway.set_mode(GatewayMode::Healthy);

    trip.app.advance_time(TimeDelta::seconds(29)).await;
    assert_eq!(trip.app.gateway.count_requests(), 1);

    trip.app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(trip.app.list_push_kinds(&trip.contact), ["safe"]);
}

#[tokio::test]
async fn alert_cancelled_during_failed_send_is_not_retried() {
    let trip = TripFixture::create_with_queued_alert().await;
    let app = &trip.app;
    app.gateway.set_mode(GatewayMode::Hanging);

    tokio::join!(app.send_notifications(Channel::Push), async {
        wait_until("the alert is in flight", async || app.gateway.count_requests() == 1).await;
        trip.send_command("check-in").await.expect_status(200);
        app.gateway.set_mode(GatewayMode::FailingPushes);
    });
    app.gateway.set_mode(GatewayMode::Healthy);
    app.advance_time(TimeDelta::minutes(1)).await;

    assert_eq!(app.list_push_kinds(&trip.contact), ["safe"]);
}

#[tokio::test]
async fn message_of_crashed_worker_is_sent_when_its_lease_expires() {
    let TripFixture { app, contact, .. } = &TripFixture::create_with_queued_alert().await;
    app.gateway.set_mode(GatewayMode::Hanging);
    tokio::select! {
        () = app.send_notifications(Channel::Push) => panic!("the send must hang"),
        () = wait_until("the alert is in flight", async || app.gateway.count_requests() == 1) => {}
    }
    app.gateway.set_mode(GatewayMode::Down);

    app.advance_time(TimeDelta::seconds(29)).await;
    assert_eq!(app.gateway.count_requests(), 1);

    app.gateway.set_mode(GatewayMode::Healthy);
    app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(app.list_push_kinds(contact), ["alert"]);
}

#[tokio::test]
async fn messages_hold_no_trip_details() {
    let trip = TripFixture::create("alerted").await;
    trip.app.advance_time(TimeDelta::minutes(61)).await;
    trip.send_command("check-in").await.expect_status(200);
    trip.app.run_pipeline().await;

    let pushes: Vec<_> =
        trip.app.gateway.list_pushes().into_iter().map(|push| push.notification).collect();
    let messages = json!([pushes, trip.app.mailer.list_emails()]).to_string();

    assert_eq!(pushes.len(), 4);
    for detail in ["hiking", "Bouddi", "Putty", "Red jacket", "-33.4", "151.3"] {
        assert!(!messages.contains(detail), "{detail} is in {messages}");
    }
}

#[tokio::test]
async fn alert_email_links_to_page_that_opens_alert_detail() {
    let TripFixture { app, contact, id, .. } = &TripFixture::create("alerted").await;
    let email = app.list_emails(&contact.email).pop().unwrap();
    let (_, path) = email.text.trim().split_once("https://backby.example").unwrap();

    let page = app.anonymous.get(path).await.get_text();

    assert!(page.contains(&format!("href=\"backby://alerts/{id}\"")));
}
