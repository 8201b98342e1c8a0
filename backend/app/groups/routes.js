import { groupNameSchema, inviteCodeSchema } from '@doughkeep/core/accounts';
import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { limitFailures } from '../limits/counters.js';
import { buildLeaderboard } from './buildLeaderboard.js';
import { createGroup, joinGroup, leaveGroup } from './membership.js';
import { createGroupNotFoundError, getGroupByCode, getGroupWithMembers, listGroups } from './queries.js';

const FAILED_JOINS_PER_USER = { name: 'too_many_joins', maxCount: 20, windowSeconds: secondsInHour };

const createBodySchema = z.object({ name: groupNameSchema });
const joinBodySchema = z.object({ code: inviteCodeSchema });

// An id that is not a UUID identifies no group, so it gets 404 rather than 400.
const groupIdOptions = {
  schema: { params: z.object({ groupId: z.guid() }) },
  schemaErrorFormatter: createGroupNotFoundError,
};

export async function groupRoutes(server, { database, clock }) {
  // 200 { groups: [{ id, name, code }] }.
  server.get('/groups', async ({ session }) => ({ groups: await listGroups(database, session.userId) }));

  // 201 { id, name, code }; 409 too_many_groups.
  server.post('/groups', { schema: { body: createBodySchema } }, async ({ body, session }, reply) => {
    const group = await createGroup(database, { name: body.name, userId: session.userId });
    return reply.code(201).send(group);
  });

  // 200 { id, name, code }; 404 group_not_found; 409 group_full, too_many_groups; 429 too_many_joins.
  server.post('/groups/join', { schema: { body: joinBodySchema } }, async ({ body, session }) => {
    const limitUse = { limit: FAILED_JOINS_PER_USER, subject: session.userId, now: clock.getNow() };
    const group = await limitFailures(database, limitUse, () => getGroupByCode(database, body.code));
    await joinGroup(database, { groupId: group.id, userId: session.userId });
    return group;
  });

  // 200 { id, name, code, currency, current_member_index, members }; 404 group_not_found.
  server.get('/groups/:groupId', groupIdOptions, async ({ params, session }) => {
    const { group, members, viewer } = await getGroupWithMembers(database, {
      groupId: params.groupId,
      viewerId: session.userId,
    });
    return { ...group, ...buildLeaderboard(members, viewer) };
  });

  // 204; 404 group_not_found.
  server.delete('/groups/:groupId/membership', groupIdOptions, async ({ params, session }, reply) => {
    await leaveGroup(database, { groupId: params.groupId, userId: session.userId });
    return reply.code(204).send();
  });
}
