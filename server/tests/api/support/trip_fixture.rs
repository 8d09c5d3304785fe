use chrono::{DateTime, Utc};

use super::*;

pub const TRIP_STATUSES: [&str; 7] =
    ["planned", "active", "overdue", "alerted", "returned", "resolved", "cancelled"];

/// Sam's trip, due in an hour with 30 minutes of grace, with Alex as its contact.
pub struct TripFixture {
    pub app: TestApp,
    pub owner: User,
    pub contact: User,
    pub id: Uuid,
    pub due_at: DateTime<Utc>,
    pub path: String,
    pub alert_path: String,
    pub link_path: String,
}

impl TripFixture {
    /// Links the two users but saves no trip.
    pub async fn create_unsaved() -> Self {
        let app = TestApp::spawn().await;
        let (owner, contact) = tokio::join!(app.sign_up("Sam"), app.sign_up("Alex"));
        let link_path = owner.link_with(&contact).await;
        app.run_pipeline().await;
        app.gateway.clear_history();
        let id = Uuid::new_v4();
        let due_at = app.clock.now() + TimeDelta::hours(1);
        let (path, alert_path) = (format!("/v1/trips/{id}"), format!("/v1/alerts/{id}"));
        Self { app, owner, contact, id, due_at, path, alert_path, link_path }
    }

    pub async fn create(status: &str) -> Self {
        let trip = Self::create_unsaved().await;
        trip.save_plan(json!({})).await.expect_status(200);
        trip.advance_to_status(status).await;
        trip
    }

    /// Also makes Jo a contact of the trip.
    pub async fn create_with_second_contact(status: &str) -> (Self, User) {
        let trip = Self::create_unsaved().await;
        let second_contact = trip.link_new_user("Jo").await;
        let contact_ids = [trip.contact.id, second_contact.id];
        trip.save_plan(json!({ "contact_ids": contact_ids })).await.expect_status(200);
        trip.advance_to_status(status).await;
        (trip, second_contact)
    }

    /// An alerted trip whose alert messages are queued but not yet sent.
    pub async fn create_with_queued_alert() -> Self {
        let trip = Self::create("overdue").await;
        trip.app.gateway.clear_history();
        trip.app.clock.advance_by(TimeDelta::minutes(30));
        trip.app.run_sweep().await;
        trip
    }

    pub async fn link_new_user(&self, name: &str) -> User {
        let user = self.app.sign_up(name).await;
        self.owner.link_with(&user).await;
        self.app.run_pipeline().await;
        self.app.gateway.clear_history();
        user
    }

    pub fn build_plan(&self, overrides: Value) -> Value {
        let plan = json!({
            "id": self.id,
            "activity": "hiking",
            "title": "Bouddi loop",
            "description": "Putty Beach to Maitland Bay",
            "start_lat": POINT_A.0,
            "start_lng": POINT_A.1,
            "party_size": 2,
            "gear_notes": "Red jacket",
            "due_at": self.due_at,
            "share_location": true,
            "contact_ids": [self.contact.id],
        });
        merge_json(plan, overrides)
    }

    pub async fn save_plan(&self, overrides: Value) -> ApiResponse {
        self.owner.post("/v1/trips", self.build_plan(overrides)).await
    }

    /// Takes a planned trip to `status` through the API and the clock.
    pub async fn advance_to_status(&self, status: &str) {
        let (elapsed_minutes, last_command) = match status {
            "planned" => return,
            "active" => (0, None),
            "overdue" => (61, None),
            "alerted" => (91, None),
            "returned" => (10, Some("check-in")),
            "cancelled" => (10, Some("cancel")),
            "resolved" => (91, Some("check-in")),
            _ => panic!("unknown status {status}"),
        };
        self.send_command("start").await.expect_status(200);
        self.app.advance_time(TimeDelta::minutes(elapsed_minutes)).await;
        if let Some(command) = last_command {
            self.send_command(command).await.expect_status(200);
            self.app.run_pipeline().await;
        }
        assert_eq!(self.get_trip().await["status"], status);
    }

    pub async fn send_command(&self, command: &str) -> ApiResponse {
        self.owner.post_empty(&format!("{}/{command}", self.path)).await
    }

    pub async fn send_extension(&self, body: Value) -> ApiResponse {
        self.owner.post(&format!("{}/extend", self.path), body).await
    }

    pub async fn get_trip(&self) -> Value {
        self.owner.get(&self.path).await.expect_status(200)
    }

    pub async fn acknowledge_as(&self, user: &User) -> Value {
        user.post_empty(&format!("{}/acknowledge", self.alert_path)).await.expect_status(200)
    }

    pub fn build_ping(&self, overrides: Value) -> Value {
        let ping = json!({
            "id": Uuid::new_v4(),
            "lat": POINT_B.0,
            "lng": POINT_B.1,
            "accuracy_m": 8.0,
            "recorded_at": self.app.clock.now(),
        });
        merge_json(ping, overrides)
    }

    pub async fn upload_pings(&self, pings: &[Value]) -> Value {
        let path = format!("{}/pings", self.path);
        self.owner.post(&path, json!({ "pings": pings })).await.expect_status(200)
    }
}
