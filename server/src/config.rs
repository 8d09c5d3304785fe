use std::{
    net::{IpAddr, SocketAddr},
    num::NonZeroU32,
    path::PathBuf,
};

use anyhow::ensure;
use lettre::message::Mailbox;
use url::Url;

/// The settings of `serve`.
#[derive(clap::Parser)]
pub struct Config {
    /// PostgreSQL address
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    /// Database connections for requests; background tasks open up to six more
    #[arg(long, env, default_value = "16")]
    pub database_pool_size: NonZeroU32,
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,
    /// Base URL for emailed links
    #[arg(long, env)]
    pub public_url: Url,
    /// `smtps://user:password@host` or `smtp://user:password@host?tls=required`
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// Sender of every email
    #[arg(long, env)]
    pub mail_from: Mailbox,
    /// Base URL of the Gorush gateway
    #[arg(long, env)]
    pub push_gateway_url: Url,
    /// Bearer token for the gateway
    #[arg(long, env, hide_env_values = true)]
    pub push_gateway_token: Option<String>,
    /// APNs topic of the iOS app
    #[arg(long, env, default_value = "au.backby.app")]
    pub ios_bundle_id: String,
    /// `file:///directory` or `s3://bucket/prefix`
    #[arg(long, env)]
    pub photo_storage_url: Url,
    /// PEM certificate chain
    #[arg(long, env, requires = "tls_key_path")]
    pub tls_cert_path: Option<PathBuf>,
    /// PEM private key
    #[arg(long, env, requires = "tls_cert_path")]
    pub tls_key_path: Option<PathBuf>,
    /// A proxy in front terminates TLS and appends the client address to X-Forwarded-For
    #[arg(long, env, value_parser = clap::builder::BoolishValueParser::new())]
    pub trust_proxy: bool,
    /// Private address for Prometheus metrics; unset serves none
    #[arg(long, env)]
    pub metrics_address: Option<SocketAddr>,
    /// Sign-in, sign-up and magic-link requests allowed from one client address
    #[arg(long, env, default_value = "120")]
    pub auth_requests_per_minute: NonZeroU32,
}

impl Config {
    /// Rejects any setting that would send plaintext over a network.
    pub fn check_transport_security(&self) -> anyhow::Result<()> {
        ensure!(
            self.tls_cert_path.is_some()
                || self.trust_proxy
                || self.listen_address.ip().is_loopback(),
            "LISTEN_ADDRESS {} is not a loopback address: set TLS_CERT_PATH and TLS_KEY_PATH, \
             or TRUST_PROXY=true behind a proxy that terminates TLS",
            self.listen_address
        );
        check_http_url("PUBLIC_URL", &self.public_url)?;
        check_http_url("PUSH_GATEWAY_URL", &self.push_gateway_url)?;
        check_smtp_url(&self.smtp_url)?;
        if let Some(address) = self.metrics_address {
            ensure!(
                is_private_address(address.ip()),
                "METRICS_ADDRESS must be a loopback or private address, got {address}"
            );
        }
        Ok(())
    }
}

/// Appends `path` to `base_url`, keeping any path prefix of `base_url`.
pub fn join_url(base_url: &Url, path: &str) -> String {
    format!("{}{path}", base_url.as_str().trim_end_matches('/'))
}

fn check_http_url(variable: &str, url: &Url) -> anyhow::Result<()> {
    ensure!(
        url.scheme() == "https" || (url.scheme() == "http" && has_loopback_host(url)),
        "{variable} must use https, or http on a loopback host, got {}",
        url.origin().ascii_serialization()
    );
    Ok(())
}

fn check_smtp_url(smtp_url: &str) -> anyhow::Result<()> {
    let is_allowed = Url::parse(smtp_url).is_ok_and(|url| {
        let tls_mode = url.query_pairs().find(|(key, _)| key == "tls").map(|(_, value)| value);
        url.scheme() == "smtps"
            || tls_mode.as_deref() == Some("required")
            || has_loopback_host(&url)
    });
    ensure!(
        is_allowed,
        "SMTP_URL must be smtps://… or smtp://…?tls=required, or smtp://… on a loopback host"
    );
    Ok(())
}

fn has_loopback_host(url: &Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost" || host.parse().is_ok_and(|address: IpAddr| address.is_loopback())
}

fn is_private_address(address: IpAddr) -> bool {
    match address {
        IpAddr::V4(address) => address.is_loopback() || address.is_private(),
        IpAddr::V6(address) => address.is_loopback() || address.is_unique_local(),
    }
}
