use backby_server::catalogue::set_retired;
use futures_util::future::join_all;

use crate::support::*;

const CATALOGUE: &str = "source_id,name,region,lat,lng,length_km,good_for
a,Creek Loop,Central Coast,-33.4,151.3,5,dogs swimming
b,Bäcker’s Creek,Hunter,-32.9,151.7,2,dogs
c,Alpine Creek,Snowy Mountains,-36.4,148.3,9,
d,100% Lookout,Hunter,-32.0,151.0,,views";

#[rstest]
#[case("", &["100% Lookout", "Alpine Creek", "Bäcker’s Creek", "Creek Loop"])]
#[case("q=CENTRAL", &["Creek Loop"])]
#[case("q=+backer's++cr", &["Bäcker’s Creek"])]
#[case("q=%25", &["100% Lookout"])]
#[case("q=_", &[])]
#[case("q=loop+central", &[])]
#[case("good_for=dogs,swimming", &["Creek Loop"])]
#[case("q=cree&good_for=dogs&sort=length", &["Bäcker’s Creek", "Creek Loop"])]
#[case("sort=length&offset=2", &["Alpine Creek", "100% Lookout"])]
#[case("sort=distance&lat=-36&lng=148&limit=2", &["Alpine Creek", "Creek Loop"])]
#[tokio::test]
async fn search_returns_matches_in_order(#[case] query: &str, #[case] expected_names: &[&str]) {
    let (_app, user) = spawn_app_with_catalogue().await;

    let response = user.get(&format!("/v1/walks?{query}")).await;

    assert_eq!(list_field(&response, "name"), expected_names);
}

#[rstest]
#[case("limit=101", "limit")]
#[case("good_for=cats", "good_for")]
#[case("sort=rating", "sort")]
#[case("sort=distance", "lat")]
#[case("lat=NaN&lng=151", "lat")]
#[case("q=%00", "q")]
#[tokio::test]
async fn search_rejects_invalid_parameter(#[case] query: &str, #[case] field: &str) {
    let (_app, user) = spawn_app_with_catalogue().await;

    user.get(&format!("/v1/walks?{query}")).await.expect_field_error(field);
}

#[tokio::test]
async fn total_count_is_reported_past_last_page() {
    let (_app, user) = spawn_app_with_catalogue().await;

    let body = user.get("/v1/walks?q=creek&offset=50").await.expect_status(200);

    assert_eq!(body, json!({ "items": [], "total_count": 3 }));
}

#[tokio::test]
async fn distance_is_great_circle_kilometres() {
    let (_app, user) = spawn_app_with_catalogue().await;

    let response = user.get("/v1/walks?q=lookout&lat=-33&lng=151").await;

    assert!((list_field(&response, "distance_km")[0].as_f64().unwrap() - 111.195).abs() < 0.001);
}

#[tokio::test]
async fn markers_follow_search_filters() {
    let (_app, user) = spawn_app_with_catalogue().await;

    let response = user.get("/v1/walks/markers?q=hunter&good_for=dogs").await;

    assert_eq!(list_field(&response, "lat"), [-32.9]);
}

#[tokio::test]
async fn rating_again_replaces_earlier_rating() {
    let (app, user) = spawn_app_with_catalogue().await;
    let path = format!("{}/rating", app.create_walk().await);
    user.put(&path, json!({ "stars": 1, "good_for": ["kids"] })).await.expect_status(200);

    let rating = json!({ "stars": 4, "good_for": ["swimming"] });
    let walk = user.put(&path, rating.clone()).await.expect_status(200);

    let expected_fields = json!({
        "rating_avg": 4.0,
        "rating_count": 1,
        "tag_counts": { "swimming": 1 },
        "own_rating": rating,
    });
    assert_eq!(merge_json(walk.clone(), expected_fields), walk);
}

#[tokio::test]
async fn concurrent_ratings_are_all_counted() {
    let app = TestApp::spawn().await;
    let walk_path = app.create_walk().await;
    let users = join_all(["A", "B", "C", "D"].map(|name| app.sign_up(name))).await;
    let path = format!("{walk_path}/rating");

    join_all(users.iter().zip(1..).map(|(user, stars)| user.put(&path, json!({ "stars": stars }))))
        .await;

    let walk = users[0].get(&walk_path).await.expect_status(200);
    assert_eq!((&walk["rating_avg"], &walk["rating_count"]), (&json!(2.5), &json!(4)));
}

#[rstest]
#[tokio::test]
async fn rating_rejects_stars_out_of_range(#[values(0, 6)] stars: i32) {
    let (app, user) = spawn_app_with_catalogue().await;
    let path = format!("{}/rating", app.create_walk().await);

    user.put(&path, json!({ "stars": stars })).await.expect_field_error("stars");
}

#[rstest]
#[case("kids", 1)]
#[case("dogs", 0)]
#[tokio::test]
async fn rater_tag_matches_unless_excluded(#[case] tag: &str, #[case] expected_count: i32) {
    let (app, user) = spawn_app_with_catalogue().await;
    let path = format!("{}/rating", app.create_walk().await);
    user.put(&path, json!({ "stars": 5, "good_for": [tag] })).await.expect_status(200);

    let response = user.get(&format!("/v1/walks?q=ridge&good_for={tag}")).await;

    assert_eq!(response.expect_status(200)["total_count"], expected_count);
}

#[tokio::test]
async fn retired_walk_leaves_search_but_stays_on_trip() {
    let trip = TripFixture::create_unsaved().await;
    let walk_path = trip.app.create_walk().await;
    trip.save_plan(json!({ "walk_id": trip.app.find_walk_id("ridge").await }))
        .await
        .expect_status(200);

    set_retired(&mut trip.app.database.pool.acquire().await.unwrap(), "ridge", true).await.unwrap();

    assert!(list_field(&trip.owner.get("/v1/walks").await, "id").is_empty());
    assert_eq!(trip.get_trip().await["walk_name"], "Ridge Track");
    trip.owner.get(&walk_path).await.expect_status(200);
}

async fn spawn_app_with_catalogue() -> (TestApp, User) {
    let app = TestApp::spawn().await;
    app.import_catalogue(CATALOGUE).await.unwrap();
    let user = app.sign_up("Sam").await;
    (app, user)
}
