import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareWithAdjacentMember, rankMembers } from '../../accounts/index.js';

function rankAmounts(amounts, currentMemberIndex = 0) {
  const members = amounts.map((amount, index) => ({ display_name: `Member ${index}`, money_kept: amount }));
  return rankMembers({ members, current_member_index: currentMemberIndex });
}

test('rankMembers gives equal amounts one rank and skips the next', () => {
  const ranks = rankAmounts([900, 500, 500, 0]).map((member) => member.rank);

  assert.deepEqual(ranks, [1, 2, 2, 4]);
});

test('compareWithAdjacentMember returns null for a group of one', () => {
  assert.equal(compareWithAdjacentMember(rankAmounts([900])), null);
});

test('compareWithAdjacentMember compares the leader with the second member', () => {
  const comparison = compareWithAdjacentMember(rankAmounts([900, 500, 100], 0));

  assert.deepEqual(comparison, { rank: 1, otherName: 'Member 1', difference: 400 });
});

test('compareWithAdjacentMember compares a lower member with the next above', () => {
  const comparison = compareWithAdjacentMember(rankAmounts([900, 500, 100, 99], 2));

  assert.deepEqual(comparison, { rank: 3, otherName: 'Member 1', difference: -400 });
});

test('compareWithAdjacentMember prefers a tied member to the next above', () => {
  const comparison = compareWithAdjacentMember(rankAmounts([900, 500, 500], 1));

  assert.deepEqual(comparison, { rank: 2, otherName: 'Member 2', difference: 0 });
});
