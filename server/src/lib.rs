//! The BackBy server: an HTTP API and the background tasks that raise overdue-trip alerts.

pub mod alerts;
pub mod auth;
pub mod catalogue;
pub mod clock;
pub mod config;
pub mod contacts;
pub mod cpu_pool;
pub mod database;
pub mod error;
pub mod events;
pub mod geometry;
pub mod health;
pub mod http;
pub mod jobs;
pub mod notifications;
pub mod photos;
pub mod profiles;
pub mod search;
pub mod server;
pub mod state;
pub mod telemetry;
pub mod tracks;
pub mod trips;
pub mod validation;
pub mod walks;
