use crate::support::*;

#[rstest]
#[case::two_points(json!([]), 0.111)]
#[case::accuracy_of_50_m(json!([{ "lat": POINT_A.0, "lng": POINT_A.1, "accuracy_m": 50 }]), 0.222)]
#[case::accuracy_over_50_m(json!([{ "lat": 0, "lng": 0, "accuracy_m": 50.1 }]), 0.111)]
#[case::gap_between_segments(json!([{ "lat": 0, "lng": 0, "segment_index": 1 }]), 0.111)]
#[tokio::test]
async fn length_sums_usable_points_within_segments(
    #[case] extra_points: Value,
    #[case] expected_length_km: f64,
) {
    let app = TestApp::spawn().await;
    let mut track = build_track(json!({}));
    track["points"].as_array_mut().unwrap().extend(extra_points.as_array().unwrap().clone());

    let response = app.sign_up("Sam").await.post("/v1/tracks", track).await;

    assert_eq!(response.expect_status(200)["length_km"], expected_length_km);
}

#[rstest]
#[case("name", json!(""))]
#[case("name", json!("a\u{FFFF}"))]
#[case("points", json!([{ "lat": 0, "lng": 0 }]))]
#[case("points", json!([{ "lat": 0, "lng": 0 }, { "lat": 91, "lng": 0 }]))]
#[case("points", json!([{ "lat": 0 }]))]
#[tokio::test]
async fn invalid_field_returns_422(#[case] field: &str, #[case] value: Value) {
    let app = TestApp::spawn().await;
    let track = build_track(json!({ field: value }));

    app.sign_up("Sam").await.post("/v1/tracks", track).await.expect_field_error(field);
}

#[tokio::test]
async fn repeated_upload_keeps_later_rename() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let track = build_track(json!({}));
    user.post("/v1/tracks", track.clone()).await.expect_status(200);
    let path = format!("/v1/tracks/{}", get_id(&track));
    user.patch(&path, json!({ "name": "Renamed" })).await.expect_status(200);

    user.post("/v1/tracks", track).await.expect_status(200);

    assert_eq!(list_field(&user.get("/v1/tracks").await, "name"), ["Renamed"]);
}

#[tokio::test]
async fn upload_with_id_of_another_users_track_returns_404() {
    let app = TestApp::spawn().await;
    let track = build_track(json!({}));
    app.sign_up("Sam").await.post("/v1/tracks", track.clone()).await.expect_status(200);

    app.sign_up("Jo").await.post("/v1/tracks", track).await.expect_status(404);
}

#[rstest]
#[case("sort=name", &["Beach run", "Café loop"])]
#[case("sort=length", &["Café loop", "Beach run"])]
#[case("sort=distance&lat=0&lng=0", &["Beach run", "Café loop"])]
#[case("q=CAFE", &["Café loop"])]
#[case("good_for=dogs", &["Beach run"])]
#[tokio::test]
async fn list_takes_walk_search_parameters(#[case] query: &str, #[case] expected_names: &[&str]) {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let points = json!([{ "lat": 0, "lng": 0 }, { "lat": 1, "lng": 0 }]);
    for overrides in [
        json!({ "name": "Café loop" }),
        json!({ "name": "Beach run", "good_for": ["dogs"], "points": points }),
    ] {
        user.post("/v1/tracks", build_track(overrides)).await.expect_status(200);
    }

    assert_eq!(list_field(&user.get(&format!("/v1/tracks?{query}")).await, "name"), expected_names);
}

#[tokio::test]
async fn detail_omits_points_on_request() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let track = build_track(json!({}));
    user.post("/v1/tracks", track.clone()).await.expect_status(200);
    let path = format!("/v1/tracks/{}", get_id(&track));

    let full_track = user.get(&path).await.expect_status(200);
    let summary = user.get(&format!("{path}?include_points=false")).await.expect_status(200);

    assert_eq!((&full_track["points"], &summary["points"]), (&track["points"], &Value::Null));
}
