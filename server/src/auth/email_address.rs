use crate::{
    database::violates_constraint,
    error::{ApiError, ApiResult},
    validation::Validator,
};

const MAX_EMAIL_BYTES: usize = 254;

/// A trimmed, lower-case email address.
#[derive(Clone, PartialEq, Eq, Hash)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn parse(value: &str) -> ApiResult<Self> {
        let mut validator = Validator::default();
        let email = Self::parse_with(&mut validator, value);
        validator.into_result()?;
        Ok(email)
    }

    pub fn parse_with(validator: &mut Validator, value: &str) -> Self {
        let email = value.trim().to_lowercase();
        let is_valid = email.len() <= MAX_EMAIL_BYTES
            && email.parse::<lettre::Address>().is_ok_and(|address| address.domain().contains('.'));
        if !is_valid {
            let reason = format!("must be an email address of at most {MAX_EMAIL_BYTES} bytes");
            validator.add_error("email", reason, "Enter a valid email address");
        }
        Self(email)
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

pub fn convert_duplicate_email_error(error: sqlx::Error) -> ApiError {
    if violates_constraint(&error, "users_email_key") {
        let user_text = "There is already an account with this email";
        return ApiError::invalid_field("email", "is already registered", user_text);
    }
    error.into()
}
