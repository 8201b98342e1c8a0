import { INVITE_CODE_LENGTH } from '@doughkeep/core/accounts';
import { eq } from 'drizzle-orm';
import { groups, memberships, users } from '../../database/schema.js';
import { HttpError } from '../errors.js';
import { generateCode } from '../generateCode.js';

// Omits 0, O, 1, I and L, which people mistake for each other.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const GROUP_COLUMNS = { id: groups.id, name: groups.name, code: groups.code };
const MEMBER_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  moneyKept: users.moneyKept,
  currency: users.currency,
};

/** A non-member gets the same error as for an unknown group. */
export function createGroupNotFoundError() {
  return new HttpError(404, 'group_not_found', 'No such group is available to this user.');
}

/** Inserts a group, and generates another invite code whenever one is already in use. */
export async function insertGroup(database, name) {
  const code = generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
  const [group] = await database
    .insert(groups)
    .values({ name, code })
    .onConflictDoNothing()
    .returning(GROUP_COLUMNS);
  return group ?? insertGroup(database, name);
}

export async function getGroupByCode(database, code) {
  const [group] = await database.select(GROUP_COLUMNS).from(groups).where(eq(groups.code, code));
  if (!group) throw createGroupNotFoundError();
  return group;
}

/** Serializes changes to one group's members. */
export async function lockGroup(transaction, groupId) {
  const [group] = await transaction.select().from(groups).where(eq(groups.id, groupId)).for('update');
  if (!group) throw createGroupNotFoundError();
}

/** The user's groups, in joining order. */
export function listGroups(database, userId) {
  return database
    .select(GROUP_COLUMNS)
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.id);
}

/** Returns the group with its members in joining order, provided that `viewerId` is one of them. */
export async function getGroupWithMembers(database, { groupId, viewerId }) {
  const rows = await database
    .select({ group: GROUP_COLUMNS, member: MEMBER_COLUMNS })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(memberships.id);
  const members = rows.map((row) => row.member);
  const viewer = members.find((member) => member.id === viewerId);
  if (!viewer) throw createGroupNotFoundError();
  return { group: rows[0].group, members, viewer };
}
