//! Reads GPX 1.0 and 1.1. It ignores unknown elements and unreadable times, which real files have.

use chrono::{DateTime, NaiveDateTime, Utc};
use encoding_rs::{Encoding, UTF_8};
use quick_xml::events::Event;
use serde::Deserialize;

use super::points::TrackPoint;
use crate::error::{ApiError, ApiResult};

pub struct GpxContent {
    /// Candidates for the track's name, best first.
    pub names: Vec<String>,
    pub points: Vec<TrackPoint>,
}

/// A one-variant enum, so that any other root element is an error.
#[derive(Deserialize)]
#[serde(rename_all = "lowercase")]
enum Document {
    Gpx(Gpx),
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Gpx {
    metadata: Metadata,
    trk: Vec<Track>,
    rte: Vec<Route>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Metadata {
    name: Vec<String>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Track {
    name: Vec<String>,
    trkseg: Vec<Segment>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Segment {
    trkpt: Vec<Point>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Route {
    name: Vec<String>,
    rtept: Vec<Point>,
}

#[derive(Deserialize)]
struct Point {
    #[serde(rename = "@lat")]
    lat: f64,
    #[serde(rename = "@lon")]
    lon: f64,
    #[serde(default)]
    time: Vec<String>,
}

pub fn read_gpx(bytes: &[u8]) -> ApiResult<GpxContent> {
    let gpx = parse_document(bytes)?;
    let mut names = Vec::new();
    let mut segments = Vec::new();
    for track in gpx.trk {
        names.extend(track.name);
        segments.extend(track.trkseg.into_iter().map(|segment| segment.trkpt));
    }
    // Route planners write one path as both a track and a route; reading both would double it.
    if segments.iter().all(Vec::is_empty) {
        for route in gpx.rte {
            names.extend(route.name);
            segments.push(route.rtept);
        }
    }
    names.extend(gpx.metadata.name);
    segments.retain(|segment| !segment.is_empty());
    if segments.is_empty() {
        let user_text = "That GPX file has no track or route in it";
        return Err(ApiError::invalid_field("file", "has no trkpt or rtept element", user_text));
    }

    let points = segments.into_iter().enumerate().flat_map(|(segment_index, segment)| {
        segment.into_iter().map(move |point| TrackPoint {
            lat: point.lat,
            lng: point.lon,
            t: point.time.iter().find_map(|time| parse_time(time.trim())),
            accuracy_m: None,
            segment_index: Some(segment_index),
        })
    });
    Ok(GpxContent { names, points: points.collect() })
}

fn parse_document(bytes: &[u8]) -> ApiResult<Gpx> {
    let (text, encoding, has_errors) = read_declared_encoding(bytes).unwrap_or(UTF_8).decode(bytes);
    if has_errors {
        let reason = format!("is not valid {} text", encoding.name());
        let user_text = "That file isn't GPX, or has the wrong text encoding. Export it again.";
        return Err(ApiError::invalid_field("file", reason, user_text));
    }
    match quick_xml::de::from_str(&text) {
        Ok(Document::Gpx(gpx)) => Ok(gpx),
        Err(error) => Err(ApiError::invalid_field(
            "file",
            format!("is not valid GPX: {error}"),
            "That file isn't GPX, or is incomplete. Export it again as GPX.",
        )),
    }
}

fn read_declared_encoding(bytes: &[u8]) -> Option<&'static Encoding> {
    match quick_xml::Reader::from_reader(bytes).read_event() {
        // A declaration that is readable as ASCII rules out the UTF-16 that some tools name in it.
        Ok(Event::Decl(declaration)) => declaration.encoder().map(Encoding::output_encoding),
        _ => None,
    }
}

/// GPX times are UTC, also when the zone is omitted.
fn parse_time(text: &str) -> Option<DateTime<Utc>> {
    text.parse().or_else(|_| text.parse().map(|time: NaiveDateTime| time.and_utc())).ok()
}
