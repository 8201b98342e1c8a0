/**
 * Adds each member's `rank` to a leaderboard, whose members are in descending order of money kept.
 * Equal amounts share a rank, and the next rank is skipped: 1, 2, 2, 4.
 *
 * @returns {{display_name: string, money_kept: number, rank: number, is_current_user: boolean}[]}
 */
export function rankMembers({ members, current_member_index: currentMemberIndex }) {
  return members.map((member, memberIndex) => ({
    ...member,
    rank: members.findIndex((other) => other.money_kept === member.money_kept) + 1,
    is_current_user: memberIndex === currentMemberIndex,
  }));
}

/**
 * Compares the current user with one other member: a tied one, else the next above, else the next below.
 * `difference` is negative when the user has kept less. Returns null in a group of one.
 *
 * @returns {{rank: number, otherName: string, difference: number}|null}
 */
export function compareWithAdjacentMember(rankedMembers) {
  const user = rankedMembers.find((member) => member.is_current_user);
  const others = rankedMembers.filter((member) => member !== user);
  const adjacentMember = others.findLast((member) => member.rank <= user.rank) ?? others[0];
  if (!adjacentMember) return null;
  return {
    rank: user.rank,
    otherName: adjacentMember.display_name,
    difference: user.money_kept - adjacentMember.money_kept,
  };
}
