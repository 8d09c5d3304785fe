//! Calls every documented route as every kind of caller, in every trip state.

use std::collections::BTreeSet;

use backby_server::http::build_openapi_document;
use test_support::{
    api_client::{ApiClient, build_file_form, send_request},
    files::{build_jpeg, build_zigzag_gpx},
};

use self::Access::*;
use crate::support::*;

#[derive(Clone, Copy, PartialEq)]
enum Access {
    Public,
    /// Any session. The route shows only shared data or the caller's own.
    AnySession,
    /// Only the owner of the trip, track or photo.
    Owner,
    /// The trip's contacts, from the alert on.
    AlertedContact,
    OwnerOrAlertedContact,
    /// Either person of the link.
    LinkMember,
    /// The person whom the link request was sent to.
    LinkRecipient,
}

#[derive(Clone, Copy, Debug, PartialEq)]
enum Role {
    Owner,
    ChosenContact,
    UnchosenContact,
    RemovedContact,
    UnrelatedUser,
    NoSession,
}

/// Routes are called in this order, so those that end or delete something come last.
const MATRIX: &[(&str, Access)] = &[
    ("GET /health", Public),
    ("GET /health/delivery", Public),
    ("GET /reachability", Public),
    ("GET /open/alerts/{trip_id}", Public),
    ("GET /open/home", Public),
    ("GET /open/magic-link", Public),
    ("POST /v1/auth/sign-up", Public),
    ("POST /v1/auth/sign-in", Public),
    ("POST /v1/auth/magic-links", Public),
    ("POST /v1/auth/magic-links/redeem", Public),
    ("PUT /v1/auth/password", AnySession),
    ("GET /v1/events", AnySession),
    ("GET /v1/profile", AnySession),
    ("PATCH /v1/profile", AnySession),
    ("PUT /v1/profile/email", AnySession),
    ("GET /v1/profile/export", AnySession),
    ("POST /v1/profile/invite-code", AnySession),
    ("PUT /v1/profile/push-token", AnySession),
    ("DELETE /v1/profile/push-token", AnySession),
    ("GET /v1/contact-links", AnySession),
    ("POST /v1/contact-links", AnySession),
    ("POST /v1/contact-links/{id}/accept", LinkRecipient),
    ("POST /v1/contact-links/{id}/decline", LinkRecipient),
    ("POST /v1/contact-links/{id}/test-alert", LinkMember),
    ("POST /v1/contact-links/{id}/test-alert/confirm", LinkMember),
    ("GET /v1/alerts", AnySession),
    ("GET /v1/alerts/{trip_id}", AlertedContact),
    ("POST /v1/alerts/{trip_id}/acknowledge", AlertedContact),
    ("GET /v1/trips", AnySession),
    ("POST /v1/trips", AnySession),
    ("GET /v1/trips/{id}", Owner),
    ("PATCH /v1/trips/{id}", Owner),
    ("POST /v1/trips/{id}/pings", Owner),
    ("GET /v1/trips/{id}/pings", OwnerOrAlertedContact),
    ("GET /v1/walks", AnySession),
    ("GET /v1/walks/markers", AnySession),
    ("GET /v1/walks/{id}", AnySession),
    ("PUT /v1/walks/{id}/rating", AnySession),
    ("POST /v1/walks/{id}/photos", AnySession),
    ("GET /v1/photos/{id}", AnySession),
    ("DELETE /v1/photos/{id}", Owner),
    ("GET /v1/tracks", AnySession),
    ("POST /v1/tracks", AnySession),
    ("POST /v1/tracks/import", AnySession),
    ("GET /v1/tracks/{id}", Owner),
    ("GET /v1/tracks/{id}/gpx", Owner),
    ("PATCH /v1/tracks/{id}", Owner),
    ("DELETE /v1/tracks/{id}", Owner),
    ("POST /v1/trips/{id}/extend", Owner),
    ("POST /v1/trips/{id}/start", Owner),
    ("POST /v1/trips/{id}/check-in", Owner),
    ("POST /v1/trips/{id}/cancel", Owner),
    ("DELETE /v1/contact-links/{id}", LinkMember),
    ("POST /v1/deletion-requests", AnySession),
    ("POST /v1/auth/sign-out", AnySession),
];

const TRIP_DETAILS: [&str; 5] = ["Bouddi", "Putty Beach", "Red jacket", "-33.4245", "-33.4255"];
const OWNER_ONLY_DETAILS: [&str; 2] = ["sam@example.com", "Private track"];

struct Scenario {
    trip: TripFixture,
    is_alert_readable: bool,
    link_id: String,
    walk_id: Uuid,
    photo_id: Uuid,
    track_id: Uuid,
    callers: Vec<(Role, ApiClient)>,
}

#[test]
fn matrix_lists_every_documented_route() {
    let document = json!(build_openapi_document());
    let mut documented_routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            documented_routes.insert(format!("{} {path}", method.to_uppercase()));
        }
    }

    let listed_routes = MATRIX.iter().map(|(route, _)| route.to_string()).collect();

    assert_eq!(documented_routes, listed_routes);
}

