/** The user's groups. Every leaderboard is persisted, so that the last known ranking shows offline. */
import { toInstant } from '@doughkeep/core/dates';
import { getFailureCode } from './AccountError';
import { createAccountScope, groupSchema } from './accountState';

/** True when another device of the user has sent a figure after the `sentMember` of this one. */
function isOwnFigureOverwritten(group, sentMember) {
  if (sentMember === null) return false;
  const { money_kept: moneyKept } = group.members[group.current_member_index];
  return moneyKept !== sentMember.money_kept || group.currency !== sentMember.currency;
}

function createActions({ set, get, services: { accountApi, clock } }) {
  let latestRefreshId = 0;

  async function fetchLeaderboards(scope) {
    // The leaderboards must include the user's own latest figure, in the user's currency.
    await get().syncMember();
    scope.assertCurrent();
    const { groups } = await accountApi.listGroups();
    scope.assertCurrent();
    const leaderboards = await Promise.all(groups.map((group) => accountApi.fetchGroup(group.id)));
    return groupSchema.array().parse(leaderboards);
  }

  async function fetchGroupsState(scope) {
    try {
      let groups = await fetchLeaderboards(scope);
      if (groups.some((group) => isOwnFigureOverwritten(group, get().sentMember))) {
        scope.setIfCurrent({ sentMember: null });
        groups = await fetchLeaderboards(scope);
      }
      return { groups, groupsFetchedAt: toInstant(clock.getNow()), groupsFailureCode: null };
    } catch (error) {
      // A 401 is reported by the sign-in screen.
      return { groupsFailureCode: error.status === 401 ? null : getFailureCode(error) };
    }
  }

  /** Never rejects. Only the latest call is applied, so that a slow response cannot undo a join or a leave. */
  async function refreshGroups() {
    const scope = createAccountScope({ set, get });
    latestRefreshId += 1;
    const refreshId = latestRefreshId;
    const groupsState = await fetchGroupsState(scope);
    if (refreshId === latestRefreshId) scope.setIfCurrent(groupsState);
  }

  async function addMembership(requestMembership) {
    const scope = createAccountScope({ set, get });
    // Otherwise the other members could see the user without a name.
    await get().syncMember();
    scope.assertCurrent();
    const group = await requestMembership();
    scope.assertCurrent();
    await refreshGroups();
    scope.setIfCurrent({ selectedGroupId: group.id });
    return group;
  }

  return {
    refreshGroups,

    selectGroup: (groupId) => set({ selectedGroupId: groupId }),

    createGroup: (name) => addMembership(() => accountApi.createGroup(name)),

    joinGroup: (code) => addMembership(() => accountApi.joinGroup(code)),

    async leaveGroup(groupId) {
      const scope = createAccountScope({ set, get });
      try {
        await accountApi.leaveGroup(groupId);
      } catch (error) {
        // The user has already left, on another device or in a request whose response was lost.
        if (error.code !== 'group_not_found') throw error;
      }
      latestRefreshId += 1;
      scope.setIfCurrent({ groups: get().groups.filter((group) => group.id !== groupId) });
    },
  };
}

export const groupsSlice = { createActions };
