use std::ops::RangeInclusive;

use geo::{BoundingRect, Haversine, Length, LineString, MultiLineString, Simplify};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const LATITUDE_RANGE: RangeInclusive<f64> = -90.0..=90.0;
pub const LONGITUDE_RANGE: RangeInclusive<f64> = -180.0..=180.0;
pub const MAX_MAP_POINT_COUNT: usize = 2000;
/// `Simplify` recurses once per point in the worst case, so a longer line can overflow the stack.
const SIMPLIFY_CHUNK_SIZE: usize = 1000;

/// Longitude, then latitude.
pub type Position = [f64; 2];

/// A GeoJSON MultiLineString.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename = "MultiLineString")]
pub struct Route {
    /// Lines of `[lng, lat]` positions.
    #[schema(value_type = Vec<Vec<(f64, f64)>>)]
    pub coordinates: Vec<Vec<Position>>,
}

pub fn is_valid_position(lat: f64, lng: f64) -> bool {
    LATITUDE_RANGE.contains(&lat) && LONGITUDE_RANGE.contains(&lng)
}

impl Route {
    /// Returns the haversine sum within each line, to the metre. Gaps between lines add nothing.
    pub fn measure_length_km(&self) -> f64 {
        Haversine.length(&self.to_multi_line_string()).round() / 1000.0
    }

    /// Returns a route of the same shape with at most `max_point_count` points.
    pub fn simplify_to(&self, max_point_count: usize) -> Self {
        if self.count_points() <= max_point_count {
            return self.clone();
        }
        let bounds = self.to_multi_line_string().bounding_rect();
        let extent = bounds.map_or(0.0, |bounds| bounds.width().max(bounds.height()));
        let tolerance = extent / (2 * max_point_count) as f64;
        let lines = self.coordinates.iter().map(|line| simplify_line(line, tolerance));
        Self { coordinates: lines.collect() }.sample_points(max_point_count)
    }

    /// Enforces the limit on a route that stays dense, such as repeated laps or stationary jitter.
    fn sample_points(self, max_point_count: usize) -> Self {
        let point_count = self.count_points();
        if point_count <= max_point_count {
            return self;
        }
        // The two ends of each line take up to half of the limit; inner points take the rest.
        let line_step = self.coordinates.len().div_ceil(max_point_count / 4);
        let point_step = point_count.div_ceil(max_point_count / 2);
        let lines = self.coordinates.iter().step_by(line_step).filter_map(|line| {
            let (last, preceding) = line.split_last()?;
            Some(preceding.iter().step_by(point_step).chain([last]).copied().collect())
        });
        Self { coordinates: lines.collect() }
    }

    fn count_points(&self) -> usize {
        self.coordinates.iter().map(Vec::len).sum()
    }

    fn to_multi_line_string(&self) -> MultiLineString {
        self.coordinates.iter().cloned().collect()
    }
}

fn simplify_line(line: &[Position], tolerance: f64) -> Vec<Position> {
    line.chunks(SIMPLIFY_CHUNK_SIZE)
        .flat_map(|chunk| LineString::from(chunk.to_vec()).simplify(tolerance))
        .map(Position::from)
        .collect()
}
