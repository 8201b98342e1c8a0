import { inArray } from 'drizzle-orm';
import { groups, memberships, users } from '../database/schema.js';

export const SEED_GROUP = { name: 'Flat 4B Savers', code: 'SAVERS' };

export const SEED_USERS = [
  { email: 'maya@example.com', displayName: 'Maya', moneyKept: 41_250, currency: 'USD' },
  { email: 'oliver@example.com', displayName: 'Oliver', moneyKept: 19_800, currency: 'GBP' },
  { email: 'priya@example.com', displayName: 'Priya', moneyKept: 1_240_000, currency: 'INR' },
  { email: 'lena@example.com', displayName: 'Lena', moneyKept: 5_460, currency: 'EUR' },
  { email: 'haruto@example.com', displayName: 'Haruto', moneyKept: 2_000, currency: 'JPY' },
];

/** Creates whichever of the seed group, its users and their memberships are missing. */
export async function seedGroup(database) {
  await database.insert(users).values(SEED_USERS).onConflictDoNothing();
  const [group] = await database
    .insert(groups)
    .values(SEED_GROUP)
    .onConflictDoUpdate({ target: groups.code, set: { name: SEED_GROUP.name } })
    .returning();
  const emails = SEED_USERS.map((user) => user.email);
  const members = await database.select().from(users).where(inArray(users.email, emails));
  await database
    .insert(memberships)
    .values(members.map((member) => ({ groupId: group.id, userId: member.id })))
    .onConflictDoNothing();
}
