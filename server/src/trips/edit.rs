use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    TripStatus, build_status_conflict,
    contacts::{check_contacts, replace_contacts},
    lock_trip,
    plan::{Activity, TripPlan, check_due_at},
    read::{Trip, load_trip},
};
use crate::{
    alerts::list_reader_ids,
    auth::session::Session,
    database::violates_constraint,
    error::{ApiError, ApiResult},
    events::Resource,
    http::extract::{JsonBody, PathId},
    state::AppState,
    validation::Validator,
};

/// An absent field keeps its value. The limits are those of `TripPlan`.
#[derive(Deserialize, ToSchema)]
pub struct TripPatch {
    activity: Option<Activity>,
    title: Option<String>,
    description: Option<String>,
    start_lat: Option<f64>,
    start_lng: Option<f64>,
    /// Null unlinks the walk.
    #[serde(default, deserialize_with = "deserialize_present_field")]
    #[schema(value_type = Option<Uuid>)]
    walk_id: Option<Option<Uuid>>,
    party_size: Option<i32>,
    gear_notes: Option<String>,
    due_at: Option<DateTime<Utc>>,
    grace_min: Option<i32>,
    share_location: Option<bool>,
    contact_ids: Option<Vec<Uuid>>,
}

/// Saves a planned trip. A repeat replaces a planned trip's fields and leaves a started one as is.
#[utoipa::path(post, path = "/trips", request_body = TripPlan,
    responses((status = 200, body = Trip)))]
pub async fn save_trip(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    JsonBody(plan): JsonBody<TripPlan>,
) -> ApiResult<Json<Trip>> {
    let now = state.clock.now();
    let trip_id = plan.id;
    let mut transaction = state.pool.begin().await?;
    let is_replaceable = match lock_trip(&mut transaction, user_id, trip_id).await {
        Ok(trip) => trip.status == TripStatus::Planned,
        Err(ApiError::NotFound) => true,
        Err(error) => return Err(error),
    };
    if is_replaceable {
        let mut validator = Validator::default();
        let plan = plan.parse_fields(&mut validator);
        check_due_at(&mut validator, plan.due_at, now);
        check_contacts(&mut transaction, &mut validator, user_id, &plan.contact_ids, &[]).await?;
        validator.into_result()?;
        upsert_plan(&mut transaction, user_id, &plan, TripStatus::Planned, now).await?;
        replace_contacts(&mut transaction, trip_id, &plan.contact_ids).await?;
    }
    let trip = load_trip(&mut *transaction, user_id, trip_id, now).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::Trips, [user_id]);
    Ok(Json(trip))
}

/// Edits a trip. On an open trip only `description`, `gear_notes` and `share_location` can change,
/// and `contact_ids` until the alert.
#[utoipa::path(patch, path = "/trips/{id}", params(("id" = Uuid, Path)), request_body = TripPatch,
    responses((status = 200, body = Trip)))]
pub async fn update_trip(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathId(trip_id): PathId,
    JsonBody(patch): JsonBody<TripPatch>,
) -> ApiResult<Json<Trip>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let status = lock_trip(&mut transaction, user_id, trip_id).await?.status;
    let stored_plan = load_trip(&mut *transaction, user_id, trip_id, now).await?.plan;

    let has_contact_ids = patch.contact_ids.is_some();
    let mut validator = Validator::default();
    let plan = apply_patch(stored_plan.clone(), patch).parse_fields(&mut validator);
    if !is_edit_allowed(status, &stored_plan, &plan) {
        return Err(build_status_conflict("change these fields of", status));
    }
    if plan.due_at != stored_plan.due_at {
        check_due_at(&mut validator, plan.due_at, now);
    }
    if has_contact_ids {
        // A contact who removed the link stays on an open trip, so stored ids need no link.
        let (ids, stored_ids) = (&plan.contact_ids, &stored_plan.contact_ids);
        check_contacts(&mut transaction, &mut validator, user_id, ids, stored_ids).await?;
    }
    validator.into_result()?;

    upsert_plan(&mut transaction, user_id, &plan, status, now).await?;
    if has_contact_ids {
        replace_contacts(&mut transaction, trip_id, &plan.contact_ids).await?;
    }
    let reader_ids = list_reader_ids(&mut *transaction, trip_id, now).await?;
    let trip = load_trip(&mut *transaction, user_id, trip_id, now).await?;
    transaction.commit().await?;
    state.events.publish_change(Resource::Trips, [user_id]);
    state.events.publish_change(Resource::Alerts, reader_ids);
    Ok(Json(trip))
}

