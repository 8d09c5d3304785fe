use test_support::files::build_zigzag_gpx;

use crate::support::*;

const POINTS: &str =
    r#"<trkpt lat="-33.4245" lon="151.3420"/><trkpt lat="-33.4255" lon="151.3420"/>"#;

#[rstest]
#[case::plain(build_gpx(""))]
#[case::gpx_1_0_course(build_gpx("<course>180</course>").replace("<gpx>", r#"<gpx version="1.0">"#))]
#[case::empty_time(build_gpx("<time></time>"))]
#[case::malformed_time(build_gpx("<time>yesterday</time>"))]
#[case::two_times(build_gpx("<time>2027-01-08T00:00:00Z</time><ele>3</ele><time/>"))]
#[case::undeclared_prefix(build_gpx("<speed>1</speed><extensions><x:hr>90</x:hr></extensions>"))]
#[case::leading_blank_line(format!("\n<?xml version=\"1.0\"?>{}", build_gpx("")))]
#[case::byte_order_mark(format!("\u{FEFF}{}", build_gpx("")))]
#[case::empty_segment(format!("<gpx><trk><trkseg/><trkseg>{POINTS}</trkseg></trk></gpx>"))]
#[case::second_track(build_gpx("").replace("</gpx>", r#"<trk><trkseg><trkpt lat="0" lon="180"/></trkseg></trk></gpx>"#))]
#[case::route(format!("<gpx>{}</gpx>", build_route()))]
#[case::track_and_route(build_gpx("").replace("<trk>", &format!("{}<trk>", build_route())))]
#[tokio::test]
async fn file_variant_imports_with_same_length(#[case] document: String) {
    let app = TestApp::spawn().await;

    let response = import_gpx(&app.sign_up("Sam").await, document).await;

    assert_eq!(response.expect_status(200)["length_km"], 0.111);
}

#[rstest]
#[case::utf_16("\u{FEFF}<gpx><trk><name>Café</name>", encode_utf_16)]
#[case::latin_1(
    r#"<?xml version="1.0" encoding="ISO-8859-1"?><gpx><trk><name>Café</name>"#,
    encode_latin_1
)]
#[tokio::test]
async fn name_is_decoded(#[case] prefix: &str, #[case] encode_text: fn(&str) -> Vec<u8>) {
    let app = TestApp::spawn().await;
    let bytes = encode_text(&format!("{prefix}<trkseg>{POINTS}</trkseg></trk></gpx>"));

    let response = import_gpx(&app.sign_up("Sam").await, bytes).await;

    assert_eq!(response.expect_status(200)["name"], "Café");
}

#[rstest]
#[case::empty(String::new(), "isn't GPX")]
#[case::kml("<kml><Document/></kml>".to_owned(), "isn't GPX")]
#[case::truncated(build_gpx("").replace("</trkseg></trk></gpx>", ""), "incomplete")]
#[case::waypoints(r#"<gpx><wpt lat="1" lon="1"/></gpx>"#.to_owned(), "no track or route")]
#[case::latitude(build_gpx("").replace("-33.4255", "91"), "Point 2 isn't a real position")]
#[case::not_a_number(build_gpx("").replace("-33.4245", "NaN"), "Point 1 isn't a real position")]
#[case::too_many_points(build_zigzag_gpx(200_001), "200,000 points")]
#[tokio::test]
async fn unusable_file_gets_message_that_names_cause(
    #[case] document: String,
    #[case] expected_cause: &str,
) {
    let app = TestApp::spawn().await;

    let user_text =
        import_gpx(&app.sign_up("Sam").await, document).await.expect_field_error("file");

    assert!(user_text.contains(expected_cause), "{user_text}");
}

#[tokio::test]
async fn file_over_25_mb_returns_413() {
    let app = TestApp::spawn().await;

    import_gpx(&app.sign_up("Sam").await, vec![b' '; 25 * 1024 * 1024 + 1])
        .await
        .expect_status(413);
}

#[tokio::test]
async fn export_then_import_keeps_name_length_and_times() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let points = json!([
        { "lat": POINT_A.0, "lng": POINT_A.1, "t": "2027-01-08T00:00:00Z" },
        { "lat": POINT_B.0, "lng": POINT_B.1 },
        { "lat": 0, "lng": 0, "t": "2027-01-08T01:00:00.250Z", "segment_index": 1 },
    ]);
    let track = build_track(json!({ "name": "</name> Tom & \"Jo\" ]]>", "points": points }));
    let original = user.post("/v1/tracks", track).await.expect_status(200);

    let document = user.get(&format!("/v1/tracks/{}/gpx", get_id(&original))).await.bytes;
    let imported = import_gpx(&user, document).await.expect_status(200);

    assert_eq!(merge_json(imported, json!({ "id": original["id"] })), original);
}

#[tokio::test]
async fn long_zigzag_is_simplified_for_map_and_list() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let count_points = |route: &Value| route["coordinates"][0].as_array().unwrap().len();

    let track = import_gpx(&user, build_zigzag_gpx(20_000)).await.expect_status(200);

    assert_eq!(track["point_count"], 20_000);
    assert!(count_points(&track["route"]) <= 2000);
    assert!(count_points(&list_field(&user.get("/v1/tracks").await, "route")[0]) <= 96);
}

/// A track of two points 0.111 km apart, each holding `point_content`.
fn build_gpx(point_content: &str) -> String {
    let points = POINTS.replace("/>", &format!(">{point_content}</trkpt>"));
    format!("<gpx><trk><trkseg>{points}</trkseg></trk></gpx>")
}

fn build_route() -> String {
    format!("<rte>{}</rte>", POINTS.replace("trkpt", "rtept"))
}

fn encode_utf_16(text: &str) -> Vec<u8> {
    text.encode_utf16().flat_map(u16::to_le_bytes).collect()
}

fn encode_latin_1(text: &str) -> Vec<u8> {
    text.chars().map(|character| character as u8).collect()
}

async fn import_gpx(user: &User, document: impl Into<Vec<u8>>) -> ApiResponse {
    user.upload_file("/v1/tracks/import", "file", document).await
}
