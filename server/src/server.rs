//! Process lifecycle: start-up, supervision and graceful shutdown.

use std::{
    net::{SocketAddr, TcpListener},
    path::PathBuf,
    sync::Arc,
    time::Duration,
};

use anyhow::{Context, anyhow};
use axum::Router;
use axum_server::{
    Handle,
    accept::NoDelayAcceptor,
    tls_rustls::{RustlsAcceptor, RustlsConfig},
};
use tokio_util::sync::CancellationToken;

use crate::{
    clock::SystemClock,
    config::Config,
    database, http, jobs,
    notifications::{gateway::GatewayPushSender, mailer::SmtpMailer},
    photos::store::PhotoStore,
    state::{App, AppOptions, AppState},
    telemetry,
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
const CERTIFICATE_RELOAD_INTERVAL: Duration = Duration::from_secs(3600);

/// The production entry point.
pub async fn serve_config(config: Config) -> anyhow::Result<()> {
    config.check_transport_security()?;
    let database = database::parse_database_url(&config.database_url)?;
    let state = App::new(AppOptions {
        database: database.clone(),
        database_pool_size: config.database_pool_size.get(),
        clock: Arc::new(SystemClock),
        push_sender: Arc::new(GatewayPushSender::new(
            config.push_gateway_url,
            config.push_gateway_token,
            config.ios_bundle_id,
        )?),
        mailer: Arc::new(SmtpMailer::new(&config.smtp_url, config.mail_from)?),
        photo_store: PhotoStore::from_url(&config.photo_storage_url)?,
        public_url: config.public_url,
        trust_proxy: config.trust_proxy,
        auth_requests_per_minute: config.auth_requests_per_minute,
    });
    let tls_config = match config.tls_cert_path.zip(config.tls_key_path) {
        Some((cert_path, key_path)) => Some(load_tls_config(cert_path, key_path).await?),
        None => None,
    };
    database::connect_and_migrate(&database).await?;
    if let Some(address) = config.metrics_address {
        telemetry::start_metrics_server(address, state.clone()).await?;
    }
    let router = http::build_router(state.clone());
    run_until_signal(state, router, config.listen_address, tls_config).await
}

/// Serves `router` and runs the background tasks until SIGINT or SIGTERM. Returns an error when
/// any task stops earlier, so that the process exits and its supervisor restarts it.
pub async fn run_until_signal(
    state: AppState,
    router: Router,
    listen_address: SocketAddr,
    tls_config: Option<RustlsConfig>,
) -> anyhow::Result<()> {
    let listener = tokio::net::TcpListener::bind(listen_address)
        .await
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {listen_address}"))?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    let shutdown = CancellationToken::new();
    let mut tasks = jobs::spawn_background_tasks(&state, &shutdown);
    tasks.spawn(serve_http(listener.into_std()?, router, tls_config, shutdown.clone()));

    let outcome = tokio::select! {
        result = wait_for_signal() => result,
        result = tasks.join_next() => Err(anyhow!("a background task stopped: {result:?}")),
    };
    tracing::info!("shutting down");
    shutdown.cancel();
    state.events.disconnect_subscribers();
    let join_tasks = async { while tasks.join_next().await.is_some() {} };
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, join_tasks).await.is_err() {
        tracing::warn!("tasks were still running after {SHUTDOWN_TIMEOUT:?}");
    }
    outcome
}

async fn serve_http(
    listener: TcpListener,
    router: Router,
    tls_config: Option<RustlsConfig>,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    let handle = Handle::new();
    let server = axum_server::from_tcp(listener)?.handle(handle.clone());
    tokio::spawn(async move {
        shutdown.cancelled().await;
        handle.graceful_shutdown(Some(SHUTDOWN_TIMEOUT));
    });
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    match tls_config {
        Some(tls_config) => {
            let acceptor = RustlsAcceptor::new(tls_config).acceptor(NoDelayAcceptor::new());
            server.acceptor(acceptor).serve(service).await?;
        }
        None => server.acceptor(NoDelayAcceptor::new()).serve(service).await?,
    }
    Ok(())
}

/// Loads the certificate, and reloads it periodically so that a renewal needs no restart.
async fn load_tls_config(cert_path: PathBuf, key_path: PathBuf) -> anyhow::Result<RustlsConfig> {
    let tls_config =
        RustlsConfig::from_pem_file(&cert_path, &key_path).await.with_context(|| {
            format!("cannot load TLS_CERT_PATH {cert_path:?} with TLS_KEY_PATH {key_path:?}")
        })?;
    let reloaded_config = tls_config.clone();
    tokio::spawn(async move {
        loop {
            tokio::time::sleep(CERTIFICATE_RELOAD_INTERVAL).await;
            if let Err(error) = reloaded_config.reload_from_pem_file(&cert_path, &key_path).await {
                tracing::error!(%error, "cannot reload TLS_CERT_PATH and TLS_KEY_PATH");
            }
        }
    });
    Ok(tls_config)
}

#[cfg(unix)]
async fn wait_for_signal() -> anyhow::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => Ok(result?),
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_signal() -> anyhow::Result<()> {
    Ok(tokio::signal::ctrl_c().await?)
}
