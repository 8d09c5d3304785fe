use std::ops::RangeInclusive;

use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};

use crate::{cpu_pool::CpuPool, validation::Validator};

const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;

pub fn check_password_length(validator: &mut Validator, password: &str) {
    if !PASSWORD_LENGTH.contains(&password.chars().count()) {
        let (min, max) = PASSWORD_LENGTH.into_inner();
        let reason = format!("must have {min}..={max} characters");
        validator.add_error("password", reason, format!("Use {min} to {max} characters"));
    }
}

pub async fn hash_password(cpu_pool: &CpuPool, password: String) -> anyhow::Result<String> {
    let hash = cpu_pool.run_task(move || Argon2::default().hash_password(password.as_bytes()));
    Ok(hash.await??.to_string())
}

/// Takes equally long without a `stored_hash`, so that timing does not reveal an unknown address.
pub async fn verify_password(
    cpu_pool: &CpuPool,
    password: String,
    stored_hash: Option<&str>,
) -> anyhow::Result<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(cpu_pool, password).await?;
        return Ok(false);
    };
    let hash = PasswordHash::new(stored_hash)?;
    cpu_pool
        .run_task(move || Argon2::default().verify_password(password.as_bytes(), &hash).is_ok())
        .await
}
