/** Builds and validates the `data` of a backup: `{version, fields, photos}`. See docs/accounts.md. */
import { MAX_BACKUP_BYTES } from '@doughkeep/core/accounts';
import { z } from 'zod';
import { fridgeSlice } from '../cook/fridgeSlice';
import { recipesSlice } from '../cook/recipesSlice';
import { checkInSlice } from '../habit/checkInSlice';
import { goalSlice } from '../habit/goalSlice';
import { ordersSlice } from '../ordersSlice';
import { DATA_VERSION, migrateFields, NewerVersionError } from '../persistence/migrations';
import { PLUS_BACKUP_SCHEMAS, selectPlusBackup } from '../plus/backup';
import { profileSlice } from '../profileSlice';
import { spendingSlice } from '../spending/spendingSlice';
import { AccountError } from './AccountError';

// Parsing drops whatever is not listed here, both when a backup is built and when it is restored.
const fieldsSchema = z.object({
  profile: profileSlice.schemas.profile.pick({
    id: true,
    currency: true,
    guess_amount: true,
    usual_daily_spend: true,
    reminder_time: true,
    created_at: true,
  }),
  orders: ordersSlice.schemas.orders,
  estimate: spendingSlice.schemas.estimate,
  dailySpendBasis: spendingSlice.schemas.dailySpendBasis,
  historyStatus: spendingSlice.schemas.historyStatus,
  checkIns: checkInSlice.schemas.checkIns,
  goals: goalSlice.schemas.goals,
  isVegetarian: recipesSlice.schemas.isVegetarian,
  shoppingLists: recipesSlice.schemas.shoppingLists,
  kitchenIngredientIds: fridgeSlice.schemas.kitchenIngredientIds,
  ...PLUS_BACKUP_SCHEMAS,
});

const versionSchema = z.int().positive();
const photosSchema = z.record(z.string(), z.base64());

/** Resolves the goal photos as base64 by name. A missing file must not prevent every later backup. */
async function readGoalPhotos(fields, photos) {
  const storedNames = await photos.listPhotoNames();
  const base64ByName = {};
  for (const name of goalSlice.listPhotoNames(fields)) {
    if (storedNames.includes(name)) base64ByName[name] = await photos.readPhotoAsBase64(name);
  }
  return base64ByName;
}

/** Rejects with the code payload_too_large when the backend would refuse the result. */
export async function buildBackupData(state, photos) {
  const fields = fieldsSchema.parse({ ...state, ...selectPlusBackup(state) });
  const data = { version: DATA_VERSION, fields, photos: await readGoalPhotos(fields, photos) };

  const byteCount = new TextEncoder().encode(JSON.stringify(data)).length;
  if (byteCount > MAX_BACKUP_BYTES) {
    const message = `data must be at most ${MAX_BACKUP_BYTES} bytes of JSON, received ${byteCount}`;
    throw new AccountError('payload_too_large', message);
  }
  return data;
}

/**
 * Returns the `fields` of `data` at DATA_VERSION and its `photos`, or throws with the code backup_too_new
 * or backup_corrupt.
 */
export function parseBackupData(data) {
  try {
    const fields = migrateFields(data.fields, versionSchema.parse(data.version));
    return { fields: fieldsSchema.parse(fields), photos: photosSchema.parse(data.photos) };
  } catch (error) {
    const code = error instanceof NewerVersionError ? 'backup_too_new' : 'backup_corrupt';
    throw new AccountError(code, error.message);
  }
}