#[tokio::test]
async fn denied_caller_gets_401_or_the_404_of_an_unknown_id() {
    for status in TRIP_STATUSES {
        let scenario = Scenario::create(status).await;
        let unknown_path = format!("/v1/trips/{}", Uuid::new_v4());
        let not_found_body = scenario.trip.owner.get(&unknown_path).await.bytes;
        let expected_trip = scenario.trip.get_trip().await;

        for &(route, access) in MATRIX {
            for (role, client) in &scenario.callers {
                if scenario.is_allowed(*role, access) {
                    continue;
                }
                let response = scenario.call_route(client, route).await;
                let context = format!("{route} as {role:?} with the trip {status}");
                if *role == Role::NoSession {
                    assert_eq!(response.status, 401, "{context}");
                } else {
                    assert_eq!(
                        (response.status, &response.bytes),
                        (404, &not_found_body),
                        "{context}"
                    );
                }
            }
        }

        assert_eq!(scenario.trip.get_trip().await, expected_trip);
    }
}

#[tokio::test]
async fn allowed_caller_reaches_route_and_sees_no_private_details() {
    for status in TRIP_STATUSES {
        let scenario = Scenario::create(status).await;

        for &(route, access) in MATRIX {
            for (role, client) in &scenario.callers {
                // The chosen contact has already removed the link by the owner's turn.
                let is_link_gone = route == "DELETE /v1/contact-links/{id}" && *role == Role::Owner;
                if !scenario.is_allowed(*role, access) || is_link_gone {
                    continue;
                }
                let response = scenario.call_route(client, route).await;
                let body = response.get_text();
                let context = format!("{route} as {role:?} with the trip {status}: {body}");
                assert!(![401, 403, 404, 500].contains(&response.status), "{context}");
                for detail in scenario.list_hidden_details(*role) {
                    assert!(!body.contains(detail), "{detail} leaked from {context}");
                }
            }
        }
    }
}

impl Scenario {
    async fn create(status: &str) -> Self {
        let (trip, removed_contact) = TripFixture::create_with_second_contact("planned").await;
        let TripFixture { app, owner, contact, .. } = &trip;
        let removed_link = removed_contact.get("/v1/contact-links").await.expect_status(200);
        let removed_link_path = format!("/v1/contact-links/{}", get_id(&removed_link["items"][0]));
        owner.delete(&removed_link_path).await.expect_status(204);
        let callers = vec![
            (Role::NoSession, app.anonymous.clone()),
            (Role::UnrelatedUser, app.sign_up("Kim").await.clone()),
            (Role::RemovedContact, removed_contact.clone()),
            (Role::UnchosenContact, trip.link_new_user("Lee").await.clone()),
            (Role::ChosenContact, ApiClient::clone(contact)),
            (Role::Owner, ApiClient::clone(owner)),
        ];
        trip.advance_to_status(status).await;
        trip.upload_pings(&[trip.build_ping(json!({}))]).await;

        let photos_path = format!("{}/photos", app.create_walk().await);
        let photo = owner.upload_file(&photos_path, "photo", build_jpeg(8, 8)).await;
        let track = owner.post("/v1/tracks", build_track(json!({ "name": "Private track" }))).await;
        Self {
            is_alert_readable: matches!(status, "alerted" | "resolved"),
            link_id: trip.link_path.rsplit('/').next().unwrap().to_owned(),
            walk_id: app.find_walk_id("ridge").await,
            photo_id: get_id(&photo.expect_status(200)),
            track_id: get_id(&track.expect_status(200)),
            callers,
            trip,
        }
    }

    fn is_allowed(&self, role: Role, access: Access) -> bool {
        let is_alerted_contact = role == Role::ChosenContact && self.is_alert_readable;
        match access {
            Public => true,
            AnySession => role != Role::NoSession,
            Owner => role == Role::Owner,
            AlertedContact => is_alerted_contact,
            OwnerOrAlertedContact => role == Role::Owner || is_alerted_contact,
            LinkMember => matches!(role, Role::Owner | Role::ChosenContact),
            LinkRecipient => role == Role::ChosenContact,
        }
    }

    fn list_hidden_details(&self, role: Role) -> Vec<&str> {
        match role {
            Role::Owner => Vec::new(),
            _ if self.is_allowed(role, AlertedContact) => OWNER_ONLY_DETAILS.to_vec(),
            _ => [OWNER_ONLY_DETAILS.as_slice(), &TRIP_DETAILS].concat(),
        }
    }

    /// Sends a well-formed body wherever the access check follows parsing.
    async fn call_route(&self, client: &ApiClient, route: &str) -> ApiResponse {
        let (method, template) = route.split_once(' ').unwrap();
        let id = match template.split('/').nth(2) {
            Some("contact-links") => self.link_id.clone(),
            Some("walks") => self.walk_id.to_string(),
            Some("photos") => self.photo_id.to_string(),
            Some("tracks") => self.track_id.to_string(),
            _ => self.trip.id.to_string(),
        };
        let path = template.replace("{id}", &id).replace("{trip_id}", &id);
        let request = client.build_request(method.parse().unwrap(), &path);
        let request = match route {
            "POST /v1/trips" => request.json(&self.trip.build_plan(json!({}))),
            "POST /v1/trips/{id}/extend" => request.json(&json!({ "due_at": self.trip.due_at })),
            "POST /v1/trips/{id}/pings" => request.json(&json!({ "pings": [] })),
            "PUT /v1/walks/{id}/rating" => request.json(&json!({ "stars": 3 })),
            "POST /v1/walks/{id}/photos" => {
                request.multipart(build_file_form("photo", build_jpeg(8, 8)))
            }
            "POST /v1/tracks/import" => {
                request.multipart(build_file_form("file", build_zigzag_gpx(2).into()))
            }
            _ if method == "PATCH" => request.json(&json!({})),
            _ => request,
        };
        send_request(request).await
    }
}
