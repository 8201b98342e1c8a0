import { accountDeletionSlice } from './accountDeletionSlice';
import { backupSlice } from './backupSlice';
import { groupsSlice } from './groupsSlice';
import { memberSlice } from './memberSlice';
import { restoreSlice } from './restoreSlice';
import { sessionSlice } from './sessionSlice';

export const ACCOUNT_SLICES = [
  sessionSlice,
  accountDeletionSlice,
  memberSlice,
  groupsSlice,
  backupSlice,
  restoreSlice,
];
