//! In-memory rate limits, counted per replica. Trip commands and pings have none.

use std::{
    hash::Hash,
    net::{IpAddr, Ipv6Addr, SocketAddr},
    num::NonZeroU32,
    time::Duration,
};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use uuid::Uuid;

use crate::{
    auth::email_address::EmailAddress,
    error::{ApiError, ApiResult},
    state::AppState,
};

pub struct RateLimit<K: Hash + Eq + Clone>(DefaultKeyedRateLimiter<K>);

impl<K: Hash + Eq + Clone> RateLimit<K> {
    fn new(burst_size: u32, refill_interval: Duration) -> Self {
        let quota = Quota::with_period(refill_interval).expect("refill_interval must not be zero");
        let burst_size = NonZeroU32::new(burst_size).expect("burst_size must not be zero");
        Self(RateLimiter::keyed(quota.allow_burst(burst_size)))
    }

    pub fn count_request(&self, key: &K) -> ApiResult<()> {
        self.0.check_key(key).map_err(|rejection| ApiError::RateLimited {
            retry_after: rejection.wait_time_from(self.0.clock().now()),
        })
    }
}

pub struct RateLimits {
    pub auth_requests: RateLimit<ClientAddress>,
    /// Keyed by address too, so that a stranger cannot lock a tripper out of their account.
    pub password_attempts: RateLimit<(ClientAddress, EmailAddress)>,
    pub link_emails: RateLimit<EmailAddress>,
    pub invite_codes: RateLimit<Uuid>,
    /// Keyed by sender and recipient.
    pub test_alerts: RateLimit<(Uuid, Uuid)>,
}

impl RateLimits {
    pub fn new(auth_requests_per_minute: NonZeroU32) -> Self {
        let auth_burst_size = auth_requests_per_minute.get();
        Self {
            auth_requests: RateLimit::new(
                auth_burst_size,
                Duration::from_mins(1) / auth_burst_size,
            ),
            password_attempts: RateLimit::new(10, Duration::from_secs(30)),
            link_emails: RateLimit::new(5, Duration::from_mins(2)),
            invite_codes: RateLimit::new(30, Duration::from_mins(1)),
            test_alerts: RateLimit::new(3, Duration::from_mins(20)),
        }
    }

    pub fn remove_expired_keys(&self) {
        self.auth_requests.0.retain_recent();
        self.password_attempts.0.retain_recent();
        self.link_emails.0.retain_recent();
        self.invite_codes.0.retain_recent();
        self.test_alerts.0.retain_recent();
    }
}

/// The client's IPv4 address or IPv6 /64 network.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router must be served with connect info")?;
        let forwarded = get_forwarded_address(&parts.headers).filter(|_| state.trust_proxy);
        Ok(Self(match forwarded.unwrap_or(peer.ip()).to_canonical() {
            IpAddr::V6(address) => {
                Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).into()
            }
            address => address,
        }))
    }
}

/// Returns the last entry, which the proxy appended. The client controls the earlier ones.
fn get_forwarded_address(headers: &HeaderMap) -> Option<IpAddr> {
    let header = headers.get_all("x-forwarded-for").iter().next_back()?;
    header.to_str().ok()?.rsplit(',').next()?.trim().parse().ok()
}
