use std::{
    collections::{BTreeSet, HashMap},
    path::Path,
};

use anyhow::{Context, bail, ensure};
use sqlx::{Connection, PgConnection};

use super::{
    csv_format,
    entry::{Entry, build_entry},
    geojson_format,
    row::{COLUMNS, Row, RowContent},
    storage::{load_entries, upsert_entries},
};
use crate::{error::FieldError, validation::collapse_whitespace};

const MAX_QUOTED_VALUE_LENGTH: usize = 80;

pub struct CatalogueFile {
    pub name: String,
    pub bytes: Vec<u8>,
}

impl CatalogueFile {
    pub fn read(path: &Path) -> anyhow::Result<Self> {
        let name = path.display().to_string();
        let bytes = std::fs::read(path).with_context(|| format!("cannot read {name}"))?;
        Ok(Self { name, bytes })
    }
}

#[derive(Debug, Default, PartialEq)]
pub struct ImportReport {
    pub added_count: usize,
    pub changed_count: usize,
    pub unchanged_count: usize,
    pub ignored_columns: BTreeSet<String>,
}

struct SourceRow {
    /// The file name and the row's location in it.
    location: String,
    source_id: String,
    content: RowContent,
}

/// Imports every row or none. The error lists each invalid row.
pub async fn import_walks(
    connection: &mut PgConnection,
    files: &[CatalogueFile],
    is_dry_run: bool,
) -> anyhow::Result<ImportReport> {
    let mut errors = Vec::new();
    let rows = read_files(files, &mut errors);
    check_unique_source_ids(&rows, &mut errors);

    let mut transaction = connection.begin().await?;
    // Only imports write this table, so the lock serialises them and blocks nothing else.
    sqlx::query!("LOCK walk_routes IN SHARE ROW EXCLUSIVE MODE").execute(&mut *transaction).await?;
    let source_ids: Vec<_> = rows.iter().map(|row| row.source_id.clone()).collect();
    let stored_entries = load_entries(&mut transaction, Some(&source_ids)).await?;
    let (modified_entries, report) = compare_rows(rows, &stored_entries, &mut errors);
    if !errors.is_empty() {
        bail!("nothing was imported; fix these and run again:\n{}", errors.join("\n"));
    }
    if !is_dry_run {
        upsert_entries(&mut transaction, &modified_entries).await?;
    }
    transaction.commit().await?;
    Ok(report)
}

fn read_files(files: &[CatalogueFile], errors: &mut Vec<String>) -> Vec<SourceRow> {
    let mut source_rows = Vec::new();
    for file in files {
        let rows = read_rows(&file.bytes).unwrap_or_else(|error| {
            errors.push(format!("{}: {error:#}", file.name));
            Vec::new()
        });
        for row in rows {
            let location = format!("{}, {}", file.name, row.location);
            match row.content {
                Ok(content) => {
                    let cell = content.cells.get("source_id").map_or("", String::as_str);
                    let source_id = collapse_whitespace(cell);
                    source_rows.push(SourceRow { location, source_id, content });
                }
                Err(reason) => errors.push(format!("{location}: {reason}")),
            }
        }
    }
    source_rows
}

fn read_rows(bytes: &[u8]) -> anyhow::Result<Vec<Row>> {
    let (text, _, has_errors) = encoding_rs::UTF_8.decode(bytes);
    ensure!(!has_errors, "the file is not UTF-8 text; in a spreadsheet, save it as \"CSV UTF-8\"");
    if text.trim_start().starts_with('{') {
        geojson_format::read_rows(&text)
    } else {
        csv_format::read_rows(&text).context("invalid CSV (GeoJSON must start with `{`)")
    }
}

fn check_unique_source_ids(rows: &[SourceRow], errors: &mut Vec<String>) {
    let mut locations = HashMap::new();
    for SourceRow { location, source_id, .. } in rows {
        if let Some(other_location) = locations.insert(source_id, location)
            && !source_id.is_empty()
        {
            errors.push(format!("{location}: source_id {source_id:?} is also in {other_location}"));
        }
    }
}

/// Returns the entries to add or change, with the counts.
fn compare_rows(
    rows: Vec<SourceRow>,
    stored_entries: &[Entry],
    errors: &mut Vec<String>,
) -> (Vec<Entry>, ImportReport) {
    let stored_by_source_id: HashMap<_, _> =
        stored_entries.iter().map(|entry| (&entry.source_id, entry)).collect();
    let mut modified_entries = Vec::new();
    let mut report = ImportReport::default();
    for row in rows {
        let unknown_columns =
            row.content.cells.keys().filter(|name| !COLUMNS.contains(&name.as_str()));
        report.ignored_columns.extend(unknown_columns.cloned());

        let stored = stored_by_source_id.get(&row.source_id).copied();
        match build_entry(&row.content, stored) {
            Ok(entry) if stored == Some(&entry) => report.unchanged_count += 1,
            Ok(entry) => {
                match stored {
                    Some(_) => report.changed_count += 1,
                    None => report.added_count += 1,
                }
                modified_entries.push(entry);
            }
            Err(field_errors) => {
                errors.extend(field_errors.iter().map(|error| format_field_error(&row, error)));
            }
        }
    }
    (modified_entries, report)
}

fn format_field_error(row: &SourceRow, FieldError { field, reason, .. }: &FieldError) -> String {
    let cell = row.content.cells.get(field).map_or("", String::as_str);
    let value: String = cell.chars().take(MAX_QUOTED_VALUE_LENGTH).collect();
    format!("{}: {field} {value:?} {reason}", row.location)
}
