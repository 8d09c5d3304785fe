use std::{collections::BTreeSet, time::Duration};

use backby_server::events::{Resource, relay};
use futures_util::StreamExt;
use test_support::api_client::EventSocket;
use tokio::time::timeout;

use crate::support::*;

#[rstest]
#[tokio::test]
async fn contact_gets_no_event_before_alert(
    #[values("overdue", "returned", "cancelled")] status: &str,
) {
    let trip = TripFixture::create_unsaved().await;
    let mut socket = open_idle_socket(&trip.app, &trip.contact).await;

    trip.save_plan(json!({})).await.expect_status(200);
    trip.owner.patch(&trip.path, json!({ "description": "Edited" })).await.expect_status(200);
    trip.advance_to_status(status).await;
    trip.upload_pings(&[trip.build_ping(json!({}))]).await;

    assert!(drain_events(&trip.app, &trip.contact, &mut socket).await.is_empty());
}

#[tokio::test]
async fn alert_event_names_only_the_resource() {
    let trip = TripFixture::create("planned").await;
    let mut socket = open_idle_socket(&trip.app, &trip.contact).await;

    trip.advance_to_status("alerted").await;

    let expected_event = json!({ "type": "changed", "resource": "alerts" });
    assert_eq!(receive_event(&mut socket).await, Some(expected_event));
}

#[tokio::test]
async fn unchosen_contact_gets_no_event_about_alerted_trip() {
    let trip = TripFixture::create("planned").await;
    let unchosen_contact = trip.link_new_user("Jo").await;
    let mut socket = open_idle_socket(&trip.app, &unchosen_contact).await;

    trip.advance_to_status("resolved").await;
    trip.acknowledge_as(&trip.contact).await;

    assert!(drain_events(&trip.app, &unchosen_contact, &mut socket).await.is_empty());
}

#[tokio::test]
async fn owner_gets_event_when_trip_becomes_overdue() {
    let TripFixture { app, owner, .. } = &TripFixture::create("active").await;
    let mut socket = open_idle_socket(app, owner).await;

    app.advance_time(TimeDelta::minutes(61)).await;

    assert_eq!(receive_event(&mut socket).await.unwrap()["resource"], "trips");
}

#[tokio::test]
async fn sign_out_closes_socket() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let mut socket = open_idle_socket(&app, &user).await;

    user.post_empty("/v1/auth/sign-out").await.expect_status(204);

    assert_eq!(receive_event(&mut socket).await, None);
}

/// Starts the relay and returns a socket with no events left from the test's set-up.
async fn open_idle_socket(app: &TestApp, user: &User) -> EventSocket {
    tokio::spawn(relay::run_listener(app.state.clone()));
    wait_until("the relay listens", async || app.database.count_listeners().await == 1).await;
    tokio::spawn(relay::run_publisher(app.state.clone()));
    let mut socket = user.open_event_socket().await;
    drain_events(app, user, &mut socket).await;
    socket
}

/// Returns the resources of all events published so far. A `profile` event marks the end; it is
/// sent twice because the events in the first marker's batch have no order.
async fn drain_events(app: &TestApp, user: &User, socket: &mut EventSocket) -> BTreeSet<String> {
    let mut resources = BTreeSet::new();
    for _ in 0..2 {
        app.state.events.publish_change(Resource::Profile, [user.id]);
        while !resources.remove("profile") {
            let event = receive_event(socket).await.unwrap();
            resources.extend(event["resource"].as_str().map(str::to_owned));
        }
    }
    resources
}

/// Returns `None` once the socket has closed.
async fn receive_event(socket: &mut EventSocket) -> Option<Value> {
    let message = timeout(Duration::from_secs(20), socket.next()).await.expect("no event arrived");
    serde_json::from_slice(&message?.ok()?.into_data()).ok()
}
