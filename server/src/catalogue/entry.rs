//! Validates a row and merges it with the stored walk. An absent column keeps the stored value;
//! an empty cell clears it.

use std::ops::RangeInclusive;

use serde::Serialize;

use super::row::RowContent;
use crate::{
    error::FieldError,
    geometry::{LATITUDE_RANGE, LONGITUDE_RANGE, Route},
    search::{Tag, parse_tags},
    validation::Validator,
};

const MAX_NAME_LENGTH: usize = 200;
const MAX_ATTRIBUTION_LENGTH: usize = 500;
const LENGTH_RANGE_KM: RangeInclusive<f64> = 0.0..=10_000.0;

/// The operator's columns of a walk.
#[derive(Default, PartialEq, Serialize)]
pub struct Entry {
    pub source_id: String,
    pub name: String,
    pub region: String,
    pub lat: f64,
    pub lng: f64,
    pub length_km: Option<f64>,
    pub grade: Option<i32>,
    pub good_for: Vec<Tag>,
    pub excluded_tags: Vec<Tag>,
    pub attribution: String,
    #[serde(skip)]
    pub route: Option<Route>,
}

pub fn build_entry(row: &RowContent, stored: Option<&Entry>) -> Result<Entry, Vec<FieldError>> {
    let mut parser = CellParser { row, validator: Validator::default() };
    let base = match stored {
        Some(stored) => stored,
        None => &Entry::default(),
    };
    let route = row.route.as_ref().or(base.route.as_ref());
    // A stored length that equals its route's was computed, so it follows a new route.
    let stated_length_km =
        base.length_km.filter(|km| Some(*km) != base.route.as_ref().map(Route::measure_length_km));

    let entry = Entry {
        source_id: parser.parse_text("source_id", "", 1..=MAX_NAME_LENGTH),
        name: parser.parse_text("name", &base.name, 1..=MAX_NAME_LENGTH),
        region: parser.parse_text("region", &base.region, 1..=MAX_NAME_LENGTH),
        lat: parser.parse_coordinate("lat", stored.map(|walk| walk.lat), LATITUDE_RANGE),
        lng: parser.parse_coordinate("lng", stored.map(|walk| walk.lng), LONGITUDE_RANGE),
        length_km: parser
            .parse_number("length_km", stated_length_km, LENGTH_RANGE_KM)
            .or_else(|| route.map(Route::measure_length_km)),
        grade: parser.parse_grade(base.grade),
        good_for: parser.parse_tags("good_for", &base.good_for),
        excluded_tags: parser.parse_tags("excluded_tags", &base.excluded_tags),
        attribution: parser.parse_text(
            "attribution",
            &base.attribution,
            0..=MAX_ATTRIBUTION_LENGTH,
        ),
        route: route.cloned(),
    };
    let errors = parser.validator.into_errors();
    if errors.is_empty() { Ok(entry) } else { Err(errors) }
}

struct CellParser<'a> {
    row: &'a RowContent,
    validator: Validator,
}

impl<'a> CellParser<'a> {
    fn parse_text(&mut self, column: &str, stored: &str, length: RangeInclusive<usize>) -> String {
        self.validator.parse_line(column, self.get_cell(column).unwrap_or(stored), length)
    }

    fn parse_tags(&mut self, column: &str, stored: &[Tag]) -> Vec<Tag> {
        match self.get_cell(column) {
            Some(text) => parse_tags(&mut self.validator, column, text),
            None => stored.to_vec(),
        }
    }

    fn parse_number(
        &mut self,
        column: &str,
        stored: Option<f64>,
        range: RangeInclusive<f64>,
    ) -> Option<f64> {
        let text = match self.get_cell(column) {
            None => return stored,
            Some("") => return None,
            Some(text) => text,
        };
        let Ok(number) = text.parse() else {
            self.add_error(column, "must be a number with a decimal point and no unit");
            return None;
        };
        self.validator.check_range(column, number, range);
        Some(number)
    }

    fn parse_coordinate(
        &mut self,
        column: &str,
        stored: Option<f64>,
        range: RangeInclusive<f64>,
    ) -> f64 {
        if self.get_cell(column).map_or(stored.is_none(), str::is_empty) {
            self.add_error(column, "is required, as a column or through the geometry");
        }
        self.parse_number(column, stored, range).unwrap_or_default()
    }

    fn parse_grade(&mut self, stored: Option<i32>) -> Option<i32> {
        let grade = self.parse_number("grade", stored.map(f64::from), 1.0..=5.0)?;
        if grade.fract() > 0.0 {
            self.add_error("grade", "must be a whole number");
        }
        Some(grade as i32)
    }

    fn get_cell(&self, column: &str) -> Option<&'a str> {
        self.row.cells.get(column).map(|text| text.trim())
    }

    fn add_error(&mut self, column: &str, reason: &str) {
        self.validator.add_error(column, reason, reason);
    }
}
