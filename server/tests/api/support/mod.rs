mod app;
mod trip_fixture;

pub use backby_server::clock::Clock;
pub use chrono::TimeDelta;
pub use rstest::rstest;
pub use serde_json::{Value, json};
pub use test_support::{api_client::ApiResponse, mock_gateway::GatewayMode, wait_until};
pub use uuid::Uuid;

pub use self::{
    app::{PASSWORD, TestApp, User},
    trip_fixture::{TRIP_STATUSES, TripFixture},
};

/// Two positions that are 0.111 km apart.
pub const POINT_A: (f64, f64) = (-33.4245, 151.3420);
pub const POINT_B: (f64, f64) = (-33.4255, 151.3420);

pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}

pub fn get_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}

/// Returns `field` of each item in a list response.
#[track_caller]
pub fn list_field(response: &ApiResponse, field: &str) -> Vec<Value> {
    let body = response.expect_status(200);
    body["items"].as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

pub fn build_track(overrides: Value) -> Value {
    let points = [POINT_A, POINT_B].map(|(lat, lng)| json!({ "lat": lat, "lng": lng }));
    merge_json(json!({ "id": Uuid::new_v4(), "name": "Morning walk", "points": points }), overrides)
}
