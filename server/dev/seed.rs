use argon2::{Argon2, password_hash::PasswordHasher};
use backby_server::{
    auth::session::create_session,
    catalogue::import::{CatalogueFile, import_walks},
};
use chrono::Utc;
use serde::Deserialize;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

#[derive(Deserialize)]
struct DemoUser {
    display_name: String,
    email: String,
    password: String,
    phone: String,
    contact_note: String,
}

/// Gives a database without users two linked demo users and the sample walks.
pub async fn seed_database(connection: &mut PgConnection) -> anyhow::Result<()> {
    let mut transaction = connection.begin().await?;
    let has_users: bool = sqlx::query_scalar("SELECT EXISTS (SELECT FROM users)")
        .fetch_one(&mut *transaction)
        .await?;
    if has_users {
        return Ok(());
    }

    let [owner, contact]: [DemoUser; 2] = serde_json::from_str(include_str!("demo_users.json"))?;
    let owner_id = insert_user(&mut transaction, &owner).await?;
    let contact_id = insert_user(&mut transaction, &contact).await?;
    sqlx::query(
        "INSERT INTO contact_links (owner_id, contact_id, status, created_at)
         VALUES ($1, $2, 'accepted', now())",
    )
    .bind(owner_id)
    .bind(contact_id)
    .execute(&mut *transaction)
    .await?;

    let bytes = include_bytes!("sample_walks.geojson").to_vec();
    let file = CatalogueFile { name: "sample_walks.geojson".to_owned(), bytes };
    import_walks(&mut transaction, &[file], false).await?;
    Ok(transaction.commit().await?)
}

/// The user has a verified email and a push token, as if signed in on another phone.
async fn insert_user(connection: &mut PgConnection, user: &DemoUser) -> anyhow::Result<Uuid> {
    let user_id = sqlx::query_scalar(
        "INSERT INTO users (email, password_hash, email_verified_at, created_at)
         VALUES ($1, $2, now(), now()) RETURNING id",
    )
    .bind(&user.email)
    .bind(Argon2::default().hash_password(user.password.as_bytes())?.to_string())
    .fetch_one(&mut *connection)
    .await?;
    create_session(connection, user_id, &user.display_name, Utc::now()).await?;
    sqlx::query(
        "WITH profile AS (UPDATE profiles SET phone = $2, contact_note = $3 WHERE id = $1)
         INSERT INTO push_tokens (profile_id, session_id, token, platform)
         SELECT $1, id, 'demo-' || id, 'ios' FROM sessions WHERE user_id = $1",
    )
    .bind(user_id)
    .bind(&user.phone)
    .bind(&user.contact_note)
    .execute(connection)
    .await?;
    Ok(user_id)
}
