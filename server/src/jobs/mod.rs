//! Background tasks. Every replica runs all of them.

pub mod retention;
mod scheduler;
pub mod sweep;
mod timer;

use futures_util::FutureExt;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;

use crate::{
    events::relay,
    notifications::{Channel, worker::run_worker},
    state::AppState,
};

/// Each task handles its own transient errors and runs until `shutdown`.
pub fn spawn_background_tasks(
    state: &AppState,
    shutdown: &CancellationToken,
) -> JoinSet<anyhow::Result<()>> {
    let mut tasks = JoinSet::new();
    tasks.spawn(scheduler::run_scheduler(state.clone(), shutdown.clone()));
    for channel in Channel::ALL {
        tasks.spawn(run_worker(state.clone(), channel, shutdown.clone()).map(Ok));
    }
    let cancellable_tasks = [
        timer::run_deadline_timer(state.clone()).boxed(),
        relay::run_publisher(state.clone()).boxed(),
        relay::run_listener(state.clone()).boxed(),
    ];
    for task in cancellable_tasks {
        tasks.spawn(shutdown.clone().run_until_cancelled_owned(task).map(|_| Ok(())));
    }
    tasks
}
