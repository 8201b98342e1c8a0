import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runWithConnection } from '../../database/connection.js';
import { migrateDatabase } from '../../database/migrateDatabase.js';
import { createTemporaryDatabase } from '../support/createTemporaryDatabase.js';
import { runInParallel } from '../support/responses.js';

test('migrateDatabase applies each migration once when four instances start together', async (context) => {
  const { url, drop } = await createTemporaryDatabase();
  context.after(drop);

  await runInParallel(4, () => migrateDatabase(url));

  const { rows } = await runWithConnection(url, (client) =>
    client.query(
      'select distinct count(*)::int as run_count from drizzle.__drizzle_migrations group by hash',
    ),
  );
  assert.deepEqual(rows, [{ run_count: 1 }]);
});
