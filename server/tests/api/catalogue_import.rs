use backby_server::catalogue::{ExportFormat, import::ImportReport};

use crate::support::*;

#[rstest]
#[case::point(json!({ "type": "Point", "coordinates": [151.342, -33.4245, 12] }), Value::Null)]
#[case::line(build_line(), json!(0.111))]
#[case::lines_with_elevation(
    json!({ "type": "MultiLineString", "coordinates": [
        [[151.342, -33.4245, 5], [151.342, -33.4255, 9]],
        [[150, -34, 5], [150, -34.001, 9]],
    ] }),
    json!(0.222)
)]
#[tokio::test]
async fn geometry_gives_start_point_and_length(
    #[case] geometry: Value,
    #[case] expected_length: Value,
) {
    let app = TestApp::spawn().await;

    app.import_catalogue(build_geojson(json!({}), geometry)).await.unwrap();

    let walk = get_walk(&app).await;
    assert_eq!((&walk["lat"], &walk["length_km"]), (&json!(-33.4245), &expected_length));
}

#[rstest]
#[case::swapped(json!({ "type": "Point", "coordinates": [-33, 151] }), "must be [lng, lat]")]
#[case::short_position(json!({ "type": "LineString", "coordinates": [[1], [2]] }), "must be [lng, lat]")]
#[case::empty_line(json!({ "type": "LineString", "coordinates": [] }), "at least 2 positions")]
#[case::polygon(json!({ "type": "Polygon", "coordinates": [] }), "got Polygon")]
#[case::null(Value::Null, "is required")]
#[tokio::test]
async fn invalid_geometry_names_its_feature(#[case] geometry: Value, #[case] expected_cause: &str) {
    let app = TestApp::spawn().await;

    let message =
        app.import_catalogue(build_geojson(json!({}), geometry)).await.unwrap_err().to_string();

    assert!(
        message.contains("walks, feature 1: ") && message.contains(expected_cause),
        "{message}"
    );
}

#[tokio::test]
async fn correction_changes_only_given_columns() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Jo").await;
    let properties = json!({ "grade": 3, "length_km": 7.5, "good_for": ["views"] });
    app.import_catalogue(build_geojson(properties, build_line())).await.unwrap();
    let path = format!("/v1/walks/{}", app.find_walk_id("a").await);
    let walk = user.put(&format!("{path}/rating"), json!({ "stars": 5 })).await.expect_status(200);

    let report = app.import_catalogue("source_id,name,grade\na,Renamed,").await.unwrap();

    assert_eq!(report, ImportReport { changed_count: 1, ..ImportReport::default() });
    let expected_walk = merge_json(walk, json!({ "name": "Renamed", "grade": null }));
    assert_eq!(user.get(&path).await.expect_status(200), expected_walk);
}

#[rstest]
#[case::computed(json!({}), 0.222)]
#[case::stated(json!({ "length_km": 7.5 }), 7.5)]
#[tokio::test]
async fn new_route_changes_only_computed_length(
    #[case] properties: Value,
    #[case] expected_km: f64,
) {
    let app = TestApp::spawn().await;
    app.import_catalogue(build_geojson(properties, build_line())).await.unwrap();

    let longer_line = json!({ "type": "LineString", "coordinates": [[150, -34], [150, -34.002]] });
    app.import_catalogue(build_geojson(json!({}), longer_line)).await.unwrap();

    assert_eq!(get_walk(&app).await["length_km"], expected_km);
}

#[rstest]
#[tokio::test]
async fn export_then_import_changes_nothing(
    #[values(ExportFormat::Csv, ExportFormat::Geojson)] format: ExportFormat,
) {
    let app = TestApp::spawn().await;
    let sample_walks = include_str!("../../dev/sample_walks.geojson");
    let walk_count = app.import_catalogue(sample_walks).await.unwrap().added_count;

    let report = app.import_catalogue(app.export_catalogue(format).await).await.unwrap();

    assert_eq!(report, ImportReport { unchanged_count: walk_count, ..ImportReport::default() });
}

fn build_line() -> Value {
    json!({ "type": "LineString", "coordinates": [[151.342, -33.4245], [151.342, -33.4255]] })
}

fn build_geojson(properties: Value, geometry: Value) -> String {
    let properties =
        merge_json(json!({ "source_id": "a", "name": "A", "region": "Hunter" }), properties);
    let feature = json!({ "type": "Feature", "properties": properties, "geometry": geometry });
    json!({ "type": "FeatureCollection", "features": [feature] }).to_string()
}

async fn get_walk(app: &TestApp) -> Value {
    let path = format!("/v1/walks/{}", app.find_walk_id("a").await);
    app.sign_up("Sam").await.get(&path).await.expect_status(200)
}
