export function getMemberName(member) {
  return member.is_current_user ? 'You' : member.display_name;
}

/** Returns what a screen reader announces for a ranked member. */
export function describeMember(member, formatAmount) {
  return `Number ${member.rank}, ${getMemberName(member)}, ${formatAmount(member.money_kept)}`;
}

/** Returns the `{title, subtitle}` for a result of compareWithAdjacentMember. */
export function describeComparison(comparison, formatAmount) {
  if (comparison === null) {
    return { title: 'First place, technically', subtitle: 'Invite a friend to make it a contest.' };
  }
  const { rank, otherName, difference } = comparison;
  const title = rank === 1 && difference > 0 ? 'You’re in the lead' : `You’re number ${rank}`;
  if (difference === 0) return { title, subtitle: `Tied with ${otherName}` };
  const relation = difference > 0 ? 'ahead of' : 'behind';
  return { title, subtitle: `${formatAmount(Math.abs(difference))} ${relation} ${otherName}` };
}
