use std::time::Duration;

use rand::{RngExt, rngs::StdRng};
use test_support::mock_gateway::GatewayMode;
use tokio::time::sleep;

use crate::cluster::Cluster;

const DATABASE_CUT_COUNT: u32 = 10;
/// Longer than a send timeout plus the push retry delay.
const MIN_GATEWAY_OUTAGE: Duration = Duration::from_secs(22);

pub async fn kill_replicas(cluster: &mut Cluster, kill_count: u32, random: &mut StdRng) {
    cluster.wait_until_percent_due(0).await;
    for _ in 0..kill_count {
        sleep_randomly(cluster.get_window() / kill_count, random).await;
        let replica = &mut cluster.replicas[random.random_range(0..2)];
        replica.send_sigkill().await;
        *replica = cluster.deployment.spawn_server();
    }
}

pub async fn cut_database(cluster: &Cluster, random: &mut StdRng) {
    cluster.wait_until_percent_due(0).await;
    for _ in 0..DATABASE_CUT_COUNT {
        for is_down in [true, false] {
            sleep_randomly(cluster.get_window() / DATABASE_CUT_COUNT / 2, random).await;
            cluster.database_proxy.set_down(is_down);
        }
    }
}

pub async fn fail_gateway(cluster: &Cluster) {
    interrupt_gateway(cluster, GatewayMode::Down).await;
}

pub async fn hang_gateway(cluster: &Cluster) {
    interrupt_gateway(cluster, GatewayMode::Hanging).await;
}

pub async fn stop_smtp(cluster: &Cluster) {
    cluster.wait_until_percent_due(10).await;
    cluster.smtp_proxy.set_down(true);
    cluster.wait_until_percent_due(110).await;
    cluster.smtp_proxy.set_down(false);
}

pub async fn stop_all_replicas(cluster: &mut Cluster) {
    cluster.wait_until_percent_due(10).await;
    for replica in &mut cluster.replicas {
        replica.send_sigterm().await;
        replica.wait_for_exit().await;
    }
    cluster.wait_until_percent_due(110).await;
    for replica in &mut cluster.replicas {
        *replica = cluster.deployment.spawn_server();
    }
}

async fn interrupt_gateway(cluster: &Cluster, mode: GatewayMode) {
    cluster.wait_until_percent_due(10).await;
    cluster.deployment.gateway.set_mode(mode);
    sleep(cluster.get_window().max(MIN_GATEWAY_OUTAGE)).await;
    cluster.deployment.gateway.set_mode(GatewayMode::Healthy);
}

async fn sleep_randomly(mean_duration: Duration, random: &mut StdRng) {
    sleep(mean_duration.mul_f64(random.random_range(0.0..2.0))).await;
}
