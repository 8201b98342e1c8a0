/** Keeps the backend's copy of what groups show: the display name, the money kept and its currency. */
import { createTaskQueue } from '@doughkeep/core/tasks';
import { shallow } from 'zustand/vanilla/shallow';
import { selectStreak } from '../habit/selectors';
import { createAccountScope, selectIsSignedIn } from './accountState';
import { subscribeWhileOnline } from './subscribeWhileOnline';

/** Returns the body of PUT /me, or null when nothing is to be sent. */
function selectUnsentMember(state) {
  const { account, profile, sentMember } = state;
  // Before onboarding ends, a new phone would replace the user's figure with 0.
  if (!selectIsSignedIn(state) || !account?.display_name || !profile.has_finished_onboarding) return null;

  const member = {
    display_name: account.display_name,
    money_kept: selectStreak(state).money_kept,
    currency: profile.currency,
  };
  return shallow(member, sentMember) ? null : member;
}

function createActions({ set, get, services: { accountApi } }) {
  const enqueueTask = createTaskQueue();

  async function sendMember() {
    const member = selectUnsentMember(get());
    if (member === null) return;
    const scope = createAccountScope({ set, get });
    try {
      await accountApi.updateMember(member);
      scope.setIfCurrent({ sentMember: member });
    } catch {
      // `member` still differs from sentMember, so the effect sends it again.
    }
  }

  return {
    /** Sends any change after the request in flight, so that an older figure never arrives last. */
    syncMember: () => enqueueTask(sendMember),

    setDisplayName(displayName) {
      set(({ account }) => ({ account: { ...account, display_name: displayName } }));
    },
  };
}

function selectMemberInputs({ account, checkIns, profile }) {
  return [account, checkIns, profile];
}

export const memberSlice = {
  createActions,

  startEffects: ({ store }) => [subscribeWhileOnline(store, selectMemberInputs, store.getState().syncMember)],
};
