use std::time::Duration;

use tokio::time::timeout;
use tokio_cron_scheduler::{Job, JobScheduler};
use tokio_util::sync::CancellationToken;

use super::{retention::delete_expired_data, sweep::sweep_deadlines};
use crate::{
    notifications::outbox::fail_expired_messages, photos::cleanup::delete_orphaned_files,
    state::AppState,
};

const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "30 0 * * * *";
const JOB_TIMEOUT: Duration = Duration::from_mins(5);

pub async fn run_scheduler(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    let mut scheduler = JobScheduler::new().await?;
    let jobs =
        [
            build_job("sweep", EVERY_MINUTE, &state, |state| async move {
                sweep_deadlines(&state).await
            })?,
            build_job("maintenance", EVERY_MINUTE, &state, run_maintenance)?,
            build_job("retention", EVERY_HOUR, &state, |state| async move {
                delete_expired_data(&state).await
            })?,
        ];
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    shutdown.cancelled().await;
    Ok(scheduler.shutdown().await?)
}

async fn run_maintenance(state: AppState) -> anyhow::Result<()> {
    state.rate_limits.remove_expired_keys();
    state.events.remove_closed_subscribers();
    fail_expired_messages(&state.pool, state.clock.now()).await?;
    delete_orphaned_files(&state.pool, &state.photo_store, state.clock.now()).await
}

fn build_job<F: Future<Output = anyhow::Result<()>> + Send + 'static>(
    job_name: &'static str,
    schedule: &str,
    state: &AppState,
    run_job: fn(AppState) -> F,
) -> anyhow::Result<Job> {
    let state = state.clone();
    // A panic outside the async block would stop every job, so all work stays inside it.
    let job = Job::new_async(schedule, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            let result = timeout(JOB_TIMEOUT, run_job(state)).await;
            if let Err(error) = result.unwrap_or_else(|elapsed| Err(elapsed.into())) {
                tracing::error!(job_name, %error, "scheduled job failed");
            }
        })
    })?;
    Ok(job)
}
