use backby_server::database::{connect_and_migrate, create_pool, format_address};
use sqlx::{AssertSqlSafe, ConnectOptions, PgPool, postgres::PgConnectOptions};
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://localhost";

/// A new migrated database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    pub options: PgConnectOptions,
    pub pool: PgPool,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_SERVER_URL.to_owned());
        let name = format!("backby_test_{}", Uuid::new_v4().simple());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL must be a URL");
        url.set_path(&name);
        let options = PgConnectOptions::from_url(&url).unwrap();
        run_admin_statement(options.clone(), format!("CREATE DATABASE {name}")).await;
        connect_and_migrate(&options).await.unwrap();
        Self { pool: create_pool(&options, 3), url, options, name }
    }

    /// `from_clause` is a table name with an optional WHERE clause.
    pub async fn count_rows(&self, from_clause: &str) -> i64 {
        let sql = AssertSqlSafe(format!("SELECT count(*) FROM {from_clause}"));
        sqlx::query_scalar(sql).fetch_one(&self.pool).await.unwrap()
    }

    pub async fn count_listeners(&self) -> i64 {
        self.count_rows(
            "pg_stat_activity
             WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'",
        )
        .await
    }

    pub async fn execute_sql(&self, sql: &str) {
        sqlx::raw_sql(AssertSqlSafe(sql)).execute(&self.pool).await.unwrap();
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        let drop_database = run_admin_statement(self.options.clone(), statement);
        // `drop` cannot await, and a runtime cannot block inside another runtime's thread.
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build();
            runtime.unwrap().block_on(drop_database);
        });
        thread.join().ok();
    }
}

async fn run_admin_statement(options: PgConnectOptions, statement: String) {
    let options = options.database("postgres");
    let mut connection = options.connect().await.unwrap_or_else(|error| {
        panic!("cannot connect to {}; set DATABASE_URL: {error}", format_address(&options))
    });
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
}
