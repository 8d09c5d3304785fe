use std::{num::NonZeroU32, sync::Arc};

use sqlx::{PgPool, postgres::PgConnectOptions};
use tokio::sync::watch;
use url::Url;

use crate::{
    clock::Clock,
    cpu_pool::CpuPool,
    database,
    events::EventHub,
    health::HealthState,
    http::rate_limit::RateLimits,
    notifications::{mailer::Mailer, push_sender::PushSender},
    photos::store::PhotoStore,
};

pub type AppState = Arc<App>;

/// What an entry point hands to the application.
pub struct AppOptions {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    pub clock: Arc<dyn Clock>,
    pub push_sender: Arc<dyn PushSender>,
    pub mailer: Arc<dyn Mailer>,
    pub photo_store: PhotoStore,
    pub public_url: Url,
    pub trust_proxy: bool,
    pub auth_requests_per_minute: NonZeroU32,
}

pub struct App {
    pub pool: PgPool,
    /// Reserved for background tasks, so that request load cannot delay an alert.
    pub background_pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub push_sender: Arc<dyn PushSender>,
    pub mailer: Arc<dyn Mailer>,
    pub photo_store: PhotoStore,
    pub public_url: Url,
    pub trust_proxy: bool,
    pub rate_limits: RateLimits,
    pub password_cpu_pool: CpuPool,
    pub file_cpu_pool: CpuPool,
    pub events: EventHub,
    pub health: HealthState,
    /// Changes after each commit that inserts outbox rows.
    pub outbox_signal: watch::Sender<()>,
}

impl App {
    pub fn new(options: AppOptions) -> AppState {
        Arc::new(Self {
            pool: database::create_pool(&options.database, options.database_pool_size),
            background_pool: database::create_background_pool(&options.database),
            clock: options.clock,
            push_sender: options.push_sender,
            mailer: options.mailer,
            photo_store: options.photo_store,
            public_url: options.public_url,
            trust_proxy: options.trust_proxy,
            rate_limits: RateLimits::new(options.auth_requests_per_minute),
            password_cpu_pool: CpuPool::default(),
            file_cpu_pool: CpuPool::default(),
            events: EventHub::default(),
            health: HealthState::default(),
            outbox_signal: watch::Sender::new(()),
        })
    }

    pub fn wake_outbox_workers(&self) {
        self.outbox_signal.send_replace(());
    }
}
