use chrono::{DateTime, Datelike, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    geometry::{MAX_MAP_POINT_COUNT, Route, is_valid_position},
};

const MAX_POINT_COUNT: usize = 200_000;
const MAX_ACCURACY_M: f64 = 50.0;
const MAX_THUMBNAIL_POINT_COUNT: usize = 96;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct TrackPoint {
    pub lat: f64,
    pub lng: f64,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub t: Option<DateTime<Utc>>,
    /// A point with a value over 50 is dropped. The value is not stored.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub accuracy_m: Option<f64>,
    /// A change of value starts a new segment. The gap between segments adds no length.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub segment_index: Option<usize>,
}

/// At least two valid points, and the figures derived from them.
pub struct MeasuredPoints {
    pub points: Vec<TrackPoint>,
    pub length_km: f64,
    pub started_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
    pub map_route: Route,
    pub thumbnail_route: Route,
}

/// `field` names the request field in an error.
pub fn measure_points(field: &str, points: Vec<TrackPoint>) -> ApiResult<MeasuredPoints> {
    let points = select_usable_points(field, points)?;
    let lines = split_segments(&points)
        .map(|segment| segment.iter().map(|point| [point.lng, point.lat]).collect());
    let route = Route { coordinates: lines.collect() };
    let map_route = route.simplify_to(MAX_MAP_POINT_COUNT);
    Ok(MeasuredPoints {
        length_km: route.measure_length_km(),
        started_at: points.iter().filter_map(|point| point.t).min(),
        ended_at: points.iter().filter_map(|point| point.t).max(),
        thumbnail_route: map_route.simplify_to(MAX_THUMBNAIL_POINT_COUNT),
        map_route,
        points,
    })
}

pub fn split_segments(points: &[TrackPoint]) -> impl Iterator<Item = &[TrackPoint]> {
    points.chunk_by(|a, b| a.segment_index.unwrap_or(0) == b.segment_index.unwrap_or(0))
}

fn select_usable_points(field: &str, mut points: Vec<TrackPoint>) -> ApiResult<Vec<TrackPoint>> {
    if points.len() > MAX_POINT_COUNT {
        let reason = format!("must have at most {MAX_POINT_COUNT} points, got {}", points.len());
        return Err(ApiError::invalid_field(
            field,
            reason,
            "A track can have up to 200,000 points",
        ));
    }
    if let Some(index) = points.iter().position(|point| !is_valid_position(point.lat, point.lng)) {
        let TrackPoint { lat, lng, .. } = points[index];
        return Err(ApiError::invalid_field(
            field,
            format!("has an out-of-range point at index {index}: lat {lat}, lng {lng}"),
            format!("Point {} isn't a real position (latitude {lat}, longitude {lng})", index + 1),
        ));
    }
    points.retain(|point| point.accuracy_m.is_none_or(|m| (0.0..=MAX_ACCURACY_M).contains(&m)));
    if points.len() < 2 {
        let reason = format!("must have at least 2 usable points, got {}", points.len());
        return Err(ApiError::invalid_field(field, reason, "A track needs at least two points"));
    }
    for point in &mut points {
        point.accuracy_m = None;
        // Devices without a time write placeholders such as year 1 or 1970.
        point.t = point.t.filter(|time| (1981..=2200).contains(&time.year()));
    }
    Ok(points)
}
