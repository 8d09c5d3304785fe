use std::{collections::BTreeMap, io::Write};

use anyhow::Context;
use geojson::{Feature, GeometryValue};
use serde::Deserialize;
use serde_json::{Value, json, value::RawValue};

use super::{
    entry::Entry,
    row::{Row, RowContent, normalize_column_name},
};
use crate::geometry::{Position, Route, is_valid_position};

/// Features stay unparsed here, so that an error can name its feature.
#[derive(Deserialize)]
struct Document<'a> {
    /// Absent when the document is a single Feature.
    #[serde(borrow)]
    features: Option<Vec<&'a RawValue>>,
}

pub fn read_rows(text: &str) -> anyhow::Result<Vec<Row>> {
    let document: Document = serde_json::from_str(text).context("invalid GeoJSON")?;
    let features = match document.features {
        Some(features) => features.into_iter().map(RawValue::get).collect(),
        None => vec![text],
    };
    let rows = features.into_iter().enumerate().map(|(index, feature)| Row {
        location: format!("feature {}", index + 1),
        content: read_content(feature),
    });
    Ok(rows.collect())
}

/// Writes one feature a line, so that two exports can be compared with `diff`.
pub fn write_entries(entries: &[Entry], mut output: impl Write) -> anyhow::Result<()> {
    write!(output, r#"{{"type":"FeatureCollection","features":["#)?;
    for (index, entry) in entries.iter().enumerate() {
        let geometry = match &entry.route {
            Some(route) => json!(route),
            None => json!({ "type": "Point", "coordinates": [entry.lng, entry.lat] }),
        };
        let feature = json!({ "type": "Feature", "properties": entry, "geometry": geometry });
        write!(output, "{}\n{feature}", if index == 0 { "" } else { "," })?;
    }
    writeln!(output, "\n]}}")?;
    Ok(output.flush()?)
}

/// Returns the property as the text of a CSV cell.
pub fn format_property(value: &Value) -> String {
    match value {
        Value::Null => String::new(),
        Value::String(text) => text.clone(),
        Value::Array(items) => items.iter().map(format_property).collect::<Vec<_>>().join(","),
        other => other.to_string(),
    }
}

fn read_content(feature_json: &str) -> Result<RowContent, String> {
    let feature: Feature = serde_json::from_str(feature_json)
        .map_err(|error| format!("is not a GeoJSON Feature: {error}"))?;
    let mut cells: BTreeMap<_, _> = feature
        .properties_iter()
        .map(|(name, value)| (normalize_column_name(name), format_property(value)))
        .collect();

    let (start, route) = match feature.geometry.map(|geometry| geometry.value) {
        None => return Ok(RowContent { cells, route: None }),
        Some(GeometryValue::Point { coordinates }) => (read_position(&coordinates)?, None),
        Some(GeometryValue::LineString { coordinates }) => read_route(&[coordinates])?,
        Some(GeometryValue::MultiLineString { coordinates }) => read_route(&coordinates)?,
        Some(other) => {
            let type_name = other.type_name();
            return Err(format!(
                "geometry must be a Point, LineString or MultiLineString, got {type_name}"
            ));
        }
    };
    for (column, coordinate) in ["lng", "lat"].into_iter().zip(start) {
        // Properties can move a route's start point. A Point is the start point.
        let cell = cells.entry(column.to_owned()).or_default();
        if cell.is_empty() || route.is_none() {
            *cell = coordinate.to_string();
        }
    }
    Ok(RowContent { cells, route })
}

/// Returns the first position and the route.
fn read_route(lines: &[Vec<geojson::Position>]) -> Result<(Position, Option<Route>), String> {
    let shortest_length = lines.iter().map(Vec::len).min().unwrap_or(0);
    if shortest_length < 2 {
        return Err(format!("geometry needs at least 2 positions a line, got {shortest_length}"));
    }
    let lines = lines.iter().map(|line| line.iter().map(read_position).collect());
    let coordinates: Vec<Vec<Position>> = lines.collect::<Result<_, _>>()?;
    Ok((coordinates[0][0], Some(Route { coordinates })))
}

/// Drops any elevation.
fn read_position(position: &geojson::Position) -> Result<Position, String> {
    match *position.as_slice() {
        [lng, lat, ..] if is_valid_position(lat, lng) => Ok([lng, lat]),
        ref other => {
            Err(format!("geometry positions must be [lng, lat] in degrees, got {other:?}"))
        }
    }
}
