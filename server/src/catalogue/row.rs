use std::collections::BTreeMap;

use crate::geometry::Route;

pub const COLUMNS: [&str; 10] = [
    "source_id",
    "name",
    "region",
    "lat",
    "lng",
    "length_km",
    "grade",
    "good_for",
    "excluded_tags",
    "attribution",
];

/// A CSV row or GeoJSON feature before validation.
pub struct Row {
    /// Such as `row 7` or `feature 7`.
    pub location: String,
    /// The content, or the reason why it is unreadable.
    pub content: Result<RowContent, String>,
}

pub struct RowContent {
    /// Cell text by normalised column name. A null property is empty text.
    pub cells: BTreeMap<String, String>,
    pub route: Option<Route>,
}

/// Maps a header such as `Source ID` to `source_id`.
pub fn normalize_column_name(name: &str) -> String {
    name.trim().to_lowercase().replace(|c: char| c.is_whitespace() || c == '-', "_")
}
