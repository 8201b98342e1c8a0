import { toInstant } from '@doughkeep/core/dates';
import { ApiError } from '@/services/api/ApiError';

export const EMAIL_CODE = '123456';

/** An in-memory backend that several fake devices can share. Signed-in routes take the user first. */
export function createFakeAccountBackend({ clock }) {
  const usersByEmail = new Map();
  const usersByToken = new Map();
  const groups = [];
  let tokenCount = 0;
  let lastRevision = 0;

  function findGroup(isTarget) {
    const group = groups.find(isTarget);
    if (!group) throw new ApiError({ code: 'group_not_found', status: 404 });
    return group;
  }

  const summarizeGroup = ({ id, name, code }) => ({ id, name, code });

  const signedInRoutes = {
    updateMember(user, member) {
      user.member = member;
    },
    listGroups: (user) => ({ groups: groups.filter((group) => group.users.has(user)).map(summarizeGroup) }),
    fetchGroup(user, groupId) {
      const group = findGroup(({ id }) => id === groupId);
      const members = [...group.users].map(({ member }) => member);
      members.sort((first, second) => second.money_kept - first.money_kept);
      return {
        ...summarizeGroup(group),
        currency: user.member.currency,
        current_member_index: members.indexOf(user.member),
        members,
      };
    },
    createGroup(user, name) {
      const groupNumber = groups.length + 1;
      groups.push({ id: `group-${groupNumber}`, name, code: `TEAMS${groupNumber}`, users: new Set([user]) });
      return summarizeGroup(groups.at(-1));
    },
    joinGroup(user, inviteCode) {
      const group = findGroup(({ code }) => code === inviteCode);
      group.users.add(user);
      return summarizeGroup(group);
    },
    leaveGroup(user, groupId) {
      findGroup(({ id, users }) => id === groupId && users.has(user)).users.delete(user);
    },
    uploadBackup(user, { base_revision: baseRevision, request_id: requestId, data }) {
      if (requestId === user.backup?.requestId) return { revision: user.backup.revision, is_duplicate: true };
      if (baseRevision !== (user.backup?.revision ?? 0)) {
        throw new ApiError({ code: 'backup_conflict', status: 409 });
      }
      lastRevision += 1;
      user.backup = { revision: lastRevision, requestId, updated_at: toInstant(clock.getNow()), data };
      return { revision: lastRevision, is_duplicate: false };
    },
    fetchBackup(user) {
      if (!user.backup) throw new ApiError({ code: 'backup_not_found', status: 404 });
      return user.backup;
    },
    deleteBackup(user) {
      user.backup = null;
    },
  };

  return {
    signedInRoutes,
    usersByEmail,
    usersByToken,

    createSession(email, code) {
      if (code !== EMAIL_CODE) throw new ApiError({ code: 'code_wrong', status: 400 });
      if (!usersByEmail.has(email)) usersByEmail.set(email, { email, member: null, backup: null });
      const user = usersByEmail.get(email);
      tokenCount += 1;
      const token = `token-${tokenCount}`;
      usersByToken.set(token, user);
      return { token, user_id: `user-${email}`, display_name: user.member?.display_name ?? null };
    },

    authenticateUser(token) {
      if (!usersByToken.has(token)) throw new ApiError({ code: 'unauthorized', status: 401 });
      return usersByToken.get(token);
    },
  };
}