fn apply_patch(plan: TripPlan, patch: TripPatch) -> TripPlan {
    TripPlan {
        id: plan.id,
        activity: patch.activity.unwrap_or(plan.activity),
        title: patch.title.unwrap_or(plan.title),
        description: patch.description.unwrap_or(plan.description),
        start_lat: patch.start_lat.unwrap_or(plan.start_lat),
        start_lng: patch.start_lng.unwrap_or(plan.start_lng),
        walk_id: patch.walk_id.unwrap_or(plan.walk_id),
        party_size: patch.party_size.unwrap_or(plan.party_size),
        gear_notes: patch.gear_notes.unwrap_or(plan.gear_notes),
        due_at: patch.due_at.unwrap_or(plan.due_at),
        grace_min: patch.grace_min.unwrap_or(plan.grace_min),
        share_location: patch.share_location.unwrap_or(plan.share_location),
        contact_ids: patch.contact_ids.unwrap_or(plan.contact_ids),
    }
}

fn is_edit_allowed(status: TripStatus, stored_plan: &TripPlan, edited_plan: &TripPlan) -> bool {
    let contact_ids = match status {
        TripStatus::Planned => return true,
        TripStatus::Returned | TripStatus::Cancelled | TripStatus::Resolved => return false,
        TripStatus::Active | TripStatus::Overdue => &edited_plan.contact_ids,
        TripStatus::Alerted => &stored_plan.contact_ids,
    };
    let allowed_plan = TripPlan {
        description: edited_plan.description.clone(),
        gear_notes: edited_plan.gear_notes.clone(),
        share_location: edited_plan.share_location,
        contact_ids: contact_ids.clone(),
        ..stored_plan.clone()
    };
    *edited_plan == allowed_plan
}

/// Inserts a planned trip, or updates the owner's trip while it has `expected_status`.
async fn upsert_plan(
    connection: &mut PgConnection,
    owner_id: Uuid,
    plan: &TripPlan,
    expected_status: TripStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO trips (id, owner_id, activity, title, description, start_lat, start_lng,
             walk_id, party_size, gear_notes, due_at, grace_min, share_location, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
         ON CONFLICT (id) DO UPDATE
         SET activity = $3, title = $4, description = $5, start_lat = $6, start_lng = $7,
             walk_id = $8, party_size = $9, gear_notes = $10, due_at = $11, grace_min = $12,
             share_location = $13
         WHERE trips.owner_id = $2 AND trips.status = $15",
        plan.id,
        owner_id,
        plan.activity as Activity,
        plan.title,
        plan.description,
        plan.start_lat,
        plan.start_lng,
        plan.walk_id,
        plan.party_size,
        plan.gear_notes,
        plan.due_at,
        plan.grace_min,
        plan.share_location,
        now,
        expected_status as TripStatus,
    )
    .execute(connection)
    .await;
    match result {
        Ok(result) if result.rows_affected() == 0 => Err(ApiError::NotFound),
        Ok(_) => Ok(()),
        Err(error) if violates_constraint(&error, "trips_walk_exists") => {
            Err(ApiError::invalid_field("walk_id", "matches no walk", "Choose another walk"))
        }
        Err(error) => Err(error.into()),
    }
}

/// Distinguishes a null field (`Some(None)`) from an absent one (`None`).
fn deserialize_present_field<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<Uuid>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}
