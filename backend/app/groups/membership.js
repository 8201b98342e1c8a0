// Every change locks the user and then the group, so that the size limits hold under concurrent requests
// and no group outlives its last member.
import { MAX_GROUP_MEMBERS, MAX_GROUPS_PER_USER } from '@doughkeep/core/accounts';
import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../database/connection.js';
import { groups, memberships } from '../../database/schema.js';
import { lockUser } from '../account/queries.js';
import { HttpError } from '../errors.js';
import { createGroupNotFoundError, insertGroup, listGroups, lockGroup } from './queries.js';

function countMembers(transaction, groupId) {
  return transaction.$count(memberships, eq(memberships.groupId, groupId));
}

async function addMember(transaction, { groupId, userId }) {
  await lockGroup(transaction, groupId);
  const userGroups = await listGroups(transaction, userId);
  if (userGroups.some((group) => group.id === groupId)) return;

  if (userGroups.length >= MAX_GROUPS_PER_USER) {
    throw new HttpError(409, 'too_many_groups', `A user can be in at most ${MAX_GROUPS_PER_USER} groups.`);
  }
  if ((await countMembers(transaction, groupId)) >= MAX_GROUP_MEMBERS) {
    throw new HttpError(409, 'group_full', `A group can have at most ${MAX_GROUP_MEMBERS} members.`);
  }
  await transaction.insert(memberships).values({ groupId, userId });
}

async function removeMember(transaction, { groupId, userId }) {
  await lockGroup(transaction, groupId);
  const { rowCount } = await transaction
    .delete(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));
  if (rowCount === 0) throw createGroupNotFoundError();

  if ((await countMembers(transaction, groupId)) === 0) {
    await transaction.delete(groups).where(eq(groups.id, groupId));
  }
}

export function createGroup(database, { name, userId }) {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const group = await insertGroup(transaction, name);
    await addMember(transaction, { groupId: group.id, userId });
    return group;
  });
}

export function joinGroup(database, { groupId, userId }) {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await addMember(transaction, { groupId, userId });
  });
}

export function leaveGroup(database, { groupId, userId }) {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await removeMember(transaction, { groupId, userId });
  });
}

/** The caller holds the user's lock. Sorting the ids keeps two concurrent deletions from deadlocking. */
export async function leaveAllGroups(transaction, userId) {
  const userGroups = await listGroups(transaction, userId);
  const groupIds = userGroups.map((group) => group.id).sort();
  for (const groupId of groupIds) await removeMember(transaction, { groupId, userId });
}
