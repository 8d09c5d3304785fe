/** Writes server/.sqlx by checking every query against a newly migrated scratch database. */
import { execFileSync } from 'node:child_process';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
databaseUrl.pathname = '/backby_sqlx';

function runSqlx(...commandArguments: string[]): void {
  execFileSync('cargo', ['sqlx', ...commandArguments], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
    stdio: 'inherit',
  });
}

runSqlx('database', 'reset', '-y');
runSqlx('prepare');
runSqlx('database', 'drop', '-y');
