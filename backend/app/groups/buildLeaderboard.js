import { convertAmount } from '@doughkeep/core/money';

/** Shown for a member who has not sent PUT /me yet. */
const DEFAULT_DISPLAY_NAME = 'New member';

/** Ranks `members` by money kept in the currency of `viewer`, who is one of them. Ties keep their order. */
export function buildLeaderboard(members, viewer) {
  const ranking = members
    .map((member) => ({ member, amount: convertAmount(member.moneyKept, member.currency, viewer.currency) }))
    .sort((first, second) => second.amount - first.amount);

  return {
    currency: viewer.currency,
    current_member_index: ranking.findIndex(({ member }) => member.id === viewer.id),
    members: ranking.map(({ member, amount }) => ({
      display_name: member.displayName ?? DEFAULT_DISPLAY_NAME,
      money_kept: amount,
    })),
  };
}
