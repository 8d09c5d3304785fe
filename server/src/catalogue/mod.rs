//! The operator's commands for the walk catalogue.

mod csv_format;
mod entry;
mod geojson_format;
pub mod import;
mod row;
mod storage;

use std::io::Write;

use sqlx::PgConnection;

pub use self::storage::set_retired;

#[derive(Clone, Copy, clap::ValueEnum)]
pub enum ExportFormat {
    /// Every column but the route, for editing in a spreadsheet
    Csv,
    /// Everything, routes included
    Geojson,
}

/// Writes every walk that is not retired, ordered by `source_id`.
pub async fn export_walks(
    connection: &mut PgConnection,
    format: ExportFormat,
    output: impl Write,
) -> anyhow::Result<()> {
    let entries = storage::load_entries(connection, None).await?;
    match format {
        ExportFormat::Csv => csv_format::write_entries(&entries, output),
        ExportFormat::Geojson => geojson_format::write_entries(&entries, output),
    }
}
