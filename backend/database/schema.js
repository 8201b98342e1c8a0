// After a change here, run `npm run generate-migration -w backend -- --name <description>`.
import { DEFAULT_CURRENCY } from '@doughkeep/core/money';
import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

function createInstantColumn() {
  return timestamp({ withTimezone: true }).notNull();
}

/** A foreign key whose row is deleted together with its row in `parentTable`. */
function createParentIdColumn(parentTable) {
  return uuid()
    .notNull()
    .references(() => parentTable.id, { onDelete: 'cascade' });
}

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text(),
  moneyKept: bigint({ mode: 'number' }).notNull().default(0),
  currency: text().notNull().default(DEFAULT_CURRENCY),
  // Outlives a deleted backup, so that a revision number never identifies two different backups.
  lastBackupRevision: integer().notNull().default(0),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createParentIdColumn(users),
    expiresAt: createInstantColumn(),
  },
  (table) => [index().on(table.userId)],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    emailHash: text().notNull(),
    purpose: text().notNull(),
    salt: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: createInstantColumn(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.purpose] })],
);

export const limitCounters = pgTable(
  'limit_counters',
  {
    subjectHash: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    expiresAt: createInstantColumn(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  code: text().notNull().unique(),
});

export const memberships = pgTable(
  'memberships',
  {
    // Increases in joining order, which sorts a user's groups and breaks ties in a ranking.
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    groupId: createParentIdColumn(groups),
    userId: createParentIdColumn(users),
  },
  (table) => [
    unique('memberships_group_id_user_id_unique').on(table.groupId, table.userId),
    index().on(table.userId),
  ],
);

export const backups = pgTable('backups', {
  userId: createParentIdColumn(users).primaryKey(),
  revision: integer().notNull(),
  requestId: text(),
  // Text, because jsonb rejects \u0000 and the backend never queries the contents.
  dataJson: text().notNull(),
  updatedAt: createInstantColumn(),
});
