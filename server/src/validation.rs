use std::{fmt::Display, ops::RangeInclusive};

use crate::error::{ApiError, ApiResult, FieldError};

/// Collects every field error of one input.
#[derive(Default)]
pub struct Validator {
    errors: Vec<FieldError>,
}

impl Validator {
    pub fn add_error(
        &mut self,
        field: &str,
        reason: impl Into<String>,
        user_text: impl Into<String>,
    ) {
        let (field, reason, user_text) = (field.into(), reason.into(), user_text.into());
        self.errors.push(FieldError { field, reason, user_text });
    }

    /// Returns `value` trimmed, with each run of whitespace or line breaks as one space.
    pub fn parse_line(
        &mut self,
        field: &str,
        value: &str,
        length: RangeInclusive<usize>,
    ) -> String {
        self.parse_text(field, &collapse_whitespace(value), length)
    }

    /// Returns `value` trimmed. `length` counts characters.
    pub fn parse_text(
        &mut self,
        field: &str,
        value: &str,
        length: RangeInclusive<usize>,
    ) -> String {
        let text = value.trim();
        let character_count = text.chars().count();
        if !length.contains(&character_count) {
            let user_text = match character_count {
                0 => "Fill this in".to_owned(),
                _ => format!("Use at most {} characters", length.end()),
            };
            let reason = format!("must have {length:?} characters, got {character_count}");
            self.add_error(field, reason, user_text);
        } else if let Some(character) = text.chars().find(|c| is_forbidden_character(*c)) {
            let reason = format!("must not contain U+{:04X}", u32::from(character));
            self.add_error(field, reason, "Remove the hidden characters from this text");
        }
        text.to_owned()
    }

    pub fn check_range<T: PartialOrd + Display>(
        &mut self,
        field: &str,
        value: T,
        range: RangeInclusive<T>,
    ) {
        if !range.contains(&value) {
            let (min, max) = range.into_inner();
            let reason = format!("must be in {min}..={max}, got {value}");
            self.add_error(field, reason, format!("Enter a number from {min} to {max}"));
        }
    }

    pub fn into_errors(self) -> Vec<FieldError> {
        self.errors
    }

    pub fn into_result(self) -> ApiResult<()> {
        if self.errors.is_empty() { Ok(()) } else { Err(ApiError::InvalidFields(self.errors)) }
    }
}

pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Control characters and non-characters, which PostgreSQL or XML cannot hold.
pub fn is_forbidden_character(character: char) -> bool {
    (character.is_control() && !matches!(character, '\n' | '\r' | '\t'))
        || matches!(character, '\u{FFFE}' | '\u{FFFF}')
}
