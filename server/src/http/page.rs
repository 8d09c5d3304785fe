use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{error::ApiResult, validation::Validator};

pub const MAX_PAGE_SIZE: i64 = 100;
const DEFAULT_PAGE_SIZE: i64 = 50;
const MAX_OFFSET: i64 = 1_000_000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageParams {
    /// Default 50; at most 100 unless the route states another maximum.
    limit: Option<i64>,
    offset: Option<i64>,
}

#[derive(Clone, Copy)]
pub struct Page {
    pub limit: i64,
    pub offset: i64,
}

impl Page {
    pub const FIRST_ROW: Self = Self { limit: 1, offset: 0 };
}

impl PageParams {
    pub fn parse_page(self, max_page_size: i64) -> ApiResult<Page> {
        let limit = self.limit.unwrap_or(DEFAULT_PAGE_SIZE);
        let offset = self.offset.unwrap_or(0);
        let mut validator = Validator::default();
        validator.check_range("limit", limit, 1..=max_page_size);
        validator.check_range("offset", offset, 0..=MAX_OFFSET);
        validator.into_result()?;
        Ok(Page { limit, offset })
    }
}

/// One page of a list. A page with fewer items than `limit` is the last.
#[derive(Serialize, ToSchema)]
pub struct List<T> {
    pub items: Vec<T>,
}

/// One page of search results.
#[derive(Serialize, ToSchema)]
pub struct CountedList<T> {
    pub items: Vec<T>,
    /// The number of matches on all pages.
    pub total_count: i64,
}
