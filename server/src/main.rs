use std::{
    io::{BufWriter, stdout},
    path::PathBuf,
};

use anyhow::ensure;
use backby_server::{
    catalogue::{
        self, ExportFormat,
        import::{CatalogueFile, import_walks},
    },
    clock::{Clock, SystemClock},
    config::Config,
    database, http,
    photos::{cleanup, store::PhotoStore},
    server, telemetry,
};
use clap::{Parser, Subcommand};
use sqlx::PgConnection;
use url::Url;
use uuid::Uuid;

// glibc's allocator keeps each 19 MiB Argon2 buffer, so 30 sign-ups would hold over 500 MB.
#[cfg(target_os = "linux")]
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Apply migrations, then serve the API and raise alerts
    Serve(Box<Config>),
    /// Print the OpenAPI document
    Openapi,
    /// Manage the walk catalogue
    Walks {
        #[arg(long, env, hide_env_values = true)]
        database_url: String,
        #[command(subcommand)]
        command: WalksCommand,
    },
    /// Moderate walk photos
    Photos {
        #[arg(long, env, hide_env_values = true)]
        database_url: String,
        #[arg(long, env)]
        photo_storage_url: Url,
        #[command(subcommand)]
        command: PhotosCommand,
    },
}

#[derive(Subcommand)]
enum WalksCommand {
    /// Add or update walks from GeoJSON or CSV files, all or nothing
    Import {
        /// Validate and count, but store nothing
        #[arg(long)]
        dry_run: bool,
        #[arg(required = true, value_name = "FILE")]
        paths: Vec<PathBuf>,
    },
    /// Print every walk that is not retired
    Export {
        #[arg(long, default_value = "csv")]
        format: ExportFormat,
    },
    /// Hide a walk from search; trips that link it keep it
    Retire { source_id: String },
    /// Return a retired walk to search
    Restore { source_id: String },
}

#[derive(Subcommand)]
enum PhotosCommand {
    /// Delete a photo and its files
    Remove { id: Uuid },
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => {
            telemetry::init_json_logs();
            server::serve_config(*config).await
        }
        Command::Openapi => {
            println!("{}", http::build_openapi_document().to_pretty_json()?);
            Ok(())
        }
        Command::Walks { database_url, command } => run_walks_command(&database_url, command).await,
        Command::Photos {
            database_url,
            photo_storage_url,
            command: PhotosCommand::Remove { id },
        } => remove_photo(&database_url, &photo_storage_url, id).await,
    }
}

async fn run_walks_command(database_url: &str, command: WalksCommand) -> anyhow::Result<()> {
    let options = database::parse_database_url(database_url)?;
    let connection = &mut database::connect_and_migrate(&options).await?;
    match command {
        WalksCommand::Import { dry_run, paths } => {
            import_files(connection, &paths, dry_run).await?
        }
        WalksCommand::Export { format } => {
            catalogue::export_walks(connection, format, BufWriter::new(stdout())).await?;
        }
        WalksCommand::Retire { source_id } => {
            catalogue::set_retired(connection, &source_id, true).await?;
            println!("retired {source_id}");
        }
        WalksCommand::Restore { source_id } => {
            catalogue::set_retired(connection, &source_id, false).await?;
            println!("restored {source_id}");
        }
    }
    Ok(())
}

async fn import_files(
    connection: &mut PgConnection,
    paths: &[PathBuf],
    is_dry_run: bool,
) -> anyhow::Result<()> {
    let files =
        paths.iter().map(|path| CatalogueFile::read(path)).collect::<Result<Vec<_>, _>>()?;
    let report = import_walks(connection, &files, is_dry_run).await?;
    for column in &report.ignored_columns {
        eprintln!("warning: ignored the unknown column {column:?}");
    }
    println!(
        "{} added, {} changed, {} unchanged{}",
        report.added_count,
        report.changed_count,
        report.unchanged_count,
        if is_dry_run { " (dry run: nothing was stored)" } else { "" }
    );
    Ok(())
}

async fn remove_photo(database_url: &str, storage_url: &Url, id: Uuid) -> anyhow::Result<()> {
    let store = PhotoStore::from_url(storage_url)?;
    let options = database::parse_database_url(database_url)?;
    database::connect_and_migrate(&options).await?;
    let pool = database::create_pool(&options, 1);
    let now = SystemClock.now();
    ensure!(cleanup::orphan_photo(&pool, id, None, now).await?, "no photo has id {id}");
    cleanup::delete_orphaned_files(&pool, &store, now).await?;
    println!("removed {id}");
    Ok(())
}
