//! HTTP tests against the production router. Each test has its own database.

mod access_matrix;
mod alerts;
mod catalogue_csv;
mod catalogue_import;
mod contacts;
mod deadlines;
mod deletion;
mod delivery;
mod events;
mod gpx;
mod magic_links;
mod operations;
mod passwords;
mod photos;
mod pings;
mod profiles;
mod rate_limits;
mod support;
mod tracks;
mod transports;
mod trip_commands;
mod trip_plans;
mod walks;
