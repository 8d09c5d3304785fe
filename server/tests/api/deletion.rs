use backby_server::photos::cleanup::delete_orphaned_files;
use test_support::files::build_jpeg;

use crate::support::*;

#[rstest]
#[case(false, &["deletion_requests", "users"])]
#[case(true, &["deletion_requests"])]
#[tokio::test]
async fn no_row_or_file_remains_beyond_login_and_request(
    #[case] delete_account: bool,
    #[case] expected_tables: &[&str],
) {
    let trip = TripFixture::create("resolved").await;
    let TripFixture { app, owner, link_path, .. } = &trip;
    trip.upload_pings(&[trip.build_ping(json!({}))]).await;
    owner.post("/v1/tracks", build_track(json!({}))).await.expect_status(200);
    owner.post_empty(&format!("{link_path}/test-alert")).await.expect_status(200);
    rate_and_photograph_walk(app, owner).await;

    let body = json!({ "confirmation": "DELETE", "delete_account": delete_account });
    let request = owner.post("/v1/deletion-requests", body).await.expect_status(200);

    let link_id = link_path.rsplit('/').next().unwrap();
    let pattern = format!(r"{}|{}|{}|{link_id}|\mSam\M", owner.id, owner.email, trip.id);
    assert_eq!(list_tables_matching(app, &pattern).await, expected_tables);
    assert_eq!(app.count_photo_files(), 0);
    assert_eq!(request["completed_at"], json!(app.clock.now()));
}

#[tokio::test]
async fn signing_in_after_deletion_shows_empty_account() {
    let TripFixture { app, owner, .. } = &TripFixture::create("returned").await;
    owner.delete_data().await.expect_status(200);

    let user = app.sign_in(owner).await;

    assert_eq!(user.get_profile().await["display_name"], "");
    assert!(list_field(&user.get("/v1/trips").await, "id").is_empty());
}

#[tokio::test]
async fn deletion_needs_exact_confirmation() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;

    let response = user.post("/v1/deletion-requests", json!({ "confirmation": "yes" })).await;

    response.expect_field_error("confirmation");
}

#[rstest]
#[tokio::test]
async fn open_trip_blocks_deletion(#[values("active", "overdue", "alerted")] status: &str) {
    let trip = TripFixture::create(status).await;

    assert_eq!(trip.owner.delete_data().await.expect_status(409)["code"], "trip_open");
}

#[tokio::test]
async fn pending_safe_message_outlives_deletion() {
    let trip = TripFixture::create("alerted").await;
    trip.send_command("check-in").await.expect_status(200);

    trip.owner.delete_data().await.expect_status(200);
    trip.app.run_pipeline().await;

    assert_eq!(trip.app.list_push_kinds(&trip.contact), ["alert", "safe"]);
    assert_eq!(trip.app.list_email_subjects(&trip.contact), ["Sam is overdue", "Sam is safe"]);
}

#[tokio::test]
async fn owner_is_told_when_contact_of_open_trip_deletes_data() {
    let trip = TripFixture::create("active").await;

    trip.contact.delete_data().await.expect_status(200);
    trip.app.run_pipeline().await;

    assert_eq!(trip.app.list_push_kinds(&trip.owner), ["contact_removed"]);
    assert_eq!(trip.get_trip().await["contact_removed_at"], json!(trip.app.clock.now()));
}

#[tokio::test]
async fn choosing_replacement_clears_contact_removed_at() {
    let trip = TripFixture::create("active").await;
    let replacement = trip.link_new_user("Jo").await;
    trip.contact.delete_data().await.expect_status(200);

    let response = trip.owner.patch(&trip.path, json!({ "contact_ids": [replacement.id] })).await;

    assert_eq!(response.expect_status(200)["contact_removed_at"], Value::Null);
}

#[tokio::test]
async fn deletion_recomputes_rating_aggregates() {
    let TripFixture { app, owner, contact, .. } = &TripFixture::create_unsaved().await;
    let (walk_path, _) = rate_and_photograph_walk(app, owner).await;
    contact.put(&format!("{walk_path}/rating"), json!({ "stars": 2 })).await.expect_status(200);

    owner.delete_data().await.expect_status(200);

    let walk = contact.get(&walk_path).await.expect_status(200);
    assert_eq!((&walk["rating_avg"], &walk["good_for"]), (&json!(2.0), &json!([])));
}

#[tokio::test]
async fn late_cleanup_completes_request_and_keeps_newer_photos() {
    let app = TestApp::spawn().await;
    let user = app.sign_up("Sam").await;
    let (_, old_photo_id) = rate_and_photograph_walk(&app, &user).await;
    // A directory in place of the file makes the first cleanup fail.
    let old_file = app.photo_directory.path().join(format!("{old_photo_id}.jpg"));
    std::fs::remove_file(&old_file).unwrap();
    std::fs::create_dir(&old_file).unwrap();
    assert_eq!(user.delete_data().await.expect_status(200)["completed_at"], Value::Null);
    let user = app.sign_in(&user).await;
    let (_, new_photo_id) = rate_and_photograph_walk(&app, &user).await;

    std::fs::remove_dir(&old_file).unwrap();
    delete_orphaned_files(&app.database.pool, &app.state.photo_store, app.clock.now())
        .await
        .unwrap();

    assert_eq!(app.database.count_rows("deletion_requests WHERE completed_at IS NULL").await, 0);
    assert_eq!(app.count_photo_files(), 2);
    user.get(&format!("/v1/photos/{new_photo_id}")).await.expect_status(200);
}

/// Returns the walk's path and the photo's id.
async fn rate_and_photograph_walk(app: &TestApp, user: &User) -> (String, Uuid) {
    let path = app.create_walk().await;
    let rating = json!({ "stars": 4, "good_for": ["swimming"] });
    user.put(&format!("{path}/rating"), rating).await.expect_status(200);
    let photo = user.upload_file(&format!("{path}/photos"), "photo", build_jpeg(32, 32)).await;
    (path, get_id(&photo.expect_status(200)))
}

/// Returns each table that has a row whose text matches the regular expression.
async fn list_tables_matching(app: &TestApp, pattern: &str) -> Vec<String> {
    let sql = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1";
    let tables: Vec<String> = sqlx::query_scalar(sql).fetch_all(&app.database.pool).await.unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        if app.database.count_rows(&format!("{table} WHERE {table}::text ~ '{pattern}'")).await > 0
        {
            matching_tables.push(table);
        }
    }
    matching_tables
}
