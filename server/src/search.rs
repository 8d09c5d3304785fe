//! The search parameters that walks and tracks share.

use serde::{Deserialize, Serialize, de::IntoDeserializer};
use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};
use utoipa::{IntoParams, ToSchema};

use crate::{
    error::ApiResult,
    geometry::{LATITUDE_RANGE, LONGITUDE_RANGE},
    validation::{Validator, collapse_whitespace},
};

const MAX_QUERY_LENGTH: usize = 200;
const APOSTROPHES: [char; 5] = ['\'', '’', '‘', 'ʼ', '`'];

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "tag", rename_all = "snake_case")]
pub enum Tag {
    Dogs,
    Swimming,
    Prams,
    Waterfalls,
    Views,
    Kids,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SortOrder {
    Distance,
    Name,
    Length,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchParams {
    /// A substring. Case, accents, apostrophes and repeated spaces are ignored.
    #[param(max_length = 200)]
    q: Option<String>,
    /// Comma-separated tags, all of which must match.
    good_for: Option<String>,
    /// `distance` needs `lat` and `lng`.
    sort: Option<SortOrder>,
    lat: Option<f64>,
    lng: Option<f64>,
}

pub struct Search {
    pub text: String,
    pub tags: Vec<Tag>,
    pub sort: Option<SortOrder>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
}

impl SortOrder {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Distance => "distance",
            Self::Name => "name",
            Self::Length => "length",
        }
    }
}

impl SearchParams {
    pub fn parse_search(self) -> ApiResult<Search> {
        let Self { q, good_for, sort, lat, lng } = self;
        let mut validator = Validator::default();
        let text = validator.parse_line("q", &q.unwrap_or_default(), 0..=MAX_QUERY_LENGTH);
        let tags = parse_tags(&mut validator, "good_for", &good_for.unwrap_or_default());
        match (lat, lng) {
            (Some(lat), Some(lng)) => {
                validator.check_range("lat", lat, LATITUDE_RANGE);
                validator.check_range("lng", lng, LONGITUDE_RANGE);
            }
            (None, None) if sort != Some(SortOrder::Distance) => {}
            _ => validator.add_error(
                "lat",
                "and lng must be given together, and sort=distance needs both",
                "Choose a place to measure from",
            ),
        }
        validator.into_result()?;
        Ok(Search { text: normalize_search_text(&text), tags, sort, lat, lng })
    }
}

/// Lower-cases `text` and removes accents, apostrophes and repeated spaces.
pub fn normalize_search_text(text: &str) -> String {
    let characters = text.nfkd().filter(|c| !is_combining_mark(*c) && !APOSTROPHES.contains(c));
    collapse_whitespace(&characters.flat_map(char::to_lowercase).collect::<String>())
}

/// Parses tag names separated by commas, semicolons, bars or spaces.
pub fn parse_tags(validator: &mut Validator, field: &str, text: &str) -> Vec<Tag> {
    let mut tags = Vec::new();
    for name in text.to_lowercase().split([',', ';', '|']).flat_map(str::split_whitespace) {
        let result: Result<_, serde::de::value::Error> = Tag::deserialize(name.into_deserializer());
        match result {
            Ok(tag) => tags.push(tag),
            Err(error) => {
                validator.add_error(field, format!("has an {error}"), "Choose a listed tag")
            }
        }
    }
    normalize_tags(tags)
}

pub fn normalize_tags(mut tags: Vec<Tag>) -> Vec<Tag> {
    tags.sort();
    tags.dedup();
    tags
}
