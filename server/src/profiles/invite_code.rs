use sqlx::PgConnection;
use uuid::Uuid;

/// Omits 0, O, 1, I and L, which look alike.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH: usize = 8;

pub struct InviteCode(String);

impl InviteCode {
    /// Ignores case, spaces and hyphens.
    pub fn parse(value: &str) -> Option<Self> {
        let code = value.replace(|c: char| c.is_whitespace() || c == '-', "").to_ascii_uppercase();
        let is_valid = code.len() == CODE_LENGTH && code.bytes().all(|b| ALPHABET.contains(&b));
        is_valid.then_some(Self(code))
    }

    pub async fn generate_unused(connection: &mut PgConnection) -> sqlx::Result<Self> {
        loop {
            let characters = (0..CODE_LENGTH)
                .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]));
            let code = Self(characters.collect());
            if code.find_profile_id(connection).await?.is_none() {
                return Ok(code);
            }
        }
    }

    pub async fn find_profile_id(
        &self,
        connection: &mut PgConnection,
    ) -> sqlx::Result<Option<Uuid>> {
        sqlx::query_scalar!("SELECT id FROM profiles WHERE invite_code = $1", self.0)
            .fetch_optional(connection)
            .await
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}
