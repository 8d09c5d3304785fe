//! The contacts chosen for a trip.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::validation::Validator;

/// Requires at least one contact, each either in `exempt_ids` or linked to the owner. It locks
/// the links, so that none is removed before the transaction ends.
pub async fn check_contacts(
    connection: &mut PgConnection,
    validator: &mut Validator,
    owner_id: Uuid,
    contact_ids: &[Uuid],
    exempt_ids: &[Uuid],
) -> sqlx::Result<()> {
    if contact_ids.is_empty() {
        validator.add_error("contact_ids", "must not be empty", "Add at least one contact");
        return Ok(());
    }
    let linked_ids = sqlx::query_scalar!(
        r#"SELECT CASE owner_id WHEN $1 THEN contact_id ELSE owner_id END AS "id!"
           FROM contact_links WHERE (owner_id = $1 OR contact_id = $1) AND status = 'accepted'
           FOR KEY SHARE"#,
        owner_id,
    )
    .fetch_all(connection)
    .await?;
    let is_allowed = |id: &Uuid| linked_ids.contains(id) || exempt_ids.contains(id);
    if let Some(id) = contact_ids.iter().find(|id| !is_allowed(id)) {
        let reason = format!("must hold accepted contacts only, got {id}");
        validator.add_error("contact_ids", reason, "Someone you chose is no longer your contact");
    }
    Ok(())
}

pub async fn replace_contacts(
    connection: &mut PgConnection,
    trip_id: Uuid,
    contact_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM trip_contacts WHERE trip_id = $1 AND contact_id <> ALL($2)),
         cleared AS (
             UPDATE trips SET contact_removed_at = NULL
             WHERE id = $1 AND contact_removed_at IS NOT NULL
         )
         INSERT INTO trip_contacts (trip_id, contact_id) SELECT $1, unnest($2::uuid[])
         ON CONFLICT DO NOTHING",
        trip_id,
        contact_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
