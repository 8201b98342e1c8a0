/** The state that belongs to one account. Sign-out resets all of it. */
import { instantSchema } from '@doughkeep/core/dates';
import { amountSchema, currencySchema } from '@doughkeep/core/money';
import { z } from 'zod';
import { AccountError } from './AccountError';

const accountSchema = z.object({
  user_id: z.string(),
  // Identifies the period from a sign-in to its sign-out. Renewing an expired session keeps it.
  sign_in_id: z.string(),
  email: z.string(),
  display_name: z.string().nullable(),
});

const memberSchema = z.object({ display_name: z.string(), money_kept: amountSchema });

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  currency: currencySchema,
  current_member_index: z.int().nonnegative(),
  members: z.array(memberSchema),
});

const backupStatusSchema = z.object({
  // The revision that this device last uploaded or restored; 0 when it has done neither.
  revision: z.int().nonnegative(),
  backed_up_at: instantSchema.nullable(),
  is_automatic: z.boolean(),
  // The request_id of an upload that the backend may have stored without the device learning of it.
  pending_request_id: z.string().nullable(),
  failure: z.object({ code: z.string(), failed_at: instantSchema }).nullable(),
});

export const ACCOUNT_SCHEMAS = {
  account: accountSchema.nullable(),
  // True from a 401, which can arrive in the background, until the sign-in screen has opened for it.
  needsSignInPrompt: z.boolean(),
  // The body of the last accepted PUT /me. A request is queued for as long as the current one differs.
  sentMember: memberSchema.extend({ currency: currencySchema }).nullable(),
  groups: z.array(groupSchema),
  groupsFetchedAt: instantSchema.nullable(),
  selectedGroupId: z.string().nullable(),
  backupStatus: backupStatusSchema,
};

export const NO_BACKUP_STATUS = {
  revision: 0,
  backed_up_at: null,
  is_automatic: false,
  pending_request_id: null,
  failure: null,
};

export const SIGNED_OUT_STATE = {
  account: null,
  needsSignInPrompt: false,
  sentMember: null,
  groups: [],
  groupsFetchedAt: null,
  groupsFailureCode: null,
  selectedGroupId: null,
  backupStatus: NO_BACKUP_STATUS,
};

/** False also while the session is expired, when `account` is still set. */
export function selectIsSignedIn({ profile }) {
  return profile.signed_in_user_id !== null;
}

/** Ties an asynchronous action to the account that started it, so that it has no effect after sign-out. */
export function createAccountScope({ set, get }) {
  const signInId = get().account?.sign_in_id;
  const isCurrent = () => signInId !== undefined && get().account?.sign_in_id === signInId;

  return {
    isCurrent,

    setIfCurrent(changes) {
      if (isCurrent()) set(changes);
    },

    assertCurrent() {
      if (!isCurrent()) throw new AccountError('unauthorized', `sign_in_id ${signInId} has signed out`);
    },
  };
}
