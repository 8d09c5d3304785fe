//! The development entry point: the production application with fake transports, an adjustable
//! clock, seed data and `/dev` routes. It listens on loopback only.

mod routes;
mod seed;

use std::{net::Ipv4Addr, num::NonZeroU32, path::Path, sync::Arc};

use anyhow::Context;
use backby_server::{
    database, http,
    photos::store::PhotoStore,
    server,
    state::{App, AppOptions},
    telemetry,
};
use clap::Parser;
use sqlx::{Postgres, migrate::MigrateDatabase};
use test_support::fakes::{FakeClock, FakeMailer, FakePushSender};
use tower_http::cors::CorsLayer;
use url::Url;

use self::routes::DevState;

const AUTH_REQUESTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(600).unwrap();

#[derive(Parser)]
struct DevConfig {
    #[arg(long, env, default_value = "postgres://localhost/backby_dev")]
    database_url: Url,
    #[arg(long, default_value_t = 8080)]
    port: u16,
    /// Use this database on the same server instead, and drop it first
    #[arg(long)]
    scratch_database: Option<String>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let filter = telemetry::build_log_filter("warn,backby_server=info,backby_server::http=warn");
    tracing_subscriber::fmt().with_env_filter(filter).init();
    let config = DevConfig::parse();
    let database = database::parse_database_url(prepare_database(&config).await?.as_str())?;
    seed::seed_database(&mut database::connect_and_migrate(&database).await?).await?;

    let photo_directory = Path::new(env!("CARGO_MANIFEST_DIR")).join(".dev-data/photos");
    let photo_url = Url::from_directory_path(photo_directory).expect("the path is absolute");
    let clock = Arc::new(FakeClock::start_running());
    let push_sender = Arc::new(FakePushSender::default());
    let mailer = Arc::new(FakeMailer::default());
    let app = App::new(AppOptions {
        database,
        database_pool_size: 8,
        clock: clock.clone(),
        push_sender: push_sender.clone(),
        mailer: mailer.clone(),
        photo_store: PhotoStore::from_url(&photo_url)?,
        public_url: format!("http://localhost:{}", config.port).parse()?,
        trust_proxy: false,
        auth_requests_per_minute: AUTH_REQUESTS_PER_MINUTE,
    });

    let router = http::build_router(app.clone())
        .merge(routes::build_router(DevState { app: app.clone(), clock, push_sender, mailer }))
        .layer(axum::middleware::map_request(routes::copy_query_token_to_header))
        .layer(CorsLayer::very_permissive());
    server::run_until_signal(app, router, (Ipv4Addr::LOCALHOST, config.port).into(), None).await
}

/// Creates the database if it is missing, and returns its URL.
async fn prepare_database(config: &DevConfig) -> anyhow::Result<Url> {
    let mut url = config.database_url.clone();
    if let Some(name) = &config.scratch_database {
        url.set_path(name);
    }
    let address = database::format_address(&database::parse_database_url(url.as_str())?);
    let create_if_missing = async {
        if config.scratch_database.is_some() {
            Postgres::force_drop_database(url.as_str()).await?;
        }
        if !Postgres::database_exists(url.as_str()).await? {
            Postgres::create_database(url.as_str()).await?;
        }
        anyhow::Ok(())
    };
    create_if_missing.await.with_context(|| {
        format!(
            "cannot use PostgreSQL at {address}. Start PostgreSQL, or set DATABASE_URL to a server \
             where you can create databases, as in postgres://user:password@localhost/backby_dev"
        )
    })?;
    Ok(url)
}
