import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PoolClient } from 'pg';
import { distPath } from '../paths';

/** Brings the tables up to date. The format's version is the number of migrations applied. */
export async function migrateTables(client: PoolClient): Promise<void> {
  const config = { migrationsFolder: distPath('server/assets/migrations') };
  // Servers that start together take turns. A failure ends the connection, and the lock with it.
  await client.query(`select pg_advisory_lock(hashtext('echoes migrations'))`);
  await migrate(drizzle(client), config);
  const { rowCount } = await client.query('select from drizzle.__drizzle_migrations');
  await client.query('select pg_advisory_unlock_all()');
  const known = readMigrationFiles(config).length;
  if (rowCount !== known) {
    throw new Error(`The database has format ${rowCount}, and this version of Echoes reads format ${known}.`);
  }
}
