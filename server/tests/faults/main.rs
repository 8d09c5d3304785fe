//! Drives two real server processes through faults while trips fall due, and counts what reaches
//! the mock gateway and the SMTP server. The seed fixes the schedule of faults and commands.

mod cluster;
mod deliveries;
mod outages;
mod races;

use std::process::ExitCode;

use clap::{Parser, ValueEnum};
use rand::{SeedableRng, rngs::StdRng};

use self::{cluster::Cluster, deliveries::Deliveries};

#[derive(Parser)]
struct Options {
    /// Trips in each scenario
    #[arg(long, default_value_t = 10_000)]
    trips: usize,
    #[arg(long, default_value_t = 100)]
    kills: u32,
    #[arg(long, default_value_t = 1)]
    seed: u64,
    /// Default: all
    scenarios: Vec<Scenario>,
}

#[derive(Clone, Copy, Debug, PartialEq, ValueEnum)]
enum Scenario {
    NoFaults,
    Sigkills,
    DatabaseCuts,
    GatewayDown,
    GatewayHanging,
    SmtpDown,
    ServersStopped,
    Races,
}

#[tokio::main]
async fn main() -> ExitCode {
    let options = Options::parse();
    let scenarios = match options.scenarios.as_slice() {
        [] => Scenario::value_variants(),
        chosen => chosen,
    };
    println!("{} trips a scenario, two replicas, seed {}", options.trips, options.seed);
    let mut failed_count = 0;
    for scenario in scenarios {
        if !run_scenario(*scenario, &options).await {
            println!("{scenario:?} FAILED");
            failed_count += 1;
        }
    }
    println!("faults: {} passed, {failed_count} failed", scenarios.len() - failed_count);
    if failed_count == 0 { ExitCode::SUCCESS } else { ExitCode::FAILURE }
}

/// Returns whether the guarantees held.
async fn run_scenario(scenario: Scenario, options: &Options) -> bool {
    let random = &mut StdRng::seed_from_u64(options.seed);
    let cluster = &mut Cluster::start(options.trips).await;
    match scenario {
        Scenario::NoFaults => {}
        Scenario::Sigkills => outages::kill_replicas(cluster, options.kills, random).await,
        Scenario::DatabaseCuts => outages::cut_database(cluster, random).await,
        Scenario::GatewayDown => outages::fail_gateway(cluster).await,
        Scenario::GatewayHanging => outages::hang_gateway(cluster).await,
        Scenario::SmtpDown => outages::stop_smtp(cluster).await,
        Scenario::ServersStopped => outages::stop_all_replicas(cluster).await,
        Scenario::Races => return races::race_commands(cluster, random).await,
    }
    cluster.wait_until_drained().await;

    let counts = Deliveries::collect(cluster).count_messages("alert", 0..options.trips);
    println!("{scenario:?}: {counts:?}");
    let may_duplicate = !matches!(scenario, Scenario::NoFaults | Scenario::ServersStopped);
    counts.is_complete()
        && (may_duplicate || counts.duplicate_pushes + counts.duplicate_emails == 0)
}
