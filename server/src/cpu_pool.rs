use std::{num::NonZero, sync::Arc, thread};

use tokio::sync::Semaphore;

/// Runs CPU-bound work off the async threads, on at most half of the cores, so that it cannot
/// delay a check-in or the sweep.
pub struct CpuPool {
    permits: Arc<Semaphore>,
}

impl Default for CpuPool {
    fn default() -> Self {
        let core_count = thread::available_parallelism().map_or(1, NonZero::get);
        Self { permits: Arc::new(Semaphore::new(core_count.div_ceil(2))) }
    }
}

impl CpuPool {
    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        let output = tokio::task::spawn_blocking(move || {
            // The task owns the permit because it keeps running when its request is dropped.
            let _permit = permit;
            task()
        });
        Ok(output.await?)
    }
}
