use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::try_join_all;
use rand::{RngExt, rngs::StdRng};
use serde_json::json;
use test_support::{api_client::ApiClient, population::get_id, sleep_until};

use crate::{cluster::Cluster, deliveries::Deliveries};

const MAX_JITTER_MS: i64 = 30;

#[derive(Clone, Copy, PartialEq)]
enum Outcome {
    Returned,
    Resolved,
    Extended,
    ExtensionRefused,
}

/// Sends each trip a check-in or an extension close to its deadline. Returns whether the contacts'
/// messages agree with every response.
pub async fn race_commands(cluster: &Cluster, random: &mut StdRng) -> bool {
    let commands = (0..cluster.trip_count).map(|index| {
        let client = cluster.replicas[index % 2].build_user_client(index);
        let jitter = TimeDelta::milliseconds(random.random_range(-MAX_JITTER_MS..=MAX_JITTER_MS));
        let is_extension = random.random_ratio(1, 3);
        tokio::spawn(send_command(
            client,
            index,
            cluster.get_due_time(index) + jitter,
            is_extension,
        ))
    });
    let outcomes = try_join_all(commands).await.unwrap();
    cluster.wait_until_drained().await;

    let list_trips = |outcome| -> Vec<_> {
        (0..outcomes.len()).filter(|index| outcomes[*index] == outcome).collect()
    };
    let deliveries = Deliveries::collect(cluster);
    let leak_count = deliveries
        .0
        .keys()
        .filter(|(trip_index, _)| {
            matches!(outcomes[*trip_index], Outcome::Returned | Outcome::Extended)
        })
        .count();
    let late_alert_count = deliveries
        .0
        .values()
        .flat_map(|inbox| [&inbox.pushes, &inbox.emails])
        .filter(|kinds| kinds.windows(2).any(|pair| pair == ["safe", "alert"]))
        .count();
    let safe_counts = deliveries.count_messages("safe", list_trips(Outcome::Resolved));
    let alert_counts = deliveries.count_messages("alert", list_trips(Outcome::ExtensionRefused));

    println!(
        "Races: {} returned, {} extended, {} resolved, {} extensions refused; \
         {leak_count} contacts told of a returned or extended trip, {late_alert_count} alerts after safe\n  \
         safe: {safe_counts:?}\n  alert: {alert_counts:?}",
        list_trips(Outcome::Returned).len(),
        list_trips(Outcome::Extended).len(),
        list_trips(Outcome::Resolved).len(),
        list_trips(Outcome::ExtensionRefused).len(),
    );
    leak_count == 0
        && late_alert_count == 0
        && safe_counts.is_complete()
        && alert_counts.is_complete()
}

async fn send_command(
    client: ApiClient,
    trip_index: usize,
    send_at: DateTime<Utc>,
    is_extension: bool,
) -> Outcome {
    let path = format!("/v1/trips/{}", get_id(trip_index));
    sleep_until(send_at).await;
    if is_extension {
        let body = json!({ "due_at": send_at + TimeDelta::hours(2) });
        return match client.post(&format!("{path}/extend"), body).await.status {
            200 => Outcome::Extended,
            409 => Outcome::ExtensionRefused,
            status => panic!("extend returned {status}"),
        };
    }
    let trip = client.post_empty(&format!("{path}/check-in")).await.expect_status(200);
    if trip["status"] == "returned" { Outcome::Returned } else { Outcome::Resolved }
}
