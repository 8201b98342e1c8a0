import { sql } from 'drizzle-orm';

/** Every row of every table. The tables come from PostgreSQL's catalog, so a new one is included. */
export async function readAllRows(database) {
  const tables = await database.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const results = await Promise.all(
    tables.rows.map(({ tablename }) => database.execute(sql`select * from ${sql.identifier(tablename)}`)),
  );
  return results.flatMap((result) => result.rows);
}
