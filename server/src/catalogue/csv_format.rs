use std::io::Write;

use anyhow::{Context, bail};
use csv::{ReaderBuilder, StringRecord, Trim};
use serde_json::Value;

use super::{
    entry::Entry,
    geojson_format::format_property,
    row::{COLUMNS, Row, RowContent, normalize_column_name},
};

const DELIMITERS: [u8; 3] = [b',', b';', b'\t'];
const FORMULA_PREFIXES: [char; 4] = ['=', '+', '-', '@'];

struct Table {
    columns: Vec<String>,
    /// The non-blank records below the header, each with its line number.
    records: Vec<(u64, StringRecord)>,
}

pub fn read_rows(text: &str) -> anyhow::Result<Vec<Row>> {
    // The csv crate counts lines correctly only when each ends in a line feed.
    let text = text.replace("\r\n", "\n").replace('\r', "\n") + "\n";
    let Table { columns, records } = DELIMITERS
        .into_iter()
        .find_map(|delimiter| read_table(&text, delimiter))
        .context("no header row has a source_id column, separated by commas, semicolons or tabs")?;
    for column in COLUMNS {
        if columns.iter().filter(|name| *name == column).count() > 1 {
            bail!("the header row has more than one {column} column");
        }
    }
    let rows = records.into_iter().map(|(line_number, record)| Row {
        location: format!("row {line_number}"),
        content: read_content(&columns, &record),
    });
    Ok(rows.collect())
}

/// Starts with a byte-order mark, without which Excel misreads UTF-8.
pub fn write_entries(entries: &[Entry], mut output: impl Write) -> anyhow::Result<()> {
    output.write_all("\u{FEFF}".as_bytes())?;
    // Quoting keeps a semicolon from starting a new cell in locales that split on it.
    let mut writer =
        csv::WriterBuilder::new().quote_style(csv::QuoteStyle::NonNumeric).from_writer(output);
    writer.write_record(COLUMNS)?;
    for entry in entries {
        let properties = serde_json::to_value(entry)?;
        writer.write_record(COLUMNS.map(|column| match &properties[column] {
            Value::String(text) if resembles_formula(text) => format!("'{text}"),
            value => format_property(value),
        }))?;
    }
    Ok(writer.flush()?)
}

/// The header is the first row with a `source_id` cell. Title rows above it are skipped.
fn read_table(text: &str, delimiter: u8) -> Option<Table> {
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .trim(Trim::All)
        .from_reader(text.as_bytes());
    let columns = reader
        .records()
        .flatten()
        .map(|record| record.iter().map(normalize_column_name).collect::<Vec<_>>())
        .find(|columns| columns.iter().any(|name| name == "source_id"))?;

    let mut records = Vec::new();
    let mut record = StringRecord::new();
    while reader.read_record(&mut record).ok()? {
        if record.iter().any(|cell| !cell.is_empty()) {
            records.push((reader.position().line() - 1, record.clone()));
        }
    }
    Some(Table { columns, records })
}

fn read_content(columns: &[String], record: &StringRecord) -> Result<RowContent, String> {
    let column_count =
        columns.iter().rposition(|name| !name.is_empty()).map_or(0, |index| index + 1);
    let has_extra_cells = record.iter().skip(column_count).any(|cell| !cell.is_empty());
    if has_extra_cells || record.len() < column_count {
        return Err(format!(
            "has {} cells but the header has {column_count}; check its quotes and separators",
            record.len()
        ));
    }
    let cells = columns.iter().cloned().zip(record.iter().map(unescape_formula));
    Ok(RowContent { cells: cells.filter(|(name, _)| !name.is_empty()).collect(), route: None })
}

/// Looks past leading apostrophes, so that escaping is reversible.
fn resembles_formula(text: &str) -> bool {
    text.trim_start_matches('\'').starts_with(FORMULA_PREFIXES)
}

fn unescape_formula(cell: &str) -> String {
    cell.strip_prefix('\'').filter(|text| resembles_formula(text)).unwrap_or(cell).to_owned()
}
